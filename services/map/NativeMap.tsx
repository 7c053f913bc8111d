import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapViewProps, type Region } from 'react-native-maps';

import { getZoomRange, type MapCamera } from '@/lib/map/camera';
import type { MapCanvasProps, MapMarker } from '@/lib/map/mapCanvas';
import { DURATION_MS } from '@/lib/theme/metrics';

import { buildGoogleMapStyle } from './googleMapStyle';
import { NativeMarker, NativePin, NativePolygons, NativeRoute } from './NativeOverlays';
import { convertAppleRegion, convertGoogleRegion, createAppleRegion } from './regions';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';
import { useControlledCamera } from './useControlledCamera';

const NO_MARKERS: readonly MapMarker[] = [];

/** Keeps the map north-up and flat, as `MapCamera` assumes, and removes Google's own controls. */
const FIXED_PROPS = {
  pitchEnabled: false,
  rotateEnabled: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  ...Platform.select({ android: { moveOnMarkerPress: false, toolbarEnabled: false } }),
} satisfies MapViewProps;

export function NativeMap({
  isGoogle,
  viewport,
  camera,
  colorScheme,
  markers = NO_MARKERS,
  polygons,
  route,
  pin,
  onCameraChange,
  onCameraMoveStart,
  onMarkerPress,
  onPinDragEnd,
  onPress,
  onTilesLoad,
}: MapCanvasProps & { isGoogle: boolean }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);
  const orderedMarkers = useAppendOnlyOrder(markers);
  const reportCamera = useControlledCamera({ camera, isReady, moveCamera, onCameraChange });
  const { minZoom, maxZoom } = getZoomRange(viewport);

  function moveCamera(target: MapCamera, isAnimated: boolean): void {
    const duration = isAnimated ? DURATION_MS.long : 0;
    if (!isGoogle) mapRef.current?.animateToRegion(createAppleRegion(target, viewport), duration);
    else if (isAnimated) mapRef.current?.animateCamera(target, { duration });
    else mapRef.current?.setCamera(target);
  }

  function reportRegion(region: Region): void {
    // A map that has no size yet reports an empty region.
    if (region.latitudeDelta === 0) return;
    const convertRegion = isGoogle ? convertGoogleRegion : convertAppleRegion;
    reportCamera(convertRegion(region, viewport));
  }

  const providerProps: MapViewProps = isGoogle
    ? {
        provider: PROVIDER_GOOGLE,
        initialCamera: { ...initialCamera, heading: 0, pitch: 0 },
        minZoomLevel: minZoom,
        maxZoomLevel: maxZoom,
        customMapStyle: buildGoogleMapStyle(colorScheme),
        // Android reads this only at mount, so `customMapStyle` alone follows the scheme.
        userInterfaceStyle: 'light',
      }
    : {
        initialRegion: createAppleRegion(initialCamera, viewport),
        mapType: 'mutedStandard',
        userInterfaceStyle: colorScheme,
      };

  return (
    <MapView
      ref={mapRef}
      {...FIXED_PROPS}
      {...providerProps}
      onMapReady={() => setIsReady(true)}
      // On iOS, Google also fires this after tiles fail to load, and Apple never fires it.
      onMapLoaded={Platform.OS === 'android' ? () => onTilesLoad?.() : undefined}
      onRegionChangeStart={() => onCameraMoveStart?.()}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      style={StyleSheet.absoluteFill}
    >
      {polygons && (
        <NativePolygons isGoogle={isGoogle} polygons={polygons} colorScheme={colorScheme} />
      )}
      {route && <NativeRoute route={route} />}
      {orderedMarkers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
      {pin && <NativePin coordinate={pin} onDragEnd={onPinDragEnd} />}
    </MapView>
  );
}
