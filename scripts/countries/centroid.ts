import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { geoDistance } from 'd3-geo';
import { maxBy, minBy, round } from 'es-toolkit';
import polylabel from 'polylabel';
import type { Country as SourceCountry } from 'world-countries';

import { getAreaSquareKm, type LngLat, type PolygonRings } from './geometry';

const DECIMAL_COUNT = 4;

/** Capitals of the archipelagos whose largest island is remote from the rest. */
const CAPITAL_POSITIONS: Record<string, LngLat> = {
  KI: [172.98, 1.33],
  MH: [171.38, 7.09],
  MV: [73.51, 4.18],
  TV: [179.19, -8.52],
};

function findInteriorPoint(polygon: PolygonRings): LngLat {
  const [lng, lat] = polylabel(polygon, 10 ** -DECIMAL_COUNT);
  return [round(lng, DECIMAL_COUNT), round(lat, DECIMAL_COUNT)];
}

function findMainPolygon(code: string, border: PolygonRings[]): PolygonRings {
  const capitalPosition = CAPITAL_POSITIONS[code];
  const mainPolygon = capitalPosition
    ? minBy(border, (polygon) => geoDistance(findInteriorPoint(polygon), capitalPosition))
    : maxBy(border, getAreaSquareKm);
  if (!mainPolygon) {
    throw new RangeError(`border of country ${code} must contain a polygon`);
  }
  return mainPolygon;
}

/** Returns the source centroid if it is inside `border`, else a point in the main polygon. */
export function findCentroid({ cca2, latlng }: SourceCountry, border: PolygonRings[]): LngLat {
  const sourceCentroid: LngLat = [round(latlng[1], DECIMAL_COUNT), round(latlng[0], DECIMAL_COUNT)];
  const isInsideBorder = booleanPointInPolygon(
    sourceCentroid,
    { type: 'MultiPolygon', coordinates: border },
    { ignoreBoundary: true },
  );
  return isInsideBorder ? sourceCentroid : findInteriorPoint(findMainPolygon(cca2, border));
}
