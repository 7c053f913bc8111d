import { geoAzimuthalEqualArea, geoCentroid, type GeoProjection } from 'd3-geo';
import type { Polygon } from 'geojson';

import { getCountryBorder } from './borders';

/** A shape centred south of this latitude is Antarctica, conventionally drawn with 0° at the top. */
const POLAR_ASPECT_LATITUDE = -80;

/** Returns the border polygons of `countryCode` in d3-geo's winding, the reverse of RFC 7946. */
export function getSphericalPolygons(countryCode: string): Polygon[] {
  return getCountryBorder(countryCode).coordinates.map((rings) => ({
    type: 'Polygon',
    coordinates: rings.map((ring) => [...ring].reverse()),
  }));
}

/** Returns an equal-area projection centred on `polygons`. */
export function createLocalProjection(polygons: Polygon[]): GeoProjection {
  const [lng, lat] = geoCentroid({ type: 'GeometryCollection', geometries: polygons });
  return geoAzimuthalEqualArea().rotate(lat < POLAR_ASPECT_LATITUDE ? [0, 90] : [-lng, -lat]);
}
