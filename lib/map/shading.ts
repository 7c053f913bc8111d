import { geoArea } from 'd3-geo';
import { memoize } from 'es-toolkit';

import { getSphericalPolygons } from '@/lib/countries/sphericalGeometry';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';

import type { MapPolygon } from './mapCanvas';
import { convertPosition } from './mercator';

/** Each polygon is a native view, and the 250 countries have about 1,800 between them. */
const MAX_POLYGON_COUNT = 500;

interface MeasuredPolygon extends Omit<MapPolygon, 'status'> {
  area: number;
}

function compareAreaDescending(first: MeasuredPolygon, second: MeasuredPolygon): number {
  return second.area - first.area;
}

const getCountryPolygons = memoize((countryCode: string): MeasuredPolygon[] =>
  getSphericalPolygons(countryCode)
    .map((polygon, index) => {
      const [exterior = [], ...holes] = polygon.coordinates.map((ring) =>
        ring.map(convertPosition),
      );
      return { id: `${countryCode}-${index}`, exterior, holes, area: geoArea(polygon) };
    })
    .sort(compareAreaDescending),
);

/**
 * Returns the polygons of the visited and current countries. Beyond `MAX_POLYGON_COUNT` the
 * smallest islands are omitted, but never a country's largest polygon.
 */
export function buildShadedPolygons(countryStatuses: CountryStatuses): MapPolygon[] {
  const polygonsByCountry = [...countryStatuses].map(([code, status]) =>
    status === 'upcoming'
      ? []
      : getCountryPolygons(code).map((polygon) => ({ ...polygon, status })),
  );
  const mainlands = polygonsByCountry.flatMap((polygons) => polygons.slice(0, 1));
  const islands = polygonsByCountry.flatMap((polygons) => polygons.slice(1));
  return [...mainlands, ...islands.sort(compareAreaDescending)].slice(0, MAX_POLYGON_COUNT);
}
