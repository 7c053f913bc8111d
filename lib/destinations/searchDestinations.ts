import { memoize, once, uniqBy } from 'es-toolkit';

import { appendToGroup } from '@/lib/collections';
import { getCountry } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import {
  createDestination,
  findEntries,
  getEntriesByName,
  listEntries,
  loadDestinationFile,
  type Destination,
  type DestinationEntry,
} from './destinations';
import { listMentions } from './mentions';

const MAX_RESULT_COUNT = 20;
const INDEXED_PREFIX_LENGTH = 2;

/** Added to a destination's score. "par" lists Paris before Par, but "kos" Kos before Košice. */
const EXACT_MATCH_BOOST = 20;
const LATER_WORD_PENALTY = 8;

/** Words that users add to a name which the list has without them: "Phuket island". */
const GENERIC_WORDS =
  /\b(national park|park|islands?|isle of|lake|mount|mountains?|beach|coast|bay|valley|desert|city|old town|town|region|county|province|state|resort)\b/g;

const getEntriesByWordPrefix = once((): Map<string, DestinationEntry[]> => {
  const entriesByPrefix = new Map<string, DestinationEntry[]>();
  for (const entry of listEntries()) {
    for (const word of entry.normalizedName.split(' ')) {
      appendToGroup(entriesByPrefix, word.slice(0, INDEXED_PREFIX_LENGTH), entry);
    }
  }
  return entriesByPrefix;
});

/** Returns the entries in which `query` starts at a word, best first. */
function searchByName(query: string): DestinationEntry[] {
  const matches = findEntries(query).map((entry) => ({
    entry,
    score: entry.score + EXACT_MATCH_BOOST,
  }));
  const laterWordQuery = ` ${query}`;
  const prefixRowIndexes = new Set<number>();
  for (const entry of getEntriesByWordPrefix().get(query.slice(0, INDEXED_PREFIX_LENGTH)) ?? []) {
    if (entry.normalizedName.startsWith(query)) {
      matches.push({ entry, score: entry.score });
      prefixRowIndexes.add(entry.rowIndex);
      // Scores descend, so no later entry can enter the results.
      if (prefixRowIndexes.size === MAX_RESULT_COUNT) break;
    } else if (entry.normalizedName.includes(laterWordQuery)) {
      matches.push({ entry, score: entry.score - LATER_WORD_PENALTY });
    }
  }
  return matches.sort((first, second) => second.score - first.score).map(({ entry }) => entry);
}

// Its arguments are the bundled country and region names, so the cache is bounded.
const normalizeAreaName = memoize(normalizeGeographicName);

function matchesQualifier(
  { countryCode, regionIndex }: DestinationEntry,
  qualifier: string,
): boolean {
  const { name, alternativeNames } = getCountry(countryCode);
  const regionNames = loadDestinationFile().regions[regionIndex] ?? [];
  return [name, ...alternativeNames, ...regionNames].some((areaName) =>
    normalizeAreaName(areaName).startsWith(qualifier),
  );
}

/** Reads `query` as a whole name, then the start of its country or region: "paris tex". */
function searchByQualifiedName(query: string): DestinationEntry[] {
  for (let end = query.lastIndexOf(' '); end > 0; end = query.lastIndexOf(' ', end - 1)) {
    const qualifier = query.slice(end + 1);
    const entries = findEntries(query.slice(0, end)).filter((entry) =>
      matchesQualifier(entry, qualifier),
    );
    if (entries.length > 0) return entries;
  }
  return [];
}

/** Finds a name among other words: "Phuket island" or "Italian Dolomites". */
function searchWithinQuery(query: string): readonly DestinationEntry[] {
  const entries = findEntries(query.replace(GENERIC_WORDS, ''));
  return entries.length > 0
    ? entries
    : listMentions(query).filter((mention) => mention.type === 'destination');
}

/** Loads and indexes the destinations, so that the first keystroke does not have to. */
export function prepareDestinationSearch(): void {
  getEntriesByName();
  getEntriesByWordPrefix();
}

/** Returns up to 20 destinations that match `query`, best first; none for a single character. */
export function searchDestinations(query: string): Destination[] {
  const normalizedQuery = normalizeGeographicName(query);
  if (normalizedQuery.length < INDEXED_PREFIX_LENGTH) return [];

  const matches = [...searchByName(normalizedQuery), ...searchByQualifiedName(normalizedQuery)];
  const entries = matches.length > 0 ? matches : searchWithinQuery(normalizedQuery);
  return uniqBy(entries, ({ rowIndex }) => rowIndex)
    .slice(0, MAX_RESULT_COUNT)
    .map(createDestination);
}
