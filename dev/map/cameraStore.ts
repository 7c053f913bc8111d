import { Easing } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { MapCamera } from '@/lib/map/camera';
import { wrapLongitude } from '@/lib/map/mercator';

const ANIMATION_DURATION_MS = 400;
const easeOut = Easing.out(Easing.cubic);

/** The camera of the current frame. */
interface CameraStore extends StoreApi<MapCamera> {
  animateCamera(target: MapCamera, onComplete: () => void): void;
  cancelAnimation(): void;
}

function interpolateCamera(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  const { latitude, longitude } = start.center;
  const longitudeChange = wrapLongitude(end.center.longitude - longitude);
  return {
    center: {
      latitude: latitude + (end.center.latitude - latitude) * fraction,
      longitude: wrapLongitude(longitude + longitudeChange * fraction),
    },
    zoom: start.zoom + (end.zoom - start.zoom) * fraction,
  };
}

export function createCameraStore(initialCamera: MapCamera): CameraStore {
  const store = createStore(() => initialCamera);
  let frameId = 0;

  function cancelAnimation(): void {
    cancelAnimationFrame(frameId);
  }

  function animateCamera(target: MapCamera, onComplete: () => void): void {
    const start = store.getState();
    const startTime = performance.now();
    function drawFrame(): void {
      const progress = Math.min((performance.now() - startTime) / ANIMATION_DURATION_MS, 1);
      store.setState(interpolateCamera(start, target, easeOut(progress)));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
      else onComplete();
    }
    cancelAnimation();
    drawFrame();
  }

  return { ...store, animateCamera, cancelAnimation };
}
