import { useMemo, type ReactNode } from 'react';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { listCrossYearTrips } from '@/lib/statistics/period';
import { formatCount } from '@/lib/text/formatCount';
import type { Trip } from '@/lib/trips/trip';
import { getDurationDays } from '@/lib/trips/tripStatus';

import { InsightNote } from './InsightNote';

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
        <InsightNote icon="calendar-outline" text={describeCrossYearTrips(crossYearTrips, year)} />
      )}
      {isTodayCounted && (
        <InsightNote icon="time-outline" text="You’re on a trip. Days count up to today." />
      )}
    </>
  );
}
