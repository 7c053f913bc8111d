import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/components/ui/theme';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { getTripProgress, getTripStatus } from '@/lib/trips/tripStatus';
import { formatTripStatus } from '@/lib/trips/tripText';

import { DisplayValue } from './DisplayValue';
import { useCountdown } from './useCountdown';

/** Holds the ticking state, so that a tick renders nothing else. */
function Countdown({ startDate }: { startDate: CalendarDate }): ReactNode {
  return <DisplayValue text={useCountdown(startDate)} hasUnits />;
}

interface LiveStatusProps {
  trip: Trip;
  today: CalendarDate;
}

/** The countdown, the current day or the days since. An ancestor supplies its accessible label. */
export function LiveStatus({ trip, today }: LiveStatusProps): ReactNode {
  const colors = useColors();
  const status = getTripStatus(trip, today);
  const statusText = formatTripStatus(trip, today);
  return (
    <View style={styles.container}>
      {status === 'upcoming' ? (
        <Countdown startDate={trip.startDate} />
      ) : (
        <DisplayValue text={statusText} hasUnits={status === 'completed'} />
      )}
      {status === 'ongoing' && (
        <ProgressBar
          label="Trip progress"
          progress={getTripProgress(trip, today)}
          fillColor={colors.onPrimary}
          trackColor={OVERLAY_COLORS.lighten}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginTop: SPACING.sm },
});
