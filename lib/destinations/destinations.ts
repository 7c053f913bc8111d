import { once } from 'es-toolkit';

import { appendToGroup } from '@/lib/collections';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import type { LatLng } from './latLng';

/** A town, island, region, park or landmark. */
export interface Destination extends LatLng {
  name: string;
  countryCode: string;
  /** The first-level region, or null unless another destination has the same name. */
  region: string | null;
}

export type DestinationRow = [
  name: string,
  countryCode: string,
  /** In Hermes bytecode, an integer takes half the space of a decimal fraction. */
  latCentidegrees: number,
  lngCentidegrees: number,
  /** An index into `DestinationFile.regions`, or -1. */
  regionIndex: number,
  /** Logarithmic: 10 more means a destination that is ten times as well known. */
  score: number,
  ...alternativeNames: string[],
];

export type RegionRow = [countryCode: string, name: string, ...abbreviations: string[]];

interface DestinationFile {
  /** In descending order of score. */
  destinations: DestinationRow[];
  regions: RegionRow[];
  /** The index into `destinations` for each IATA code. */
  airports: Record<string, number>;
}

/** A destination under one of its names. */
export interface DestinationEntry extends Omit<Destination, 'region'> {
  type: 'destination';
  /** The result of `normalizeGeographicName` for `name` or for an alternative name. */
  normalizedName: string;
  /** An index into `DestinationFile.destinations`. */
  rowIndex: number;
  regionIndex: number;
  score: number;
}

export const CENTIDEGREES_PER_DEGREE = 100;

const FIRST_ALTERNATIVE_NAME_INDEX = 6;

export const loadDestinationFile = once(
  // An import statement would evaluate the file together with any screen that imports this module.
  (): DestinationFile => require('@/assets/data/destinations.json'),
);

function createEntry(row: DestinationRow, rowIndex: number, name: string): DestinationEntry {
  // Array destructuring creates an iterator, which is slow without a JIT compiler.
  return {
    type: 'destination',
    normalizedName: normalizeGeographicName(name),
    rowIndex,
    name: row[0],
    countryCode: row[1],
    lat: row[2] / CENTIDEGREES_PER_DEGREE,
    lng: row[3] / CENTIDEGREES_PER_DEGREE,
    regionIndex: row[4],
    score: row[5],
  };
}

/** Returns an entry for each name and alternative name, in descending order of score. */
export const listEntries = once((): DestinationEntry[] => {
  const entries: DestinationEntry[] = [];
  loadDestinationFile().destinations.forEach((row, rowIndex) => {
    entries.push(createEntry(row, rowIndex, row[0]));
    for (let index = FIRST_ALTERNATIVE_NAME_INDEX; index < row.length; index += 1) {
      entries.push(createEntry(row, rowIndex, String(row[index])));
    }
  });
  return entries;
});

/** Omits spaces, because transliterations differ in them: "Ha Long" and "Halong". */
export function getNameKey(normalizedName: string): string {
  return normalizedName.replaceAll(' ', '');
}

export const getEntriesByName = once((): Map<string, DestinationEntry[]> => {
  const entriesByName = new Map<string, DestinationEntry[]>();
  for (const entry of listEntries()) {
    appendToGroup(entriesByName, getNameKey(entry.normalizedName), entry);
  }
  return entriesByName;
});

/** Returns the entries whose name equals `normalizedName`, in descending order of score. */
export function findEntries(normalizedName: string): readonly DestinationEntry[] {
  return getEntriesByName().get(getNameKey(normalizedName)) ?? [];
}

export function createDestination(entry: DestinationEntry): Destination {
  const { name, countryCode, lat, lng, regionIndex } = entry;
  const isNameRepeated = findEntries(normalizeGeographicName(name)).length > 1;
  const regionName = loadDestinationFile().regions[regionIndex]?.[1] ?? null;
  return { name, countryCode, lat, lng, region: isNameRepeated ? regionName : null };
}

/** Returns the destination that the airport with the upper-case `iataCode` serves. */
export function findAirportDestination(iataCode: string): Destination | undefined {
  const { airports, destinations } = loadDestinationFile();
  const rowIndex = airports[iataCode] ?? -1;
  const row = destinations[rowIndex];
  return row && createDestination(createEntry(row, rowIndex, row[0]));
}
