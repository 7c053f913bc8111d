import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature } from 'geojson';
import sourceCountries from 'world-countries';

import { buildCountryRecord } from './countryRecord';
import { simplifyBorder } from './simplifyBorder';
import { readSourceBorder } from './sourceBorders';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/data');

/** Serializes one element per line, so that a diff shows which countries changed. */
function serializeArray(elements: unknown[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]`;
}

function writeDataFile(fileName: string, json: string): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`Wrote ${fileName} (${Math.round(Buffer.byteLength(json) / 1000)} KB)`);
}

const entries = [...sourceCountries]
  .sort((first, second) => first.name.common.localeCompare(second.name.common, 'en'))
  .map((source) => ({ source, border: simplifyBorder(readSourceBorder(source)) }));

const countries = entries.map(({ source, border }) => buildCountryRecord(source, border));
const features = entries.map(({ source, border }): Feature => ({
  type: 'Feature',
  id: source.cca2,
  properties: null,
  geometry: { type: 'MultiPolygon', coordinates: border },
}));

writeDataFile('countries.json', serializeArray(countries));
writeDataFile(
  'borders.json',
  `{"type":"FeatureCollection","features":${serializeArray(features)}}`,
);
