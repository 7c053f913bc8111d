import { once } from 'es-toolkit';

import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

/** A town, island, region, park or landmark. */
export interface Destination {
  name: string;
  countryCode: string;
  lat: number;
  lng: number;
  /** The first-level region, or null unless another destination has the same name. */
  region: string | null;
}

export type DestinationRow = [
  name: string,
  countryCode: string,
  lat: number,
  lng: number,
  /** An index into `DestinationFile.regions`, or -1. */
  regionIndex: number,
  /** Logarithmic: 10 more means a destination that is ten times as well known. */
  score: number,
  ...alternativeNames: string[],
];

export type RegionRow = [countryCode: string, name: string, ...abbreviations: string[]];

export interface DestinationFile {
  /** In descending order of score. */
  destinations: DestinationRow[];
  regions: RegionRow[];
  /** The index into `destinations` for each IATA code. */
  airports: Record<string, number>;
}

/** One name of a destination. */
export interface NameEntry {
  /** The result of `normalizeGeographicName`. */
  normalizedName: string;
  score: number;
  row: DestinationRow;
}

export const loadDestinationFile = once(
  // An import statement would evaluate the file together with any screen that imports this module.
  (): DestinationFile => require('@/assets/data/destinations.json'),
);

/** Returns an entry for each name and alternative name, in descending order of score. */
export const listNameEntries = once((): NameEntry[] => {
  const entries: NameEntry[] = [];
  for (const row of loadDestinationFile().destinations) {
    const score = row[5];
    entries.push({ normalizedName: normalizeGeographicName(row[0]), score, row });
    if (row.length === 6) continue;
    const [, , , , , , ...alternativeNames] = row;
    for (const name of alternativeNames) {
      entries.push({ normalizedName: normalizeGeographicName(name), score, row });
    }
  }
  return entries;
});

/** Omits spaces, because transliterations differ in them: "Ha Long" and "Halong". */
function getNameKey(normalizedName: string): string {
  return normalizedName.replaceAll(' ', '');
}

export const getEntriesByName = once((): Map<string, NameEntry[]> => {
  const entriesByName = new Map<string, NameEntry[]>();
  for (const entry of listNameEntries()) {
    const key = getNameKey(entry.normalizedName);
    const entries = entriesByName.get(key);
    if (entries) entries.push(entry);
    else entriesByName.set(key, [entry]);
  }
  return entriesByName;
});

/** Returns the entries whose name equals `normalizedName`, in descending order of score. */
export function findNameEntries(normalizedName: string): readonly NameEntry[] {
  return getEntriesByName().get(getNameKey(normalizedName)) ?? [];
}

export function createDestination(row: DestinationRow): Destination {
  const [name, countryCode, lat, lng, regionIndex] = row;
  const isNameRepeated = findNameEntries(normalizeGeographicName(name)).length > 1;
  const regionName = loadDestinationFile().regions[regionIndex]?.[1] ?? null;
  return { name, countryCode, lat, lng, region: isNameRepeated ? regionName : null };
}
