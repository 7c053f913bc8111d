import sourceCountries from 'world-countries';

import { UNITS_PER_DEGREE, type EncodedRing } from '@/lib/countries/borders';

import { serializeArray, serializeMap, writeDataFile } from '../dataFile';
import { buildBorder } from './buildBorder';
import { buildCountryRecord } from './countryRecord';
import type { Ring } from './geometry';

function encodeRing(ring: Ring): EncodedRing {
  return ring.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
}

const entries = [...sourceCountries]
  .sort((first, second) => first.name.common.localeCompare(second.name.common, 'en'))
  .map((source) => ({ source, border: buildBorder(source) }));

const countries = entries.map(({ source, border }) => buildCountryRecord(source, border));
const bordersByCode = new Map(
  entries.map(({ source, border }) => [source.cca2, border.map((rings) => rings.map(encodeRing))]),
);

writeDataFile('countries.json', serializeArray(countries));
writeDataFile('borders.json', serializeMap(bordersByCode));
