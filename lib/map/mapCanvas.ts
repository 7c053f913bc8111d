import type { ComponentType } from 'react';

import type { ColorScheme } from '@/lib/theme/colors';

import type { MapCamera, Viewport } from './camera';
import type { Coordinate } from './mercator';
import type { MarkerStatus } from './markerStyles';

interface BaseMarker {
  /** Markers with the same `id` must look the same, since a native map draws each only once. */
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
}

export interface StatusMarker extends BaseMarker {
  status: MarkerStatus;
  /** A marker for several trips shows this number. */
  tripCount: number;
}

/** A stop on a route. */
export interface NumberedMarker extends BaseMarker {
  numberText: string;
  color: string;
}

export type MapMarker = StatusMarker | NumberedMarker;

export interface MapPolygon {
  id: string;
  status: 'completed' | 'ongoing';
  exterior: Coordinate[];
  holes: Coordinate[][];
}

export interface MapRoute {
  color: string;
  /** No line crosses the antimeridian. */
  lines: Coordinate[][];
}

export interface MapCanvasProps {
  viewport: Viewport;
  /** The map animates to each new value, except those that it passed to `onCameraChange`. */
  camera: MapCamera;
  colorScheme: ColorScheme;
  markers?: readonly MapMarker[];
  /** Must not change while the canvas is mounted. */
  polygons?: readonly MapPolygon[];
  /** Must not change while the canvas is mounted. */
  route?: MapRoute;
  /** The position of a draggable pin. */
  pin?: Coordinate | null;
  onCameraMoveStart?: () => void;
  /** Called when the camera comes to rest. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press that is not on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  onPinDragEnd?: (coordinate: Coordinate) => void;
  /** Called once tiles are drawn. Never called on a platform that cannot detect it. */
  onTilesLoad?: () => void;
}

/** Draws a map that fills its parent and reports gestures. It holds no trip logic. */
export type MapCanvasComponent = ComponentType<MapCanvasProps>;
