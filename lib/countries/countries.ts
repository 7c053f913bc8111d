import countryRecords from '@/assets/data/countries.json';

export interface Country {
  /** ISO 3166-1 alpha-2 code in upper case; Kosovo uses the user-assigned code XK. */
  code: string;
  alpha3Code: string;
  name: string;
  /** Abbreviations and former, informal, official and native names. */
  alternativeNames: string[];
  flag: string;
  region: string;
  /** Empty when `region` is Antarctic. */
  subregion: string;
  /** False for the 193 UN members, Kosovo, Palestine, Taiwan and Vatican City. */
  isTerritory: boolean;
  /** With `lng`, a point inside the country's border. */
  lat: number;
  lng: number;
}

/** All countries, sorted by `name` with English collation. */
export const COUNTRIES: readonly Country[] = countryRecords;

const ENTRIES_BY_CODE = new Map(
  COUNTRIES.map((country, index) => [country.code, { country, index }]),
);

function getCountryEntry(code: string): { country: Country; index: number } {
  const entry = ENTRIES_BY_CODE.get(code);
  if (!entry) {
    throw new RangeError(`code must be a known alpha-2 country code, received "${code}"`);
  }
  return entry;
}

export function isCountryCode(code: string): boolean {
  return ENTRIES_BY_CODE.has(code);
}

/** @throws RangeError if `code` is unknown. */
export function getCountry(code: string): Country {
  return getCountryEntry(code).country;
}

/**
 * Returns the index of `code` in `COUNTRIES`, which orders countries by name without a collator.
 *
 * @throws RangeError if `code` is unknown.
 */
export function getCountrySortIndex(code: string): number {
  return getCountryEntry(code).index;
}
