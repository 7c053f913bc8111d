import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { clampCamera, getCoordinateAtPoint, getZoomRange, type MapCamera } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import type { Point } from '@/lib/map/mercator';
import { useControlledCamera } from '@/services/map/useControlledCamera';

import { createCameraStore } from './cameraStore';

/** A released pan travels as far as its final velocity would take it in this time. */
const INERTIA_SECONDS = 0.12;

interface LiveCamera {
  camera: MapCamera;
  panCamera(offset: Point): void;
  zoomCamera(focalPoint: Point, zoomChange: number): void;
  /** `velocity` is in points per second. */
  endMove(velocity?: Point): void;
}

/** Follows the `camera` prop and gestures frame by frame, and reports the camera at rest. */
export function useLiveCamera({
  camera,
  viewport,
  onCameraChange,
  onCameraMoveStart,
}: MapCanvasProps): LiveCamera {
  const [store] = useState(() => createCameraStore(camera));
  const reportCamera = useControlledCamera({ camera, isReady: true, moveCamera, onCameraChange });
  useEffect(() => store.cancelAnimation, [store]);

  function showCamera(nextCamera: MapCamera): void {
    store.cancelAnimation();
    store.setState(nextCamera);
    onCameraMoveStart?.();
  }

  function moveCamera(target: MapCamera, isAnimated: boolean): void {
    const clampedTarget = clampCamera(target, viewport);
    showCamera(isAnimated ? store.getState() : clampedTarget);
    store.animateCamera(clampedTarget, () => reportCamera(clampedTarget));
  }

  function getPannedCamera({ x, y }: Point, zoom = store.getState().zoom): MapCamera {
    const centerPoint = { x: viewport.width / 2 - x, y: viewport.height / 2 - y };
    const center = getCoordinateAtPoint(centerPoint, store.getState(), viewport);
    return clampCamera({ center, zoom }, viewport);
  }

  return {
    camera: useStore(store),
    panCamera: (offset) => showCamera(getPannedCamera(offset)),
    zoomCamera({ x, y }, zoomChange) {
      const { minZoom, maxZoom } = getZoomRange(viewport);
      const startZoom = store.getState().zoom;
      const zoom = clamp(startZoom + zoomChange, minZoom, maxZoom);
      // Moving the centre this fraction of the way to the focal point keeps that point fixed.
      const fraction = 1 - 2 ** (startZoom - zoom);
      const offset = {
        x: (viewport.width / 2 - x) * fraction,
        y: (viewport.height / 2 - y) * fraction,
      };
      showCamera(getPannedCamera(offset, zoom));
    },
    endMove({ x, y } = { x: 0, y: 0 }) {
      moveCamera(getPannedCamera({ x: x * INERTIA_SECONDS, y: y * INERTIA_SECONDS }), true);
    },
  };
}
