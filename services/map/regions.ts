import type { Region } from 'react-native-maps';

import {
  getCoordinateAtPoint,
  getWorldSize,
  getZoomForWorldSize,
  type MapCamera,
  type Viewport,
} from '@/lib/map/camera';
import { projectCoordinate, unprojectPoint } from '@/lib/map/mercator';

function getRegionZoom({ longitudeDelta }: Region, viewport: Viewport): number {
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return getZoomForWorldSize((viewport.width * 360) / longitudeSpan);
}

/** The `latitude` of a Google region is the mean of its edges, not the centre of the view. */
export function convertGoogleRegion(region: Region, viewport: Viewport): MapCamera {
  const { latitude, latitudeDelta, longitude } = region;
  const top = projectCoordinate({ latitude: latitude + latitudeDelta / 2, longitude });
  const bottom = projectCoordinate({ latitude: latitude - latitudeDelta / 2, longitude });
  const center = unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 });
  return { center, zoom: getRegionZoom(region, viewport) };
}

export function convertAppleRegion(region: Region, viewport: Viewport): MapCamera {
  const { latitude, longitude } = region;
  return { center: { latitude, longitude }, zoom: getRegionZoom(region, viewport) };
}

/** Apple Maps ignores a camera's `zoom`, so it is positioned by region. */
export function createAppleRegion(camera: MapCamera, viewport: Viewport): Region {
  const north = getCoordinateAtPoint({ x: 0, y: 0 }, camera, viewport);
  const south = getCoordinateAtPoint({ x: 0, y: viewport.height }, camera, viewport);
  return {
    ...camera.center,
    latitudeDelta: north.latitude - south.latitude,
    longitudeDelta: (360 * viewport.width) / getWorldSize(camera.zoom),
  };
}
