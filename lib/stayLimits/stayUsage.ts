import {
  isDateInRange,
  toCalendarDate,
  toDayNumber,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, includesDay } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findFirstBreachDay } from './breaches';
import { countPermittedDays } from './stayAllowance';
import { findTripOnDay, listStays, listUsageRanges } from './stays';
import { createUsageCounter, type UsageCounter } from './usageCounter';

export interface StayUsage {
  /** The counted days in the window, up to and including `today`. */
  usedDayCount: number;
  isTodayCounted: boolean;
  /** The result of `getMaxStayDays` for `today`. */
  maxStayDays: number;
  /** The first counted day from `today` on whose usage exceeds the limit. */
  firstBreachDate: CalendarDate | null;
  /** Of the trips that count on `firstBreachDate`, the one that arrived first. */
  firstBreachTrip: Trip | null;
}

function findNextBreachDay(counter: UsageCounter, fromDay: number): number | null {
  for (const range of clipRanges(counter.ranges, { startDay: fromDay })) {
    const breachDay = findFirstBreachDay(counter, range);
    if (breachDay !== null) return breachDay;
  }
  return null;
}

function findBreachTrip(trips: readonly Trip[], limit: StayLimit, breachDay: number): Trip | null {
  const date = toCalendarDate(breachDay);
  const ongoingTrips = trips.filter((trip) => isDateInRange(date, trip));
  return findTripOnDay(listStays(ongoingTrips, limit, breachDay), breachDay);
}

export function computeStayUsage(
  trips: readonly Trip[],
  limit: StayLimit,
  today: CalendarDate,
): StayUsage {
  const currentDay = toDayNumber(today);
  const counter = createUsageCounter(listUsageRanges(trips, limit, currentDay), limit);
  const breachDay = findNextBreachDay(counter, currentDay);
  return {
    usedDayCount: counter.countUsedDays(currentDay),
    isTodayCounted: includesDay(counter.ranges, currentDay),
    maxStayDays: countPermittedDays(counter.ranges, limit, currentDay),
    firstBreachDate: breachDay === null ? null : toCalendarDate(breachDay),
    firstBreachTrip: breachDay === null ? null : findBreachTrip(trips, limit, breachDay),
  };
}
