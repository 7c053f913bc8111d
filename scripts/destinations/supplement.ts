import { readFileSync } from 'node:fs';
import path from 'node:path';

import { geoDistance } from 'd3-geo';
import { compact, groupBy, maxBy, pick, uniqBy } from 'es-toolkit';
import Papa from 'papaparse';

import { findNearestTown } from './regions';
import { createNameKey, type SourceRecord } from './sourceRecord';
import type { Town } from './towns';

/** Ranks a holiday destination with a city of about 600,000, or above its own source record. */
const MIN_SCORE = 58;
const SCORE_BOOST = 4;
/** A source record with the same name within this distance, about 130 km, is a duplicate. */
const DUPLICATE_DISTANCE_RADIANS = 0.02;

interface SupplementRow {
  countryCode: string;
  /** The display name, then any alternative names, separated by "|". */
  names: string;
  /** Null if the row refers to a GeoNames town or region. */
  lat: number | null;
  lng: number | null;
}

/** `name` is that of the source record, if the position is taken from one. */
type Position = Pick<SourceRecord, 'lat' | 'lng' | 'regionCode'> & { name?: string };

function readSupplement(): SupplementRow[] {
  const text = readFileSync(path.join(__dirname, 'supplement.csv'), 'utf8');
  return Papa.parse<SupplementRow>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

function findSourceRecord(records: SourceRecord[], nameKeys: string[]): SourceRecord | undefined {
  const isMatch = (name: string): boolean => nameKeys.includes(createNameKey(name));
  const findBest = (matches: SourceRecord[]): SourceRecord | undefined =>
    maxBy(matches, ({ score }) => score);
  return (
    findBest(records.filter(({ name }) => isMatch(name))) ??
    findBest(records.filter(({ sourceNames }) => sourceNames.some(isMatch)))
  );
}

/** @throws RangeError if `row` has no coordinates and matches none of `records`. */
function locateRow(row: SupplementRow, records: SourceRecord[], towns: Town[]): Position {
  const { countryCode, names, lat, lng } = row;
  if (lat !== null && lng !== null) {
    return { lat, lng, regionCode: findNearestTown(towns, lat, lng)?.regionCode ?? '' };
  }
  const source = findSourceRecord(records, names.split('|').map(createNameKey));
  if (!source) throw new RangeError(`supplement row "${countryCode},${names}" needs lat and lng`);
  return source;
}

function isNear(first: Position, second: Position): boolean {
  return geoDistance([first.lng, first.lat], [second.lng, second.lat]) < DUPLICATE_DISTANCE_RADIANS;
}

/**
 * Returns `records` with supplement.csv applied. A row with coordinates adds a destination. A row
 * without them selects a source record, raises its score and sets its names.
 */
export function applySupplement(records: SourceRecord[], towns: Town[]): SourceRecord[] {
  const recordsByCountry = groupBy(records, (record) => record.countryCode);
  const townsByCountry = groupBy(towns, (town) => town.countryCode);
  const replacedRecords = new Set<SourceRecord>();
  const addedRecords: SourceRecord[] = [];

  for (const row of readSupplement()) {
    const countryRecords = recordsByCountry[row.countryCode] ?? [];
    const position = locateRow(row, countryRecords, townsByCountry[row.countryCode] ?? []);
    const names = uniqBy(compact([...row.names.split('|'), position.name]), createNameKey);
    const nameKeys = names.map(createNameKey);
    const duplicates = countryRecords.filter(
      (record) => nameKeys.includes(createNameKey(record.name)) && isNear(record, position),
    );
    duplicates.forEach((record) => replacedRecords.add(record));

    const [name = '', ...alternativeNames] = names;
    addedRecords.push({
      ...pick(position, ['lat', 'lng', 'regionCode']),
      name,
      countryCode: row.countryCode,
      score: Math.max(MIN_SCORE, ...duplicates.map(({ score }) => score + SCORE_BOOST)),
      alternativeNames,
      sourceNames: duplicates.flatMap(({ sourceNames }) => sourceNames),
      isSelected: true,
    });
  }
  return [...addedRecords, ...records.filter((record) => !replacedRecords.has(record))];
}
