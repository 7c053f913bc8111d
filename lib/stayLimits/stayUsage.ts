import { maxBy } from 'es-toolkit';

import { toCalendarDate, toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, includesDay } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findFirstBreachDay } from './breaches';
import { countPermittedDays } from './stayAllowance';
import { listStayRanges, listStays, type Stay } from './stays';
import { createUsageCounter, type UsageCounter } from './usageCounter';

export interface StayUsage {
  /** The counted days in the window, up to and including `today`. */
  usedDayCount: number;
  isTodayCounted: boolean;
  /** The result of `getMaxStayDays` for `today`. */
  maxStayDays: number;
  /** The first counted day from `today` on whose usage exceeds the limit. */
  firstBreachDate: CalendarDate | null;
  /** Of the trips that count on `firstBreachDate`, the one that ends last. */
  firstBreachTrip: Trip | null;
}

function findNextBreachDay(counter: UsageCounter, fromDay: number): number | null {
  for (const range of clipRanges(counter.ranges, { startDay: fromDay })) {
    const breachDay = findFirstBreachDay(counter, range);
    if (breachDay !== null) return breachDay;
  }
  return null;
}

function findTripOnDay(stays: readonly Stay[], day: number): Trip | null {
  const trips = stays.filter(({ ranges }) => includesDay(ranges, day)).map(({ trip }) => trip);
  return maxBy(trips, ({ endDate }) => toDayNumber(endDate)) ?? null;
}

export function computeStayUsage(
  trips: readonly Trip[],
  limit: StayLimit,
  today: CalendarDate,
): StayUsage {
  const currentDay = toDayNumber(today);
  const stays = listStays(trips, limit, currentDay);
  const counter = createUsageCounter(listStayRanges(stays), limit);
  const breachDay = findNextBreachDay(counter, currentDay);
  return {
    usedDayCount: counter.countUsedDays(currentDay),
    isTodayCounted: includesDay(counter.ranges, currentDay),
    maxStayDays: countPermittedDays(counter.ranges, limit, currentDay),
    firstBreachDate: breachDay === null ? null : toCalendarDate(breachDay),
    firstBreachTrip: breachDay === null ? null : findTripOnDay(stays, breachDay),
  };
}
