import { keyBy } from 'es-toolkit';

import { CONTINENTS, getContinent, type Continent } from '@/lib/countries/continents';
import { COUNTRIES, type Country } from '@/lib/countries/countries';
import { searchCountries } from '@/lib/countries/searchCountries';

import type { CountryStatistics } from './countryStatistics';

interface ContinentItem {
  type: 'continent';
  key: Continent;
  visitedCount: number;
  countryCount: number;
}

export interface CountryItem {
  type: 'country';
  key: string;
  country: Country;
  /** Undefined unless `country` has a counted day or is marked as visited. */
  visits: CountryStatistics | undefined;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type VisitedListItem = ContinentItem | CountryItem;

interface VisitedListFilter {
  /** Unless it is blank, the list holds its matches on every continent, best first. */
  query: string;
  /** `null` selects all continents. */
  continent: Continent | null;
}

export function buildVisitedList(
  countryStatistics: readonly CountryStatistics[],
  { query, continent }: VisitedListFilter,
): VisitedListItem[] {
  const visitsByCode = keyBy(countryStatistics, ({ countryCode }) => countryCode);

  function buildGroup(countries: readonly Country[]): CountryItem[] {
    return countries.map((country, index) => ({
      type: 'country',
      key: country.code,
      country,
      visits: visitsByCode[country.code],
      isFirstInGroup: index === 0,
      isLastInGroup: index === countries.length - 1,
    }));
  }

  function buildSection(key: Continent): VisitedListItem[] {
    const items = buildGroup(COUNTRIES.filter(({ code }) => getContinent(code) === key));
    const visitedCount = items.filter(({ visits }) => visits !== undefined).length;
    return [{ type: 'continent', key, visitedCount, countryCount: items.length }, ...items];
  }

  if (query.trim() !== '') return buildGroup(searchCountries(query));
  return continent === null ? CONTINENTS.flatMap(buildSection) : buildSection(continent);
}
