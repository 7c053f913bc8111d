import { geoArea } from 'd3-geo';
import { memoize } from 'es-toolkit';

import { getSphericalPolygons } from '@/lib/countries/sphericalGeometry';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';

import type { MapPolygon } from './mapCanvas';
import { convertPosition } from './mercator';

/** Each polygon is a native view, and the 250 countries have about 1,800 between them. */
const MAX_POLYGON_COUNT = 500;

interface MeasuredPolygon extends MapPolygon {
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
 * Returns the polygons of the countries with a completed trip. Beyond `MAX_POLYGON_COUNT` the
 * smallest islands are omitted, but never a country's largest polygon.
 */
export function buildShadedPolygons(trips: readonly Trip[], today: CalendarDate): MapPolygon[] {
  const completedTrips = trips.filter((trip) => getTripStatus(trip, today) === 'completed');
  const countryCodes = new Set(completedTrips.map((trip) => trip.countryCode));
  const polygonsByCountry = [...countryCodes].map((code) => getCountryPolygons(code));
  const mainlands = polygonsByCountry.flatMap((polygons) => polygons.slice(0, 1));
  const islands = polygonsByCountry.flatMap((polygons) => polygons.slice(1));
  return [...mainlands, ...islands.sort(compareAreaDescending)].slice(0, MAX_POLYGON_COUNT);
}
