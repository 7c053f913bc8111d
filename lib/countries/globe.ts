import { geoDistance, geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import type { Polygon, Position } from 'geojson';

import { COUNTRIES } from './countries';
import { getSphericalPolygons } from './sphericalGeometry';

/** Large enough that integer coordinates are accurate to a pixel on a phone. */
export const GLOBE_SIZE = 1000;

/** Keeps a stroke on the horizon inside the square. */
const PADDING = 2;
const VIEW_CENTER: [lng: number, lat: number] = [35, 22];
const LISBON: Position = [-9.14, 38.72];
const KATHMANDU: Position = [85.32, 27.72];
const ROUTE = [LISBON, KATHMANDU];

/** A country whose centroid is further than this from `VIEW_CENTER` is behind the horizon. */
const MAX_CENTROID_DISTANCE_RADIANS = (110 * Math.PI) / 180;
/** An island with fewer vertices is too small to recognize on the globe. */
const MIN_VERTEX_COUNT = 10;

/** SVG path data and points in a `GLOBE_SIZE` square. */
interface GlobeArtwork {
  /** One subpath per polygon, so a stroke draws the country borders. */
  landPath: string;
  graticulePath: string;
  routePath: string;
  routeEndpoints: { x: number; y: number }[];
}

function getVisiblePolygons(): Polygon[] {
  return COUNTRIES.filter(
    ({ lng, lat }) => geoDistance([lng, lat], VIEW_CENTER) < MAX_CENTROID_DISTANCE_RADIANS,
  )
    .flatMap(({ code }) => getSphericalPolygons(code))
    .filter(({ coordinates: [exteriorRing = []] }) => exteriorRing.length >= MIN_VERTEX_COUNT);
}

/** Returns an orthographic globe of Europe, Africa and Asia, with a great-circle route. */
export function buildGlobeArtwork(): GlobeArtwork {
  const projection = geoOrthographic()
    .rotate([-VIEW_CENTER[0], -VIEW_CENTER[1]])
    .scale(GLOBE_SIZE / 2 - PADDING)
    .translate([GLOBE_SIZE / 2, GLOBE_SIZE / 2]);
  const path = geoPath(projection).digits(0);

  return {
    landPath: path({ type: 'GeometryCollection', geometries: getVisiblePolygons() }) ?? '',
    graticulePath: path(geoGraticule().step([15, 15])()) ?? '',
    routePath: path({ type: 'LineString', coordinates: ROUTE }) ?? '',
    routeEndpoints: ROUTE.map((coordinates) => {
      const [x, y] = path.centroid({ type: 'Point', coordinates });
      return { x, y };
    }),
  };
}
