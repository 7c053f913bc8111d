import { appendToGroup } from '@/lib/collections';

import type { MapStop } from './mapStops';
import type { Point } from './mercator';

/** In input order. A cluster is positioned on its first stop. */
export type Cluster = [MapStop, ...MapStop[]];

/** Returns the horizontal distance in world units, across the antimeridian if that is shorter. */
export function getDistanceX(first: Point, second: Point): number {
  const distance = Math.abs(first.x - second.x);
  return distance > 0.5 ? 1 - distance : distance;
}

export function getPointDistance(first: Point, second: Point): number {
  return Math.hypot(getDistanceX(first, second), first.y - second.y);
}

/**
 * Adds each stop to the first cluster within `radius`, in world units, or starts a cluster with it.
 * No two clusters are therefore closer than `radius`.
 *
 * A grid keeps the cost linear. Its cells are at least as wide as a cluster's circle, so a cluster
 * is listed in the 2 × 2 cells that the circle can touch, and a stop searches only its own cell.
 */
export function clusterStops(stops: readonly MapStop[], radius: number): Cluster[] {
  const columnCount = Math.floor(1 / (2 * radius));
  const clustersByCell = new Map<number, Cluster[]>();
  const clusters: Cluster[] = [];

  function getCellKey(column: number, row: number): number {
    return row * columnCount + ((column + columnCount) % columnCount);
  }

  function startCluster(stop: MapStop): void {
    const cluster: Cluster = [stop];
    const column = Math.floor((stop.point.x - radius) * columnCount);
    const row = Math.floor((stop.point.y - radius) * columnCount);
    appendToGroup(clustersByCell, getCellKey(column, row), cluster);
    appendToGroup(clustersByCell, getCellKey(column + 1, row), cluster);
    appendToGroup(clustersByCell, getCellKey(column, row + 1), cluster);
    appendToGroup(clustersByCell, getCellKey(column + 1, row + 1), cluster);
    clusters.push(cluster);
  }

  for (const stop of stops) {
    const { point } = stop;
    const cluster = clustersByCell
      .get(getCellKey(Math.floor(point.x * columnCount), Math.floor(point.y * columnCount)))
      ?.find((candidate) => getPointDistance(candidate[0].point, point) <= radius);
    if (cluster) cluster.push(stop);
    else startCluster(stop);
  }
  return clusters;
}
