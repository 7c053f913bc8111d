import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';

interface ControlledCameraOptions extends Pick<MapCanvasProps, 'camera' | 'onCameraChange'> {
  /** While false, a move is deferred. */
  isReady: boolean;
  moveCamera: (camera: MapCamera, isAnimated: boolean) => void;
}

/**
 * Calls `moveCamera` for each new `camera`, and returns the function with which the map reports
 * its own. A reported camera is not sent back to the map, where it would interrupt a gesture.
 */
export function useControlledCamera({
  camera,
  isReady,
  moveCamera,
  onCameraChange,
}: ControlledCameraOptions): (reportedCamera: MapCamera) => void {
  const isMotionReduced = useReducedMotion();
  const [appliedCameras] = useState(() => new WeakSet([camera]));
  const applyCamera = useEffectEvent((target: MapCamera) => moveCamera(target, !isMotionReduced));

  useEffect(() => {
    if (isReady && !appliedCameras.has(camera)) applyCamera(camera);
  }, [appliedCameras, camera, isReady]);

  return function reportCamera(reportedCamera) {
    appliedCameras.add(reportedCamera);
    onCameraChange(reportedCamera);
  };
}
