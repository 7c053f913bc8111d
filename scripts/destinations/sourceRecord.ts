import { memoize } from 'es-toolkit';

import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';
import { getNameKey } from '@/lib/destinations/destinations';

/** A destination from any source, before selection. */
export interface SourceRecord {
  name: string;
  countryCode: string;
  lat: number;
  lng: number;
  /** The GeoNames code of the first-level region, such as "US.CA". */
  regionCode: string;
  score: number;
  /** The names that the app searches, besides `name`. */
  alternativeNames: string[];
  /** Every name that GeoNames lists, in all languages. Only the generator reads these. */
  sourceNames: string[];
  isSelected: boolean;
}

export function convertWeightToScore(weight: number): number {
  return Math.round(10 * Math.log10(weight));
}

/** Returns a key that is equal for the names that the app treats as equal. */
export const createNameKey = memoize((name: string) => getNameKey(normalizeGeographicName(name)));
