import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Geometry } from 'geojson';

export type LngLat = [lng: number, lat: number];
export type Ring = LngLat[];
/** An exterior ring followed by its holes. */
export type PolygonRings = Ring[];
export type BoundingBox = [west: number, south: number, east: number, north: number];

export function getPolygons(geometry: Geometry): PolygonRings[] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates as PolygonRings];
    case 'MultiPolygon':
      return geometry.coordinates as PolygonRings[];
    default:
      throw new TypeError(`geometry must be a Polygon or MultiPolygon, received ${geometry.type}`);
  }
}

export function createRectangle([west, south, east, north]: BoundingBox): PolygonRings {
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

export function getAreaSquareKm(polygon: PolygonRings): number {
  return area({ type: 'Polygon', coordinates: polygon }) / 1e6;
}

export function containsPosition(polygon: PolygonRings, position: LngLat): boolean {
  return booleanPointInPolygon(position, { type: 'Polygon', coordinates: polygon });
}

export function mapLongitudes(
  polygon: PolygonRings,
  transform: (lng: number) => number,
): PolygonRings {
  return polygon.map((ring) => ring.map(([lng, lat]) => [transform(lng), lat]));
}
