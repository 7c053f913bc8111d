import { round } from 'es-toolkit';

import type { DestinationRow } from '@/lib/destinations/destinations';

import { serializeArray, writeDataFile } from '../dataFile';
import { buildRegionRecords, buildRegionRows } from './regions';
import { applySupplement } from './supplement';
import { readTowns } from './towns';

/** Two decimals locate a point to about a kilometre. */
const DECIMAL_COUNT = 2;

const towns = readTowns();
const records = applySupplement([...towns, ...buildRegionRecords(towns)], towns)
  .filter(({ isSelected }) => isSelected)
  .sort((first, second) => second.score - first.score);

const usedRegionCodes = new Set(records.map(({ regionCode }) => regionCode));
const regions = [...buildRegionRows()].filter(([code]) => usedRegionCodes.has(code));
const regionIndexes = new Map(regions.map(([code], index) => [code, index]));

const destinations = records.map((record): DestinationRow => [
  record.name,
  record.countryCode,
  round(record.lat, DECIMAL_COUNT),
  round(record.lng, DECIMAL_COUNT),
  regionIndexes.get(record.regionCode) ?? -1,
  record.score,
  ...record.alternativeNames,
]);

writeDataFile(
  'destinations.json',
  `{"destinations":${serializeArray(destinations)},"regions":${serializeArray(regions.map(([, row]) => row))},"airports":{}}`,
);
