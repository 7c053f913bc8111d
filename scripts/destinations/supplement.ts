import { readFileSync } from 'node:fs';
import path from 'node:path';

import { geoDistance } from 'd3-geo';
import { groupBy, maxBy, uniqBy } from 'es-toolkit';
import Papa from 'papaparse';

import { findNearestTown } from './regions';
import { createNameKey, type SourceRecord } from './sourceRecord';
import type { Town } from './towns';

/** Ranks a holiday destination with a city of about 600,000, or above its own source record. */
const MIN_SCORE = 58;
const SCORE_BONUS = 3;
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

/**
 * Returns `records` with supplement.csv applied. A row with coordinates adds a destination. A row
 * without them selects a source record, raises its score and sets its names.
 *
 * @throws RangeError if a row without coordinates matches no record.
 */
export function applySupplement(records: SourceRecord[], towns: Town[]): SourceRecord[] {
  const recordsByCountry = groupBy(records, (record) => record.countryCode);
  const townsByCountry = groupBy(towns, (town) => town.countryCode);
  const replacedRecords = new Set<SourceRecord>();
  const addedRecords: SourceRecord[] = [];
  const unmatchedRows: string[] = [];

  for (const { countryCode, lat, lng, ...row } of readSupplement()) {
    const names = row.names.split('|');
    const nameKeys = names.map(createNameKey);
    const countryRecords = recordsByCountry[countryCode] ?? [];
    const source =
      lat === null || lng === null ? findSourceRecord(countryRecords, nameKeys) : undefined;
    const point = lat === null || lng === null ? source : { lat, lng };
    if (!point) {
      unmatchedRows.push(`${countryCode} ${row.names}`);
      continue;
    }

    const duplicates = countryRecords.filter(
      (record) =>
        record === source ||
        (nameKeys.includes(createNameKey(record.name)) &&
          geoDistance([record.lng, record.lat], [point.lng, point.lat]) <
            DUPLICATE_DISTANCE_RADIANS),
    );
    duplicates.forEach((record) => replacedRecords.add(record));
    const [name = '', ...alternativeNames] = uniqBy(
      [...names, ...duplicates.map((record) => record.name)],
      createNameKey,
    );
    addedRecords.push({
      name,
      countryCode,
      lat: point.lat,
      lng: point.lng,
      regionCode:
        (source ?? findNearestTown(townsByCountry[countryCode] ?? [], point.lat, point.lng))
          ?.regionCode ?? '',
      score: Math.max(MIN_SCORE, ...duplicates.map(({ score }) => score + SCORE_BONUS)),
      alternativeNames,
      sourceNames: duplicates.flatMap(({ sourceNames }) => sourceNames),
      isSelected: true,
    });
  }

  if (unmatchedRows.length > 0) {
    throw new RangeError(`supplement rows need coordinates: ${unmatchedRows.join('; ')}`);
  }
  return [...addedRecords, ...records.filter((record) => !replacedRecords.has(record))];
}
