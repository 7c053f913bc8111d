import type { FeatureCollection, MultiPolygon } from 'geojson';

import borderCollection from '@/assets/data/borders.json';

// A JSON import widens the GeoJSON `type` literals to string.
const { features } = borderCollection as FeatureCollection<MultiPolygon>;

const BORDERS_BY_CODE = new Map(features.map(({ id, geometry }) => [id, geometry]));

/**
 * Returns the border of `code` as RFC 7946 GeoJSON: positions are [lng, lat], exterior rings are
 * counterclockwise, and polygons are cut at the antimeridian. No edge spans 180° of longitude.
 *
 * @throws RangeError if `code` is unknown.
 */
export function getCountryBorder(code: string): MultiPolygon {
  const border = BORDERS_BY_CODE.get(code);
  if (!border) {
    throw new RangeError(`code must be a known alpha-2 country code, received "${code}"`);
  }
  return border;
}
