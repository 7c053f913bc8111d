import { useState } from 'react';

import type { MapCamera, Viewport } from '@/lib/map/camera';
import { findChangedLocations, type MapLocation } from '@/lib/map/mapStops';
import { getCameraShowingLocations, getOverviewCamera } from '@/lib/map/tripCameras';

/** Holds a camera that starts on all `locations`, and moves to any that is added or moved. */
export function useOverviewCamera(
  locations: readonly MapLocation[],
  viewport: Viewport,
): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(() => getOverviewCamera(locations, viewport));
  const [previousLocations, setPreviousLocations] = useState(locations);
  if (locations !== previousLocations) {
    const changedLocations = findChangedLocations(locations, previousLocations);
    setPreviousLocations(locations);
    setCamera(getCameraShowingLocations(changedLocations, viewport, camera));
  }
  return [camera, setCamera];
}
