import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsLargeText } from '@/components/ui/theme';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange } from '@/lib/dates/formatDate';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { formatRouteWithFlags } from '@/lib/trips/stopText';
import type { TripContent } from '@/lib/trips/trip';
import { getTripProgress, getTripStatus } from '@/lib/trips/tripStatus';
import { formatSchedule, getStatusText } from '@/lib/trips/tripText';

/** Below this window width, a smaller emoji tile leaves more room for the text. */
const MIN_REGULAR_WIDTH = 360;

interface TripCardProps {
  /** In the editor's preview, `countryCode` may be empty and `endDate` may precede `startDate`. */
  trip: TripContent;
  today: CalendarDate;
  /** Shows `departureTime` in place of "Day 1". */
  isLeavingToday?: boolean;
}

export function TripCard({ trip, today, isLeavingToday = false }: TripCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const hasDuration = trip.startDate <= trip.endDate;
  const status = getTripStatus(trip, today);
  const { valueText, caption } = isLeavingToday
    ? { valueText: trip.departureTime, caption: 'today' }
    : getStatusText(trip, today);
  // Only the days to go are independent of `endDate`.
  const statusElement = (hasDuration || status === 'upcoming') && (
    <View style={isLargeText ? styles.inlineValue : styles.stackedValue}>
      <AppText variant="cardValue">{valueText}</AppText>
      <AppText variant="small" color="tertiaryLabel">
        {caption}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <View
          style={[
            styles.emojiTile,
            isNarrow && styles.narrowEmojiTile,
            { backgroundColor: trip.color },
          ]}
        >
          <Emoji emoji={trip.emoji} size={isNarrow ? 22 : 28} />
        </View>
        <View style={styles.summary}>
          <AppText variant="cardTitle" numberOfLines={isLargeText ? undefined : 3}>
            {trip.title}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryLabel"
            numberOfLines={isLargeText ? undefined : 2}
          >
            {trip.countryCode === '' ? 'Where to?' : formatRouteWithFlags(trip)}
          </AppText>
          <AppText variant="caption" color="tertiaryLabel">
            {hasDuration
              ? formatSchedule(trip, today)
              : formatDateRange({ ...trip, endDate: trip.startDate }, today)}
          </AppText>
        </View>
        {!isLargeText && statusElement}
      </View>
      {isLargeText && statusElement}
      {status === 'ongoing' && !isLeavingToday && (
        <ProgressBar
          label="Trip progress"
          progress={getTripProgress(trip, today)}
          fillColor={trip.color}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  narrowRow: { gap: SPACING.sm, marginHorizontal: -2 },
  emojiTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADIUS.field,
  },
  narrowEmojiTile: { width: 40, height: 40 },
  summary: { flex: 1, gap: 1 },
  stackedValue: { alignItems: 'flex-end' },
  inlineValue: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
