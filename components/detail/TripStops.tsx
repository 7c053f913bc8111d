import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLeavingToday } from '@/components/trips/useCountdown';
import { AppText } from '@/components/ui/AppText';
import { DayCount } from '@/components/ui/DayCount';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange, formatSpokenDateRange } from '@/lib/dates/formatDate';
import { formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { formatStopName, formatStopWithCountry, getStopEmoji } from '@/lib/trips/stopText';
import type { Trip } from '@/lib/trips/trip';
import { getDurationDays, getTripStatus } from '@/lib/trips/tripStatus';
import { getCurrentStopIndex, listTripStops, type TripStop } from '@/lib/trips/tripStops';
import { formatDuration } from '@/lib/trips/tripText';

interface StopRowProps {
  stop: TripStop;
  stopNumber: number;
  isCurrent: boolean;
  today: CalendarDate;
}

function StopRow({ stop, stopNumber, isCurrent, today }: StopRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dayCount = getDurationDays(stop);
  const label = compact([
    `Stop ${stopNumber}: ${formatStopWithCountry(stop)}`,
    formatSpokenDateRange(stop, today),
    formatDuration(stop),
    isCurrent && 'you are here now',
  ]).join(', ');

  return (
    <View accessible aria-label={label}>
      <StaticRow
        emoji={getStopEmoji(stop)}
        title={`${stopNumber}. ${formatStopName(stop)}`}
        description={formatDateRange(stop, today)}
        trailing={
          <View style={isLargeText ? styles.column : styles.row}>
            {isCurrent && (
              <View style={styles.badge}>
                <AppText variant="small" color="primaryLabel" style={styles.badgeText}>
                  Now
                </AppText>
              </View>
            )}
            <DayCount dayCount={dayCount} />
          </View>
        }
      />
    </View>
  );
}

/** Lists the stops of `trip`. It renders nothing for a trip with one destination. */
export function TripStops({ trip, today }: { trip: Trip; today: CalendarDate }): ReactNode {
  const styles = useStyles();
  const isLeavingToday = useIsLeavingToday(trip, today);
  const stops = listTripStops(trip);
  if (stops.length === 1) return null;

  const isTravelling = getTripStatus(trip, today) === 'ongoing' && !isLeavingToday;
  const currentIndex = getCurrentStopIndex(stops, today);
  return (
    <View style={styles.section}>
      <SectionHeader title="Stops" detail={formatNumber(stops.length)} />
      <RowGroup>
        {stops.map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            stopNumber={index + 1}
            isCurrent={isTravelling && index === currentIndex}
            today={today}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { alignItems: 'flex-end' },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.primaryLabel,
    backgroundColor: colors.primaryContainer,
  },
  badgeText: { fontWeight: '700' },
}));
