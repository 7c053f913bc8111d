import { MAX_YEAR, MIN_YEAR, toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

import { getRangeLength, type DayRange } from './dayRanges';

export interface StatisticsPeriod {
  today: CalendarDate;
  /** `null` selects all years. */
  year: number | null;
}

/** The days of `trip` up to and including `today`, inside the selected year. Never empty. */
export interface CountedTrip extends DayRange {
  trip: Trip;
}

/** Clips `trips` to the period and omits those with no day in it. */
export function clipTrips(
  trips: readonly Trip[],
  { today, year }: StatisticsPeriod,
): CountedTrip[] {
  const periodStartDay = toDayNumber(`${year ?? MIN_YEAR}-01-01`);
  const periodEndDay = Math.min(toDayNumber(`${year ?? MAX_YEAR}-12-31`), toDayNumber(today));

  const countedTrips: CountedTrip[] = [];
  for (const trip of trips) {
    const startDay = Math.max(periodStartDay, toDayNumber(trip.startDate));
    const endDay = Math.min(periodEndDay, toDayNumber(trip.endDate));
    if (startDay <= endDay) countedTrips.push({ startDay, endDay, trip });
  }
  return countedTrips;
}

function selectLongerTrip(first: CountedTrip, second: CountedTrip): CountedTrip {
  const difference =
    getRangeLength(first) - getRangeLength(second) || first.startDay - second.startDay;
  if (difference === 0) return first.trip.id < second.trip.id ? first : second;
  return difference > 0 ? first : second;
}

/** Ties go to the later `startDay`, then the lower id, so the input order has no effect. */
export function findLongestTrip(countedTrips: readonly CountedTrip[]): CountedTrip | undefined {
  return countedTrips.length === 0 ? undefined : countedTrips.reduce(selectLongerTrip);
}
