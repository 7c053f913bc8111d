import sourceCountries from 'world-countries';

import { getCountry } from '@/lib/countries/countries';

import { createNameKey, type SourceRecord } from './sourceRecord';
import type { Town } from './towns';

/** Includes Cuba and Iceland, and excludes New Zealand and Japan. */
const MAX_AREA_SQUARE_KM = 120_000;
const SCORE = 62;

/** Returns the island countries, so that "Jamaica" finds the island before the district of New York. */
export function buildIslandRecords(towns: Town[]): SourceRecord[] {
  const townKeys = new Set(
    towns
      .filter(({ isSelected }) => isSelected)
      .map(({ countryCode, name }) => countryCode + createNameKey(name)),
  );
  return sourceCountries
    .filter(({ borders, area }) => borders.length === 0 && area < MAX_AREA_SQUARE_KM)
    .map(({ cca2 }) => getCountry(cca2))
    .filter(({ code, name }) => !townKeys.has(code + createNameKey(name)))
    .map(({ code, name, lat, lng }) => ({
      name,
      countryCode: code,
      lat,
      lng,
      regionCode: '',
      score: SCORE,
      alternativeNames: [],
      sourceNames: [],
      isSelected: true,
    }));
}
