import type { Feature } from 'geojson';
import sourceCountries from 'world-countries';

import { serializeArray, writeDataFile } from '../dataFile';
import { buildCountryRecord } from './countryRecord';
import { simplifyBorder } from './simplifyBorder';
import { readSourceBorder } from './sourceBorders';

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
