import { clamp, compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { openTripDetail } from '@/components/ui/navigation';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatDateRange } from '@/lib/dates/formatDate';
import type { Viewport } from '@/lib/map/camera';
import type { Cluster } from '@/lib/map/clusters';
import { formatStopNames } from '@/lib/map/markers';
import type { Point } from '@/lib/map/mercator';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { describeTrip, formatTripStatus } from '@/lib/trips/tripText';
import { useToday } from '@/store/hooks';

const MARKER_GAP = 18;
const MAX_WIDTH = 360;

interface TripCalloutProps {
  /** The stops that the marker represents, which belong to one trip. */
  stops: Cluster;
  markerPoint: Point;
  viewport: Viewport;
}

/** A link to Trip detail above a marker, or below it where there is no room. */
export function TripCallout({ stops, markerPoint, viewport }: TripCalloutProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { trip, stop } = stops[0];
  const stopNames = formatStopNames(stops);
  const topAboveMarker = markerPoint.y - MARKER_GAP - height;
  const translateX = clamp(
    markerPoint.x - width / 2,
    SPACING.sm,
    viewport.width - width - SPACING.sm,
  );
  const translateY = topAboveMarker >= insets.top ? topAboveMarker : markerPoint.y + MARKER_GAP;

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.anchor,
        width === 0 && styles.unmeasured,
        {
          maxWidth: Math.min(MAX_WIDTH, viewport.width - 2 * SPACING.sm),
          transform: [{ translateX }, { translateY }],
        },
      ]}
    >
      <Touchable
        aria-label={compact([stopNames, describeTrip(trip, today)]).join(', ')}
        onPress={() => openTripDetail(trip.id)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {trip.emoji} {trip.title}
          </AppText>
          {stopNames && (
            <AppText variant="label" color="secondaryLabel" numberOfLines={2}>
              {stops.length > 1 ? stopNames : `${stopNames} · ${formatDateRange(stop, today)}`}
            </AppText>
          )}
          <AppText variant="caption" color="tertiaryLabel">
            {formatTripStatus(trip, today)} · {formatDateRange(trip, today)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: '0 8px 24px #00000033',
  },
  unmeasured: { opacity: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  summary: { flexShrink: 1, gap: 1 },
}));
