import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles, useAppColorScheme } from '@/components/ui/theme';
import type { Viewport } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import { SPACING } from '@/lib/theme/metrics';
import { useServices } from '@/store/StoreProvider';

import { useCanvasKey } from './useCanvasKey';
import { useIsOnline } from './useIsOnline';

interface MapFrameState extends Pick<MapCanvasProps, 'onTilesLoad'> {
  isMapShown: boolean;
}

const MapFrameContext = createContext<MapFrameState>({ isMapShown: true });

interface AppMapProps extends Omit<MapCanvasProps, 'colorScheme' | 'onTilesLoad'> {
  areGesturesDisabled?: boolean;
  /** Controls over the map. They are unmounted under the fallback, where they could take focus. */
  children: ReactNode;
}

/** The platform's map in the current colour scheme. Render it inside `MapFrame`. */
export function AppMap({ areGesturesDisabled, children, ...canvasProps }: AppMapProps): ReactNode {
  const styles = useStyles();
  const { MapCanvas } = useServices();
  const colorScheme = useAppColorScheme();
  const canvasKey = useCanvasKey();
  const { isMapShown, onTilesLoad } = use(MapFrameContext);
  return (
    <>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, (areGesturesDisabled || !isMapShown) && styles.inert]}
      >
        {MapCanvas && (
          <MapCanvas
            key={canvasKey}
            colorScheme={colorScheme}
            onTilesLoad={onTilesLoad}
            {...canvasProps}
          />
        )}
      </View>
      {isMapShown && children}
    </>
  );
}

interface MapFrameProps {
  /** The height of the map. Without it, the frame fills its parent. */
  height?: number;
  /** Returns what replaces the map, given the notice that explains why. */
  renderFallback: (notice: ReactNode) => ReactNode;
  children: (viewport: Viewport) => ReactNode;
}

/**
 * Measures the space for a map, and shows a fallback when the build has no map or the device is
 * offline. The map stays mounted under the offline fallback, so that it can report cached tiles.
 */
export function MapFrame({ height, renderFallback, children }: MapFrameProps): ReactNode {
  const styles = useStyles();
  const hasMap = useServices().MapCanvas !== null;
  const isOnline = useIsOnline();
  const [isShownOffline, setIsShownOffline] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const isMapShown = hasMap && (isOnline || isShownOffline);
  const fillStyle = height === undefined && layoutStyles.fill;

  // The override lasts for one outage.
  if (isOnline && isShownOffline) setIsShownOffline(false);

  function showMapOffline(): void {
    setIsShownOffline(true);
  }

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0)
      setViewport({ width: layout.width, height: layout.height });
  }

  const notice = hasMap ? (
    <View style={styles.notice}>
      <Banner tone="info" icon="cloud-offline-outline" message="Map unavailable offline" />
      <Button label="Show map anyway" variant="secondary" isCompact onPress={showMapOffline} />
    </View>
  ) : (
    <Banner tone="info" icon="map-outline" message="Maps aren’t available in this version" />
  );

  return (
    <View style={[styles.frame, fillStyle, isMapShown && { height }]}>
      <View
        testID="map-frame"
        aria-hidden={!isMapShown}
        // View flattening would reparent the native map whenever `isMapShown` changes.
        collapsable={false}
        onLayout={measureViewport}
        style={[styles.map, { height: height ?? '100%' }]}
      >
        <MapFrameContext value={{ isMapShown, onTilesLoad: showMapOffline }}>
          {hasMap && viewport && children(viewport)}
        </MapFrameContext>
      </View>
      {!isMapShown && <View style={[styles.fallback, fillStyle]}>{renderFallback(notice)}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  map: { position: 'absolute', width: '100%' },
  inert: { pointerEvents: 'none' },
  fallback: { backgroundColor: colors.background },
  notice: { gap: SPACING.sm },
}));
