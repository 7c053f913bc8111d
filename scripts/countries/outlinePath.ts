import { geoCentroid, geoCircle, geoDistance, geoPath } from 'd3-geo';
import { uniqWith } from 'es-toolkit';
import type { MultiLineString, Polygon, Position } from 'geojson';

import { MIN_BORDER_LATITUDE } from '@/lib/countries/borders';
import { getMainPolygons } from '@/lib/countries/mainPolygons';
import { OUTLINE_SIZE } from '@/lib/countries/outline';
import { createLocalProjection, getSphericalPolygons } from '@/lib/countries/sphericalGeometry';

/** Keeps a stroke inside the square. */
const PADDING = 2;
const EXTENT: [[number, number], [number, number]] = [
  [PADDING, PADDING],
  [OUTLINE_SIZE - PADDING, OUTLINE_SIZE - PADDING],
];
/** The stroke of a shorter ring would cover its fill. */
const MIN_LINE_LENGTH = 4;
/** In these countries every island is invisible to scale, so each is a circle of this radius. */
const ISLET_RADIUS_DEGREES: Record<string, number> = { MH: 0.24, MP: 0.18, MV: 0.13, TV: 0.15 };
const CIRCLE_STEP_DEGREES = 24;

/** Returns a circle for each of `polygons`, omitting those that would overlap an earlier one. */
function createIsletCircles(polygons: Polygon[], radiusDegrees: number): Polygon[] {
  const diameterRadians = (2 * radiusDegrees * Math.PI) / 180;
  const centers = uniqWith(
    polygons.map((polygon) => geoCentroid(polygon)),
    (first, second) => geoDistance(first, second) < diameterRadians,
  );
  return centers.map((center) =>
    geoCircle().center(center).radius(radiusDegrees).precision(CIRCLE_STEP_DEGREES)(),
  );
}

function getOutlinePolygons(countryCode: string): Polygon[] {
  const isletRadius = ISLET_RADIUS_DEGREES[countryCode];
  return isletRadius === undefined
    ? getMainPolygons(countryCode)
    : createIsletCircles(getSphericalPolygons(countryCode), isletRadius);
}

function isOnAntimeridian(position: Position | undefined): boolean {
  return position?.[0] === 180 || position?.[0] === -180;
}

/**
 * Returns `ring` as a line without the edges that cutting the border introduced. SVG fills an open
 * subpath as if it were closed, so the two sides of a cut join with no stroke between them.
 */
function removeCutEdges(ring: Position[]): Position[] {
  const line = ring.filter(([, lat]) => lat !== MIN_BORDER_LATITUDE);
  const cutEndIndex = line.findIndex(
    (position, index) => isOnAntimeridian(position) && isOnAntimeridian(line[index - 1]),
  );
  return cutEndIndex === -1 ? line : [...line.slice(cutEndIndex), ...line.slice(1, cutEndIndex)];
}

/**
 * Returns SVG path data for the country's main landmass, centred in an `OUTLINE_SIZE` square.
 *
 * @throws RangeError if `countryCode` is unknown.
 */
export function buildOutlinePath(countryCode: string): string {
  const polygons = getOutlinePolygons(countryCode);
  const outline: MultiLineString = {
    type: 'MultiLineString',
    coordinates: polygons.flatMap((polygon) => polygon.coordinates.map(removeCutEdges)),
  };
  const projection = createLocalProjection(polygons).fitExtent(EXTENT, outline);
  const visibleOutline = {
    ...outline,
    coordinates: outline.coordinates.filter(
      (line) =>
        geoPath(projection).measure({ type: 'LineString', coordinates: line }) >= MIN_LINE_LENGTH,
    ),
  };
  return geoPath(projection.fitExtent(EXTENT, visibleOutline)).digits(1)(visibleOutline) ?? '';
}
