import { toCalendarDate, toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { includesDay, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findFirstBreachDay } from './breaches';
import { findLaterBreach, type LaterBreach } from './laterBreach';
import { listStayRanges, listStays, listUsageRanges } from './stays';
import { createUsageCounter, type UsageCounter } from './usageCounter';

/** Only a leap year exceeds 365 days a year, and leap years can be eight years apart. */
const MAX_DAYS_TO_BREACH = 10 * 366;

export type StayAllowance =
  | { type: 'unlimited' }
  | { type: 'exhausted'; nextEntryDate: CalendarDate }
  | {
      type: 'limited';
      dayCount: number;
      lastPermittedDate: CalendarDate;
      /** The effect of staying until `lastPermittedDate`. */
      laterBreach: LaterBreach | null;
    };

/** Returns the result of `getMaxStayDays` from the ranges of the stays. */
export function countPermittedDays(
  ranges: readonly DayRange[],
  limit: StayLimit,
  entryDay: number,
): number {
  const continuousStay = { startDay: entryDay, endDay: entryDay + MAX_DAYS_TO_BREACH };
  const counter = createUsageCounter([...ranges, continuousStay], limit);
  return (findFirstBreachDay(counter, continuousStay) ?? Infinity) - entryDay;
}

/**
 * Returns the length of the longest continuous stay from `entryDate`, given the days before it.
 * It is 0 if no day is left, and Infinity if `limit` cannot be exceeded.
 */
export function getMaxStayDays(
  trips: readonly Trip[],
  limit: StayLimit,
  entryDate: CalendarDate,
): number {
  const entryDay = toDayNumber(entryDate);
  return countPermittedDays(listUsageRanges(trips, limit, entryDay), limit, entryDay);
}

function isEntryPermitted({ limit, ranges, countUsedDays }: UsageCounter, day: number): boolean {
  const addedDayCount = includesDay(ranges, day) ? 0 : 1;
  return countUsedDays(day) + addedDayCount <= limit.maxDayCount;
}

export function findNextEntryDate(counter: UsageCounter, fromDay: number): CalendarDate {
  let day = fromDay;
  while (!isEntryPermitted(counter, day)) day += 1;
  return toCalendarDate(day);
}

export function computeStayAllowance(
  trips: readonly Trip[],
  limit: StayLimit,
  entryDate: CalendarDate,
): StayAllowance {
  const dayCount = getMaxStayDays(trips, limit, entryDate);
  if (dayCount === Infinity) return { type: 'unlimited' };

  const startDay = toDayNumber(entryDate);
  const stays = listStays(trips, limit, startDay);
  if (dayCount === 0) {
    const counter = createUsageCounter(listStayRanges(stays), limit);
    return { type: 'exhausted', nextEntryDate: findNextEntryDate(counter, startDay) };
  }

  const endDay = startDay + dayCount - 1;
  return {
    type: 'limited',
    dayCount,
    lastPermittedDate: toCalendarDate(endDay),
    laterBreach: findLaterBreach([{ startDay, endDay }], stays, limit, startDay),
  };
}
