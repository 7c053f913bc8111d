import { clamp } from 'es-toolkit';

import {
  projectCoordinate,
  unprojectPoint,
  wrapLongitude,
  type Coordinate,
  type Point,
} from './mercator';

/** The width of the world at zoom 0, in points. */
const TILE_SIZE = 256;
/** Google's phone SDKs do not zoom out further. */
const MIN_ZOOM = 2;
const MAX_ZOOM = 18;
/** Keeps the visible longitude span under 360°, beyond which a reported region is ambiguous. */
const MIN_WORLD_TO_VIEWPORT_WIDTH = 1.1;

/** A zoom button keeps a marker this far inside the viewport, in points. */
const MARKER_MARGIN = 44;

/** A north-up camera. Each `zoom` level doubles the scale. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

/** The size of a map on screen, in points. */
export interface Viewport {
  width: number;
  height: number;
}

/** Returns the width and height of the world at `zoom`, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE);
}

/** Returns the zoom levels at which the world fills the viewport. */
export function getZoomRange({ width, height }: Viewport): { minZoom: number; maxZoom: number } {
  const minWorldSize = Math.max(width * MIN_WORLD_TO_VIEWPORT_WIDTH, height);
  return { minZoom: Math.max(MIN_ZOOM, getZoomForWorldSize(minWorldSize)), maxZoom: MAX_ZOOM };
}

/** Returns the nearest camera that is in the zoom range and shows nothing beyond the poles. */
export function clampCamera(camera: MapCamera, viewport: Viewport): MapCamera {
  const { minZoom, maxZoom } = getZoomRange(viewport);
  const zoom = clamp(camera.zoom, minZoom, maxZoom);
  const halfHeight = viewport.height / 2 / getWorldSize(zoom);
  const maxLatitude = unprojectPoint({ x: 0, y: halfHeight }).latitude;
  const latitude = clamp(camera.center.latitude, -maxLatitude, maxLatitude);
  return { center: { ...camera.center, latitude }, zoom };
}

/** Returns the position of `coordinate` in `viewport`, on the world copy nearest to the centre. */
export function getScreenPoint(
  coordinate: Coordinate,
  { center, zoom }: MapCamera,
  viewport: Viewport,
): Point {
  const offsetX = wrapLongitude(coordinate.longitude - center.longitude) / 360;
  const offsetY = projectCoordinate(coordinate).y - projectCoordinate(center).y;
  return {
    x: viewport.width / 2 + offsetX * getWorldSize(zoom),
    y: viewport.height / 2 + offsetY * getWorldSize(zoom),
  };
}

/** The inverse of `getScreenPoint`. */
export function getCoordinateAtPoint(
  screenPoint: Point,
  { center, zoom }: MapCamera,
  viewport: Viewport,
): Coordinate {
  const { x, y } = projectCoordinate(center);
  return unprojectPoint({
    x: x + (screenPoint.x - viewport.width / 2) / getWorldSize(zoom),
    y: y + (screenPoint.y - viewport.height / 2) / getWorldSize(zoom),
  });
}

export function isCoordinateVisible(
  coordinate: Coordinate,
  camera: MapCamera,
  viewport: Viewport,
): boolean {
  const { x, y } = getScreenPoint(coordinate, camera, viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

/** Returns the size of `viewport` without `padding` on each side. */
export function insetViewport({ width, height }: Viewport, padding: Point): Viewport {
  return { width: width - 2 * padding.x, height: height - 2 * padding.y };
}

/**
 * Returns `camera` at `zoom`. It keeps its centre, unless that would leave none of the visible
 * `markerCoordinates` in view; then it centres on the first of them.
 */
export function getZoomedCamera(
  camera: MapCamera,
  zoom: number,
  viewport: Viewport,
  markerCoordinates: readonly Coordinate[],
): MapCamera {
  const zoomedCamera = clampCamera({ ...camera, zoom }, viewport);
  const innerViewport = insetViewport(viewport, { x: MARKER_MARGIN, y: MARKER_MARGIN });
  const visibleCoordinates = markerCoordinates.filter((coordinate) =>
    isCoordinateVisible(coordinate, camera, viewport),
  );
  const keepsMarker = visibleCoordinates.some((coordinate) =>
    isCoordinateVisible(coordinate, zoomedCamera, innerViewport),
  );
  const [center] = visibleCoordinates;
  return center && !keepsMarker ? clampCamera({ center, zoom }, viewport) : zoomedCamera;
}
