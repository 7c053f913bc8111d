import { clamp } from 'es-toolkit';
import type { Position } from 'geojson';

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.0511;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface Point {
  x: number;
  y: number;
}

export function convertPosition([longitude = 0, latitude = 0]: Position): Coordinate {
  return { latitude, longitude };
}

/** Returns the equivalent of `longitude` from −180 up to, but excluding, 180. */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.round(longitude / 360);
}

/** Returns the Web Mercator position in a unit square whose origin is the north-west corner. */
export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  const radians = clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) / DEGREES_PER_RADIAN;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

/** The inverse of `projectCoordinate`. An `x` outside 0 to 1 wraps around the antimeridian. */
export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * DEGREES_PER_RADIAN,
    longitude: wrapLongitude((x - 0.5) * 360),
  };
}
