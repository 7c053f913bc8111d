import { once, uniq } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import {
  createDestination,
  findNameEntries,
  getEntriesByName,
  listNameEntries,
  loadDestinationFile,
  type Destination,
  type DestinationRow,
  type NameEntry,
} from './destinations';

const MAX_RESULT_COUNT = 20;
const INDEXED_PREFIX_LENGTH = 2;

/** Added to a destination's score. "par" lists Paris before Par, but "kos" Kos before Košice. */
const EXACT_MATCH_BONUS = 20;
const LATER_WORD_BONUS = -8;

const getEntriesByWordPrefix = once((): Map<string, NameEntry[]> => {
  const entriesByPrefix = new Map<string, NameEntry[]>();
  for (const entry of listNameEntries()) {
    for (const word of entry.normalizedName.split(' ')) {
      const prefix = word.slice(0, INDEXED_PREFIX_LENGTH);
      const entries = entriesByPrefix.get(prefix);
      if (entries) entries.push(entry);
      else entriesByPrefix.set(prefix, [entry]);
    }
  }
  return entriesByPrefix;
});

/** Returns the rows with a name in which `query` starts at a word, best first. */
function searchByName(query: string): DestinationRow[] {
  const matches = findNameEntries(query).map(({ row, score }) => ({
    row,
    score: score + EXACT_MATCH_BONUS,
  }));
  const laterWordQuery = ` ${query}`;
  let prefixMatchCount = 0;
  for (const entry of getEntriesByWordPrefix().get(query.slice(0, INDEXED_PREFIX_LENGTH)) ?? []) {
    if (entry.normalizedName.startsWith(query)) {
      matches.push(entry);
      prefixMatchCount += 1;
      // Scores descend, so no later entry can enter the results.
      if (prefixMatchCount === MAX_RESULT_COUNT) break;
    } else if (entry.normalizedName.includes(laterWordQuery)) {
      matches.push({ row: entry.row, score: entry.score + LATER_WORD_BONUS });
    }
  }
  return uniq(matches.sort((first, second) => second.score - first.score).map(({ row }) => row));
}

function matchesQualifier(
  [, countryCode, , , regionIndex]: DestinationRow,
  qualifier: string,
): boolean {
  const { name, alternativeNames } = getCountry(countryCode);
  const regionNames = loadDestinationFile().regions[regionIndex] ?? [];
  return [name, ...alternativeNames, ...regionNames].some((areaName) =>
    normalizeGeographicName(areaName).startsWith(qualifier),
  );
}

/** Reads `query` as a whole name, then the start of its country or region: "paris tex". */
function searchByQualifiedName(query: string): DestinationRow[] {
  for (let end = query.lastIndexOf(' '); end > 0; end = query.lastIndexOf(' ', end - 1)) {
    const rows = findNameEntries(query.slice(0, end))
      .map(({ row }) => row)
      .filter((row) => matchesQualifier(row, query.slice(end + 1)));
    if (rows.length > 0) return rows;
  }
  return [];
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
  const rows = uniq([...searchByName(normalizedQuery), ...searchByQualifiedName(normalizedQuery)]);
  return rows.slice(0, MAX_RESULT_COUNT).map(createDestination);
}
