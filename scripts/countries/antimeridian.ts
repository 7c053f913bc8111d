import { range } from 'es-toolkit';
import { intersection } from 'polyclip-ts';

import { MIN_BORDER_LATITUDE } from '@/lib/countries/borders';

import {
  createRectangle,
  mapLongitudes,
  type LngLat,
  type PolygonRings,
  type Ring,
} from './geometry';

/** Keeps the coastline from touching the closing edge, which would make the ring non-simple. */
const MIN_COAST_LATITUDE = MIN_BORDER_LATITUDE + 0.1;
const MAX_EDGE_LONGITUDE_SPAN = 5;

const WORLD_RECTANGLE = createRectangle([-180, -90, 180, 90]);

/** Returns the index of the end vertex of each edge of `ring` that crosses the antimeridian. */
function findCrossingIndexes(ring: Ring): number[] {
  return ring.flatMap(([lng], index) => {
    const previousLng = ring[index - 1]?.[0] ?? lng;
    return Math.abs(lng - previousLng) > 180 ? [index] : [];
  });
}

/** Converts an eastward `ring` around the South Pole to a planar ring from −180° to 180°. */
function closePolarRing(ring: Ring, crossingIndex: number): Ring {
  const coast = [...ring.slice(crossingIndex), ...ring.slice(1, crossingIndex)].map(
    ([lng, lat]): LngLat => [lng, Math.max(lat, MIN_COAST_LATITUDE)],
  );
  const crossingLat = coast[0]?.[1] ?? MIN_COAST_LATITUDE;
  return [
    [-180, crossingLat],
    ...coast,
    [180, crossingLat],
    [180, MIN_BORDER_LATITUDE],
    [-180, MIN_BORDER_LATITUDE],
    [-180, crossingLat],
  ];
}

/** Converts a spherical `polygon` to planar polygons with longitudes from −180° to 180°. */
export function cutAtAntimeridian(polygon: PolygonRings): PolygonRings[] {
  const [exteriorRing = [], ...holes] = polygon;
  const [crossingIndex, ...otherCrossingIndexes] = findCrossingIndexes(exteriorRing);
  if (crossingIndex === undefined) {
    return [polygon];
  }
  // A ring with a single crossing encloses a pole.
  if (otherCrossingIndexes.length === 0) {
    return [[closePolarRing(exteriorRing, crossingIndex), ...holes]];
  }
  const easternPolygon = mapLongitudes(polygon, (lng) => (lng < 0 ? lng + 360 : lng));
  const westernPolygon = mapLongitudes(easternPolygon, (lng) => lng - 360);
  return [easternPolygon, westernPolygon].flatMap((part) => intersection(part, WORLD_RECTANGLE));
}

/**
 * Subdivides each edge that spans more than `MAX_EDGE_LONGITUDE_SPAN`. Map SDKs draw an edge in
 * its shorter direction, which would collapse the 360° edge that closes Antarctica, and d3-geo
 * draws it as a great circle, which departs from a border along a parallel.
 */
export function subdivideLongEdges(ring: Ring): Ring {
  return ring.flatMap(([lng, lat], index) => {
    const [nextLng, nextLat] = ring[index + 1] ?? [lng, lat];
    const segmentCount = Math.max(1, Math.ceil(Math.abs(nextLng - lng) / MAX_EDGE_LONGITUDE_SPAN));
    return range(segmentCount).map((segmentIndex): LngLat => {
      const fraction = segmentIndex / segmentCount;
      return [lng + (nextLng - lng) * fraction, lat + (nextLat - lat) * fraction];
    });
  });
}
