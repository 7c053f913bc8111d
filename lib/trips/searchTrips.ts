import { memoize, once } from 'es-toolkit';

import { processInBatches } from '@/lib/batches';
import { COUNTRIES, getCountry } from '@/lib/countries/countries';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import { formatStopWithCountry } from './stopText';
import type { Trip } from './trip';
import { listTripStops } from './tripStops';

interface SearchEntry {
  trip: Trip;
  text: string;
  /** The alternative names of the trip's countries, with a space before each word. */
  alternativeNames: string;
}

type SearchIndex = readonly SearchEntry[];

// Trips are immutable, so rebuilding the index after an edit or a sort normalises only new trips.
const entryCache = new WeakMap<Trip, SearchEntry>();

const getCountryNames = once(
  (): Set<string> => new Set(COUNTRIES.map(({ name }) => normalizeSearchText(name))),
);

const getAlternativeNames = memoize((countryCode: string): string => {
  const names = normalizeSearchText(getCountry(countryCode).alternativeNames.join(' '));
  // The second split also makes "ivoire" a word of "cote d'ivoire".
  const words = new Set([...names.split(' '), ...names.split(/[ '-]/)]);
  return ` ${[...words].join(' ')}`;
});

function createSearchEntry(trip: Trip): SearchEntry {
  const fields = [trip.title];
  let alternativeNames = '';
  for (const stop of listTripStops(trip)) {
    fields.push(formatStopWithCountry(stop));
    if (stop.countryCode !== null) alternativeNames += getAlternativeNames(stop.countryCode);
  }
  const text = normalizeSearchText(fields.concat(trip.highlights, trip.notes).join('\n'));
  return { trip, text, alternativeNames };
}

function getSearchEntry(trip: Trip): SearchEntry {
  let entry = entryCache.get(trip);
  if (!entry) {
    entry = createSearchEntry(trip);
    entryCache.set(trip, entry);
  }
  return entry;
}

export function buildSearchIndex(trips: readonly Trip[]): SearchIndex {
  return trips.map(getSearchEntry);
}

/** Fills the entry cache in batches, so that the first keystroke does not normalise every trip. */
export function preloadSearchIndex(trips: readonly Trip[]): Promise<void> {
  return processInBatches(trips, getSearchEntry);
}

/**
 * Returns, in index order, the trips that match every word of `query`. A word matches anywhere in
 * a trip's text, or at the start of a word in an alternative name of one of its countries.
 */
export function searchTrips(index: SearchIndex, query: string): Trip[] {
  const normalizedQuery = normalizeSearchText(query);
  // "United States" must not find Mexico through "United Mexican States".
  const isCountryName = getCountryNames().has(normalizedQuery);
  let entries = index;
  for (const word of normalizedQuery.split(/\s+/)) {
    const wordPrefix = ` ${word}`;
    entries = entries.filter(
      ({ text, alternativeNames }) =>
        text.includes(word) || (!isCountryName && alternativeNames.includes(wordPrefix)),
    );
  }
  return entries.map(({ trip }) => trip);
}
