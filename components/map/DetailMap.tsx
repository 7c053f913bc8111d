import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Viewport } from '@/lib/map/camera';
import { listMapStops } from '@/lib/map/mapStops';
import { createTripMarker } from '@/lib/map/markers';
import { buildRouteLines, createNumberedMarkers } from '@/lib/map/route';
import { getRouteCamera } from '@/lib/map/tripCameras';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { listTripStops } from '@/lib/trips/tripStops';

import { AppMap, MapFrame } from './MapFrame';
import { ZoomControls } from './ZoomControls';

const PHONE_MAP_HEIGHT = 168;
const PHONE_ROUTE_MAP_HEIGHT = 208;
const TABLET_MAP_HEIGHT = 304;

interface DetailMapProps {
  trip: Trip;
  today: CalendarDate;
}

interface SingleTripMapProps extends DetailMapProps {
  viewport: Viewport;
  /** If set, the map takes no gestures, and a press anywhere on it calls this. */
  onExpand?: () => void;
}

function SingleTripMap({ trip, today, viewport, onExpand }: SingleTripMapProps): ReactNode {
  const styles = useStyles();
  const stops = listMapStops([trip]);
  const [camera, setCamera] = useState(() => getRouteCamera(trip, stops, viewport));
  const markers =
    trip.additionalStops.length > 0
      ? createNumberedMarkers(stops, camera.zoom)
      : stops.map((stop) => createTripMarker([stop], today));
  const cameraProps = { camera, viewport, onCameraChange: setCamera };
  return (
    <AppMap
      markers={markers}
      route={{ color: trip.color, lines: buildRouteLines(stops) }}
      areGesturesDisabled={onExpand !== undefined}
      {...cameraProps}
    >
      {onExpand && (
        <Touchable
          aria-label="Expand map"
          onPress={onExpand}
          style={[StyleSheet.absoluteFill, styles.expandButton]}
        >
          <View style={styles.expandBadge}>
            <Icon name="expand-outline" size={16} />
          </View>
        </Touchable>
      )}
      <ZoomControls
        markerCoordinates={stops.map(({ coordinate }) => coordinate)}
        {...cameraProps}
      />
    </AppMap>
  );
}

/** A small map that leaves drags to the page's scroll view, and expands into one that pans. */
export function DetailMap({ trip, today }: DetailMapProps): ReactNode {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= SIZE.maxContentWidth;
  const phoneHeight = trip.additionalStops.length > 0 ? PHONE_ROUTE_MAP_HEIGHT : PHONE_MAP_HEIGHT;
  const [isExpanded, setIsExpanded] = useState(false);
  // A new key recentres the map and redraws its markers and route.
  const mapKey = JSON.stringify([listTripStops(trip), trip.color, getTripStatus(trip, today)]);
  return (
    <View style={styles.inlineMap}>
      <MapFrame
        height={isTablet ? TABLET_MAP_HEIGHT : phoneHeight}
        renderFallback={(notice) => notice}
      >
        {(viewport) => (
          <SingleTripMap
            key={mapKey}
            trip={trip}
            today={today}
            viewport={viewport}
            onExpand={() => setIsExpanded(true)}
          />
        )}
      </MapFrame>
      <Sheet
        title="Trip map"
        isFullHeight
        isVisible={isExpanded}
        onClose={() => setIsExpanded(false)}
      >
        <MapFrame renderFallback={(notice) => <SheetContent>{notice}</SheetContent>}>
          {(viewport) => (
            <SingleTripMap key={mapKey} trip={trip} today={today} viewport={viewport} />
          )}
        </MapFrame>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inlineMap: { overflow: 'hidden', borderRadius: RADIUS.card },
  expandButton: {
    alignItems: 'flex-start',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  expandBadge: {
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
