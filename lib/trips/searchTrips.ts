import { getCountry } from '@/lib/countries/countries';
import { findCountryByAlternativeName } from '@/lib/countries/searchCountries';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import type { Trip } from './trip';

interface SearchEntry {
  trip: Trip;
  text: string;
}

export type SearchIndex = readonly SearchEntry[];

// Trips are immutable, so rebuilding the index after an edit or a sort normalises only new trips.
const entryCache = new WeakMap<Trip, SearchEntry>();

function getSearchEntry(trip: Trip): SearchEntry {
  let entry = entryCache.get(trip);
  if (!entry) {
    const fields = [trip.title, getCountry(trip.countryCode).name, trip.location, trip.notes];
    entry = { trip, text: normalizeSearchText(fields.join('\n')) };
    entryCache.set(trip, entry);
  }
  return entry;
}

export function buildSearchIndex(trips: readonly Trip[]): SearchIndex {
  return trips.map(getSearchEntry);
}

/**
 * Returns, in index order, the trips that contain every word of `query` and the trips to the
 * country whose alternative name equals `query`.
 */
export function searchTrips(index: SearchIndex, query: string): Trip[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const country = findCountryByAlternativeName(query);
  const matches: Trip[] = [];
  for (const { trip, text } of index) {
    const isCountryMatch = country !== undefined && trip.countryCode === country.code;
    if (isCountryMatch || words.every((word) => text.includes(word))) matches.push(trip);
  }
  return matches;
}
