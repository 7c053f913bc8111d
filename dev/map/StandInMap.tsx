import { useState, type ReactNode, type WheelEvent } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getCoordinateAtPoint, getScreenPoint } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import { MAP_COLORS } from '@/lib/map/mapColors';
import type { Point } from '@/lib/map/mercator';
import { ICON_SIZE, MarkerIcon, PinIcon } from '@/services/map/MarkerIcons';

import { BorderLayer } from './BorderLayer';
import { findMarkerAtPoint } from './hitTest';
import { useLiveCamera } from './useLiveCamera';

const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 250;
const MIN_PAN_DISTANCE = 4;

function getIconPosition({ x, y }: Point): ViewStyle {
  return {
    position: 'absolute',
    left: x - ICON_SIZE / 2,
    top: y - ICON_SIZE / 2,
    cursor: 'pointer',
  };
}

interface DraggablePinProps {
  point: Point;
  onDragEnd: (point: Point) => void;
}

function DraggablePin({ point, onDragEnd }: DraggablePinProps): ReactNode {
  const [draggedPoint, setDraggedPoint] = useState<Point>();
  const { x, y } = draggedPoint ?? point;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) =>
      setDraggedPoint({ x: point.x + event.translationX, y: point.y + event.translationY }),
    )
    .onEnd((event) =>
      onDragEnd({ x: point.x + event.translationX, y: point.y + event.translationY }),
    )
    .onFinalize(() => setDraggedPoint(undefined));
  return (
    <GestureDetector gesture={dragGesture}>
      <View role="img" aria-label="Pin" style={getIconPosition({ x, y: y - ICON_SIZE / 2 })}>
        <PinIcon />
      </View>
    </GestureDetector>
  );
}

/** A map of the bundled borders that needs no key. Like iOS, it never calls `onTilesLoad`. */
export function StandInMap(props: MapCanvasProps): ReactNode {
  const { viewport, colorScheme, markers = [], polygons, route, pin } = props;
  const { camera, panCamera, zoomCamera, endMove } = useLiveCamera(props);

  function pressPoint(point: Point): void {
    const marker = findMarkerAtPoint(markers, point, camera, viewport);
    if (marker) props.onMarkerPress?.(marker.id);
    else props.onPress?.(getCoordinateAtPoint(point, camera, viewport));
  }

  const tapGesture = Gesture.Tap().runOnJS(true).onStart(pressPoint);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panCamera({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => endMove({ x: velocityX, y: velocityY }));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) =>
      zoomCamera({ x: focalX, y: focalY }, Math.log2(scaleChange)),
    )
    .onEnd(() => endMove());

  // React Native's types lack onWheel, which react-native-web forwards and a phone ignores.
  const wheelProps: object = {
    onWheel({ clientX, clientY, currentTarget, deltaY }: WheelEvent) {
      const { left, top } = currentTarget.getBoundingClientRect();
      zoomCamera({ x: clientX - left, y: clientY - top }, -deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL);
      endMove();
    },
  };

  return (
    <View {...wheelProps} style={[styles.map, { backgroundColor: MAP_COLORS[colorScheme].water }]}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture)}
      >
        <View collapsable={false} style={styles.map}>
          <BorderLayer
            camera={camera}
            colorScheme={colorScheme}
            polygons={polygons}
            route={route}
            viewport={viewport}
          />
          {markers.map((marker) => (
            <View
              key={marker.id}
              role="img"
              aria-label={marker.accessibilityLabel}
              style={getIconPosition(getScreenPoint(marker.coordinate, camera, viewport))}
            >
              <MarkerIcon marker={marker} />
            </View>
          ))}
        </View>
      </GestureDetector>
      {pin && (
        <DraggablePin
          point={getScreenPoint(pin, camera, viewport)}
          onDragEnd={(point) => props.onPinDragEnd?.(getCoordinateAtPoint(point, camera, viewport))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { position: 'absolute', inset: 0, overflow: 'hidden' } });
