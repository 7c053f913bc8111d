import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { openTripDetail } from '@/components/ui/navigation';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatRelativeDay } from '@/lib/dates/formatDate';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import { findNextTrip } from '@/lib/trips/featuredTrip';
import { useToday, useTrips } from '@/store/hooks';

/** The footer of an ongoing trip's hero, which opens the earliest upcoming trip if there is one. */
export function NextTripRow(): ReactNode {
  const isLargeText = useIsLargeText();
  const trips = useTrips();
  const today = useToday();
  const trip = useMemo(() => findNextTrip(trips, today), [trips, today]);
  if (!trip) return null;

  const relativeDay = formatRelativeDay(trip.startDate, today);
  return (
    <Touchable
      aria-label={`Next: ${trip.title} ${relativeDay}`}
      onPress={() => openTripDetail(trip.id)}
      style={styles.row}
    >
      <View style={[layoutStyles.fill, !isLargeText && styles.inlineText]}>
        <AppText
          variant="caption"
          color="onPrimary"
          numberOfLines={isLargeText ? undefined : 1}
          style={!isLargeText && layoutStyles.fill}
        >
          Next: {trip.emoji} {trip.title}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {relativeDay}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    margin: SPACING.sm,
    marginTop: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.hero - SPACING.sm,
    backgroundColor: OVERLAY_COLORS.darken,
  },
  inlineText: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
