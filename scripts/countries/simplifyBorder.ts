import { simplify } from '@turf/simplify';
import { clamp, meanBy, round, sumBy } from 'es-toolkit';
import { union } from 'polyclip-ts';

import { subdivideLongEdges } from './antimeridian';
import { getAreaSquareKm, mapLongitudes, type PolygonRings } from './geometry';

const KM_PER_DEGREE = 111;
/** Tolerance relative to the square root of the area, so all outlines have a similar detail. */
const RELATIVE_TOLERANCE = 0.015;
const MIN_TOLERANCE_KM = 0.125;
const MAX_TOLERANCE_KM = 8;

/** `tolerance` is in degrees of latitude; longitudes are scaled to the same ground distance. */
function simplifyPolygon(polygon: PolygonRings, tolerance: number): PolygonRings {
  const meanLatitude = meanBy(polygon.flat(), ([, lat]) => lat);
  const longitudeScale = Math.cos((meanLatitude * Math.PI) / 180);
  const { coordinates } = simplify(
    { type: 'Polygon', coordinates: mapLongitudes(polygon, (lng) => lng * longitudeScale) },
    { tolerance, highQuality: true },
  );
  return mapLongitudes(coordinates, (lng) => lng / longitudeScale);
}

function roundPolygon(polygon: PolygonRings, decimalCount: number): PolygonRings {
  return polygon.map((ring) =>
    ring.map(([lng, lat]) => [round(lng, decimalCount), round(lat, decimalCount)]),
  );
}

/** Returns `polygons` simplified and rounded, with RFC 7946 winding order. */
export function simplifyBorder(polygons: PolygonRings[]): PolygonRings[] {
  const sizeKm = Math.sqrt(sumBy(polygons, getAreaSquareKm));
  const toleranceKm = clamp(sizeKm * RELATIVE_TOLERANCE, MIN_TOLERANCE_KM, MAX_TOLERANCE_KM);
  const tolerance = toleranceKm / KM_PER_DEGREE;
  const decimalCount = Math.ceil(-Math.log10(tolerance));

  const simplifiedPolygons = polygons.map((polygon) =>
    roundPolygon(simplifyPolygon(polygon, tolerance), decimalCount),
  );

  // The union resolves self-intersections, and the filter drops the slivers that this produces.
  return union(simplifiedPolygons)
    .filter((polygon) => getAreaSquareKm(polygon) > toleranceKm ** 2 / 4)
    .map((polygon) => polygon.map(subdivideLongEdges));
}
