import { CENTIDEGREES_PER_DEGREE, type DestinationRow } from '@/lib/destinations/destinations';

import { serializeArray, serializeMap, writeDataFile } from '../dataFile';
import { buildAirportIndexes } from './airports';
import { buildCountryTranslations } from './countryTranslations';
import { buildIslandRecords } from './islands';
import { buildRegionRecords, buildRegionRows } from './regions';
import { selectRecords } from './selection';
import { applySupplement } from './supplement';
import { readTowns } from './towns';

const towns = readTowns();
const sourceRecords = [...towns, ...buildRegionRecords(towns), ...buildIslandRecords(towns)];
const records = selectRecords(applySupplement(sourceRecords, towns));

const usedRegionCodes = new Set(records.map(({ regionCode }) => regionCode));
const regions = [...buildRegionRows()].filter(([code]) => usedRegionCodes.has(code));
const regionIndexes = new Map(regions.map(([code], index) => [code, index]));

const destinations = records.map((record): DestinationRow => [
  record.name,
  record.countryCode,
  Math.round(record.lat * CENTIDEGREES_PER_DEGREE),
  Math.round(record.lng * CENTIDEGREES_PER_DEGREE),
  regionIndexes.get(record.regionCode) ?? -1,
  record.score,
  ...record.alternativeNames,
]);

const sections = [
  `"destinations":${serializeArray(destinations)}`,
  `"regions":${serializeArray(regions.map(([, row]) => row))}`,
  `"airports":${serializeMap(buildAirportIndexes(records))}`,
];

writeDataFile('destinations.json', `{${sections.join(',\n')}}`);
writeDataFile('countryTranslations.json', serializeMap(buildCountryTranslations(records)));
