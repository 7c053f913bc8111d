import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/components/ui/theme';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { getTripProgress, getTripStatus } from '@/lib/trips/tripStatus';
import { formatTripStatus, getStatusText } from '@/lib/trips/tripText';

import { DisplayValue } from './DisplayValue';
import { useCountdown } from './useCountdown';

/** Holds the ticking state, so that a tick renders nothing else. */
function Countdown({ trip }: { trip: Trip }): ReactNode {
  return <DisplayValue parts={useCountdown(trip)} />;
}

interface LiveStatusProps {
  trip: Trip;
  today: CalendarDate;
  isLeavingToday: boolean;
}

/** The countdown, the current day or the days since. An ancestor supplies its accessible label. */
export function LiveStatus({ trip, today, isLeavingToday }: LiveStatusProps): ReactNode {
  const colors = useColors();
  const status = getTripStatus(trip, today);

  if (status === 'upcoming' || isLeavingToday) return <Countdown trip={trip} />;
  if (status === 'completed') {
    const { valueText, caption } = getStatusText(trip, today);
    return <DisplayValue parts={[{ valueText, unit: ` ${caption}` }]} />;
  }
  return (
    <View style={styles.progress}>
      <DisplayValue parts={[{ valueText: formatTripStatus(trip, today) }]} />
      <ProgressBar
        label="Trip progress"
        progress={getTripProgress(trip, today)}
        fillColor={colors.onPrimary}
        trackColor={OVERLAY_COLORS.lighten}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.xs } });
