import { difference } from 'es-toolkit';

import {
  clampCamera,
  getWorldSize,
  getZoomForWorldSize,
  getZoomRange,
  insetViewport,
  isCoordinateVisible,
  type MapCamera,
  type Viewport,
} from './camera';
import { projectCoordinate, unprojectPoint, type Coordinate, type Point } from './mercator';

interface FitOptions {
  viewport: Viewport;
  /** The margin on each side, in points. It is limited to a quarter of the viewport. */
  padding: Point;
  maxZoom: number;
}

/** A range of one axis in world units, and the points inside it. */
interface Interval {
  points: Point[];
  start: number;
  length: number;
}

/**
 * Returns the interval of at most `maxLength` that holds the most `points`, and the shortest of
 * those. On the x axis it may cross the antimeridian.
 */
function findDensestInterval(points: Point[], axis: keyof Point, maxLength: number): Interval {
  const sortedPoints = [...points].sort((first, second) => first[axis] - second[axis]);
  const sortedPositions = sortedPoints.map((point) => point[axis]);
  const nextWorldPositions = axis === 'x' ? sortedPositions.map((position) => position + 1) : [];
  const positions = sortedPositions.concat(nextWorldPositions);
  const getPosition = (index: number): number => positions[index] ?? Infinity;

  let densest = { startIndex: 0, count: 0, length: 0 };
  let endIndex = 0;
  for (let startIndex = 0; startIndex < points.length; startIndex += 1) {
    while (getPosition(endIndex + 1) - getPosition(startIndex) <= maxLength) endIndex += 1;
    const count = endIndex - startIndex + 1;
    const length = getPosition(endIndex) - getPosition(startIndex);
    if (count > densest.count || (count === densest.count && length < densest.length)) {
      densest = { startIndex, count, length };
    }
  }
  return {
    points: sortedPoints
      .concat(sortedPoints)
      .slice(densest.startIndex, densest.startIndex + densest.count),
    start: getPosition(densest.startIndex),
    length: densest.length,
  };
}

/** Returns the camera that shows the most `points`, and the points that it shows. */
function fitLargestGroup(
  points: Point[],
  { viewport, padding, maxZoom }: FitOptions,
): { camera: MapCamera; fittedPoints: Point[] } {
  const width = Math.max(viewport.width - 2 * padding.x, viewport.width / 2);
  const height = Math.max(viewport.height - 2 * padding.y, viewport.height / 2);
  const minWorldSize = getWorldSize(getZoomRange(viewport).minZoom);
  const candidatePoints = findDensestInterval(points, 'x', width / minWorldSize).points;
  const vertical = findDensestInterval(candidatePoints, 'y', height / minWorldSize);
  const horizontal = findDensestInterval(vertical.points, 'x', width / minWorldSize);

  const center = unprojectPoint({
    x: horizontal.start + horizontal.length / 2,
    y: vertical.start + vertical.length / 2,
  });
  const worldSize = Math.min(width / horizontal.length, height / vertical.length);
  const zoom = Math.min(getZoomForWorldSize(worldSize), maxZoom);
  return { camera: clampCamera({ center, zoom }, viewport), fittedPoints: horizontal.points };
}

/**
 * Returns the camera that shows all `coordinates`, or as many as fit at the minimum zoom.
 * `coordinates` must not be empty.
 */
export function fitCamera(coordinates: readonly Coordinate[], options: FitOptions): MapCamera {
  return fitLargestGroup(coordinates.map(projectCoordinate), options).camera;
}

/**
 * Yields cameras that together show all `coordinates`. If one camera cannot fit them, every camera
 * is at the minimum zoom, and the largest group comes first.
 */
export function* fitCameraSequence(
  coordinates: readonly Coordinate[],
  options: FitOptions,
): Generator<MapCamera> {
  const { viewport, padding } = options;
  // A point in the inner half of the side padding is visible enough to need no further camera.
  const innerViewport = insetViewport(viewport, { ...padding, x: padding.x / 2 });
  let remainingPoints = coordinates.map(projectCoordinate);
  while (remainingPoints.length > 0) {
    const { camera: groupCamera, fittedPoints } = fitLargestGroup(remainingPoints, options);
    const isOnlyGroup = fittedPoints.length === coordinates.length;
    const camera = isOnlyGroup ? groupCamera : clampCamera({ ...groupCamera, zoom: 0 }, viewport);
    yield camera;
    remainingPoints = difference(remainingPoints, fittedPoints).filter(
      (point) => !isCoordinateVisible(unprojectPoint(point), camera, innerViewport),
    );
  }
}
