import { getCountry } from './countries';

export const CONTINENTS = [
  'Africa',
  'Antarctica',
  'Asia',
  'Europe',
  'North America',
  'Oceania',
  'South America',
] as const;

export type Continent = (typeof CONTINENTS)[number];

/** @throws RangeError if `countryCode` is unknown. */
export function getContinent(countryCode: string): Continent {
  const { region, subregion } = getCountry(countryCode);
  switch (region) {
    case 'Africa':
    case 'Asia':
    case 'Europe':
    case 'Oceania':
      return region;
    case 'Americas':
      return subregion === 'South America' ? 'South America' : 'North America';
    case 'Antarctic':
      return 'Antarctica';
    default:
      throw new RangeError(`region "${region}" of country ${countryCode} has no continent`);
  }
}
