import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getZoomedCamera, getZoomRange, type MapCamera, type Viewport } from '@/lib/map/camera';
import type { Coordinate } from '@/lib/map/mercator';
import { SPACING } from '@/lib/theme/metrics';

/** A native map reports its zoom with a rounding error. */
const ZOOM_TOLERANCE = 0.01;

interface ZoomControlsProps {
  camera: MapCamera;
  viewport: Viewport;
  /** If any of these is in view, one stays in view. */
  markerCoordinates: readonly Coordinate[];
  onCameraChange: (camera: MapCamera) => void;
}

/** Two buttons in the bottom trailing corner of a map. */
export function ZoomControls({
  camera,
  viewport,
  markerCoordinates,
  onCameraChange,
}: ZoomControlsProps): ReactNode {
  const { minZoom, maxZoom } = getZoomRange(viewport);

  function changeZoom(zoomChange: number): void {
    onCameraChange(getZoomedCamera(camera, camera.zoom + zoomChange, viewport, markerCoordinates));
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon="add"
        label="Zoom in"
        isDisabled={camera.zoom > maxZoom - ZOOM_TOLERANCE}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        isDisabled={camera.zoom < minZoom + ZOOM_TOLERANCE}
        onPress={() => changeZoom(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
});
