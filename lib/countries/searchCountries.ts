import { once } from 'es-toolkit';

import { COUNTRIES, type Country } from './countries';
import { normalizeGeographicName } from './normalizeGeographicName';

interface SearchEntry {
  country: Country;
  name: string;
  alternativeNames: string[];
}

type Matcher = (entry: SearchEntry, query: string) => boolean;

/** Match types in descending order of relevance. */
const MATCHERS: readonly Matcher[] = [
  (entry, query) => entry.alternativeNames.includes(query),
  (entry, query) => entry.name.startsWith(query),
  (entry, query) => entry.name.includes(query),
  (entry, query) => entry.alternativeNames.some((name) => name.startsWith(query)),
];

// The index is built on first use, which keeps the normalization out of app start-up.
const getSearchEntries = once((): SearchEntry[] =>
  COUNTRIES.map((country) => ({
    country,
    name: normalizeGeographicName(country.name),
    alternativeNames: country.alternativeNames.map(normalizeGeographicName),
  })),
);

/** Returns the countries that match `query`, by relevance and then name; all if it is blank. */
export function searchCountries(query: string): Country[] {
  const normalizedQuery = normalizeGeographicName(query);
  const matches = MATCHERS.flatMap((isMatch) =>
    getSearchEntries().filter((entry) => isMatch(entry, normalizedQuery)),
  );
  return [...new Set(matches)].map((entry) => entry.country);
}
