import { differenceBy, intersectionBy } from 'es-toolkit';
import { useState } from 'react';

import type { MapMarker } from '@/lib/map/mapCanvas';

function getMarkerId(marker: MapMarker): string {
  return marker.id;
}

/**
 * Returns `markers` with those already mounted first, in their previous order. On Android,
 * react-native-maps 1.27 overwrites the child at an insertion index (`MapView.safeAddFeature`), so
 * an insertion anywhere but at the end leaves a marker that can never be removed.
 */
export function useAppendOnlyOrder(markers: readonly MapMarker[]): readonly MapMarker[] {
  const [mountedMarkers, setMountedMarkers] = useState(markers);
  const keptMarkers = intersectionBy(mountedMarkers, markers, getMarkerId);
  const addedMarkers = differenceBy(markers, mountedMarkers, getMarkerId);
  if (addedMarkers.length > 0 || keptMarkers.length < mountedMarkers.length) {
    setMountedMarkers([...keptMarkers, ...addedMarkers]);
  }
  return mountedMarkers;
}
