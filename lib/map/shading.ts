import { geoArea } from 'd3-geo';
import { memoize, sumBy } from 'es-toolkit';

import { getSphericalPolygons } from '@/lib/countries/sphericalGeometry';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';

import type { MapPolygon } from './mapCanvas';
import { convertPosition } from './mercator';

/** Each polygon is a native view, and the 250 countries have about 2,300 between them. */
const MAX_POLYGON_COUNT = 500;

interface RankedPolygon extends Omit<MapPolygon, 'status'> {
  /**
   * The area divided by the square root of the country's area. By area alone, Canada's islets would
   * displace Hong Kong Island; by fraction of the country, Maldivian sandbanks would displace Oahu.
   */
  priority: number;
}

function comparePriorityDescending(first: RankedPolygon, second: RankedPolygon): number {
  return second.priority - first.priority;
}

const getCountryPolygons = memoize((countryCode: string): RankedPolygon[] => {
  const polygons = getSphericalPolygons(countryCode).map((polygon) => ({
    rings: polygon.coordinates.map((ring) => ring.map(convertPosition)),
    area: geoArea(polygon),
  }));
  const countryArea = sumBy(polygons, ({ area }) => area);
  return polygons
    .map(({ rings: [exterior = [], ...holes], area }, index) => ({
      id: `${countryCode}-${index}`,
      exterior,
      holes,
      priority: area / Math.sqrt(countryArea),
    }))
    .sort(comparePriorityDescending);
});

/**
 * Returns the polygons of the visited and current countries. Beyond `MAX_POLYGON_COUNT` the
 * islands of lowest priority are omitted, but never a country's largest polygon.
 */
export function buildShadedPolygons(countryStatuses: CountryStatuses): MapPolygon[] {
  const polygonsByCountry = [...countryStatuses].map(([code, status]) =>
    status === 'upcoming'
      ? []
      : getCountryPolygons(code).map((polygon) => ({ ...polygon, status })),
  );
  const mainlands = polygonsByCountry.flatMap((polygons) => polygons.slice(0, 1));
  const islands = polygonsByCountry.flatMap((polygons) => polygons.slice(1));
  return [...mainlands, ...islands.sort(comparePriorityDescending)].slice(0, MAX_POLYGON_COUNT);
}
