import { memo, useEffect, useState, type ReactNode } from 'react';
import { Marker, Polygon, Polyline, type MapMarkerProps } from 'react-native-maps';

import type { MapMarker, MapPolygon, MapRoute } from '@/lib/map/mapCanvas';
import { MAP_COLORS } from '@/lib/map/mapColors';
import { ROUTE_WIDTH } from '@/lib/map/markerStyles';
import type { Coordinate } from '@/lib/map/mercator';
import type { ColorScheme } from '@/lib/theme/colors';

import { ICON_SIZE, MarkerIcon, PinIcon } from './MarkerIcons';

/** Long enough for an icon to be laid out and drawn before its bitmap is frozen. */
export const VIEW_TRACKING_DURATION_MS = 500;

/** Google redraws a marker's bitmap continuously while `tracksViewChanges` is true. */
function BitmapMarker(markerProps: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker stopPropagation tracksViewChanges={isTracking} {...markerProps} />;
}

export const NativeMarker = memo(function NativeMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactNode {
  return (
    <BitmapMarker
      identifier={marker.id}
      coordinate={marker.coordinate}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.accessibilityLabel}
    >
      <MarkerIcon marker={marker} />
    </BitmapMarker>
  );
});

interface NativePinProps {
  coordinate: Coordinate;
  onDragEnd?: (coordinate: Coordinate) => void;
}

export function NativePin({ coordinate, onDragEnd }: NativePinProps): ReactNode {
  return (
    <BitmapMarker
      draggable
      coordinate={coordinate}
      // Google reads `anchor`, and Apple reads `centerOffset`.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -ICON_SIZE / 2 }}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(nativeEvent.coordinate)}
    >
      <PinIcon />
    </BitmapMarker>
  );
}

export function NativeRoute({ route: { lines, color } }: { route: MapRoute }): ReactNode {
  return lines.map((line, index) => (
    <Polyline key={index} coordinates={line} strokeColor={color} strokeWidth={ROUTE_WIDTH} />
  ));
}

/** Returns one ring that reaches each hole, and returns from it, along a cut of zero width. */
function mergeRings({ exterior, holes }: MapPolygon): Coordinate[] {
  return [...exterior, ...holes.flatMap((hole) => [...hole, ...exterior.slice(0, 1)])];
}

interface NativePolygonsProps {
  polygons: readonly MapPolygon[];
  colorScheme: ColorScheme;
  isGoogle: boolean;
}

export const NativePolygons = memo(function NativePolygons({
  polygons,
  colorScheme,
  isGoogle,
}: NativePolygonsProps): ReactNode {
  return polygons.map((polygon) => {
    const fillColor = MAP_COLORS[colorScheme].shading[polygon.status];
    // The Apple polygon ignores `holes` unless they happen to be set before `coordinates`.
    const shapeProps = isGoogle
      ? { coordinates: polygon.exterior, holes: polygon.holes, strokeColor: fillColor }
      : { coordinates: mergeRings(polygon), strokeColor: 'transparent' };
    return (
      <Polygon
        key={polygon.id}
        fillColor={fillColor}
        strokeWidth={0.5}
        tappable={false}
        {...shapeProps}
      />
    );
  });
});
