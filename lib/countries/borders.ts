import { chunk, memoize } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';

import encodedBorders from '@/assets/data/borders.json';

export const UNITS_PER_DEGREE = 10_000;
/** Web Mercator cannot represent the pole, so Antarctica is closed along this latitude. */
export const MIN_BORDER_LATITUDE = -85;

/**
 * Alternating longitudes and latitudes, as integers in `UNITS_PER_DEGREE`. Hermes bytecode stores
 * them in a third of the space of GeoJSON positions.
 */
export type EncodedRing = number[];

const POLYGONS_BY_CODE = new Map<string, EncodedRing[][]>(Object.entries(encodedBorders));

function decodeRing(ring: EncodedRing): Position[] {
  const degrees = ring.map((unitCount) => unitCount / UNITS_PER_DEGREE);
  return chunk(degrees, 2);
}

/**
 * Returns the border of `code` as RFC 7946 GeoJSON: positions are [lng, lat], exterior rings are
 * counterclockwise, and polygons are cut at the antimeridian. No edge spans 180° of longitude.
 *
 * @throws RangeError if `code` is unknown.
 */
export const getCountryBorder = memoize((code: string): MultiPolygon => {
  const polygons = POLYGONS_BY_CODE.get(code);
  if (!polygons) {
    throw new RangeError(`code must be a known alpha-2 country code, received "${code}"`);
  }
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(decodeRing)) };
});
