import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { listCrossYearTrips } from '@/lib/statistics/period';
import { formatCount } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { getDurationDays } from '@/lib/trips/tripStatus';

interface PeriodNotesProps {
  year: number | null;
  isTodayCounted: boolean;
}

function describeCrossYearTrips(trips: readonly Trip[], year: number): string {
  const [trip] = trips;
  if (trip && trips.length === 1) {
    const durationText = formatCount(getDurationDays(trip), 'day');
    return `“${trip.title}” is ${durationText} in all. Only its days in ${year} count here.`;
  }
  return `${formatCount(trips.length, 'trip')} cross New Year. Only their days in ${year} count here.`;
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="tertiaryLabel" />
      <AppText variant="caption" color="tertiaryLabel" style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** Explains why a trip counts for fewer days than it lasts. */
export function PeriodNotes({ year, isTodayCounted }: PeriodNotesProps): ReactNode {
  const { trips, today } = useFocusedTrips();
  const crossYearTrips = useMemo(
    () => listCrossYearTrips(trips, { today, year }),
    [trips, today, year],
  );
  return (
    <>
      {year !== null && crossYearTrips.length > 0 && (
        <Note icon="calendar-outline" text={describeCrossYearTrips(crossYearTrips, year)} />
      )}
      {isTodayCounted && (
        <Note icon="time-outline" text="You’re on a trip. Days count up to today." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
