import { minBy } from 'es-toolkit';

import { getScreenPoint, type MapCamera, type Viewport } from '@/lib/map/camera';
import type { MapMarker } from '@/lib/map/mapCanvas';
import type { Point } from '@/lib/map/mercator';
import { ICON_SIZE } from '@/services/map/MarkerIcons';

/** Returns the marker nearest to `screenPoint`, if its icon covers that point. */
export function findMarkerAtPoint(
  markers: readonly MapMarker[],
  screenPoint: Point,
  camera: MapCamera,
  viewport: Viewport,
): MapMarker | undefined {
  function getDistance(marker: MapMarker): number {
    const { x, y } = getScreenPoint(marker.coordinate, camera, viewport);
    return Math.hypot(x - screenPoint.x, y - screenPoint.y);
  }
  return minBy(
    markers.filter((marker) => getDistance(marker) <= ICON_SIZE / 2),
    getDistance,
  );
}
