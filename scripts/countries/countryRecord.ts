import type { Country as SourceCountry } from 'world-countries';

import type { Country } from '@/lib/countries/countries';

import { listAlternativeNames } from './alternativeNames';
import { findCentroid } from './centroid';
import type { PolygonRings } from './geometry';

const PARTIALLY_RECOGNIZED_STATE_CODES = ['PS', 'TW', 'XK'];
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

function getFlagEmoji(code: string): string {
  return String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

export function buildCountryRecord(source: SourceCountry, border: PolygonRings[]): Country {
  const [lng, lat] = findCentroid(source, border);
  return {
    code: source.cca2,
    alpha3Code: source.cca3,
    name: source.name.common,
    alternativeNames: listAlternativeNames(source),
    flag: getFlagEmoji(source.cca2),
    region: source.region,
    subregion: source.subregion,
    isTerritory: !source.independent && !PARTIALLY_RECOGNIZED_STATE_CODES.includes(source.cca2),
    lat,
    lng,
  };
}
