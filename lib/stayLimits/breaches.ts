import { sumBy } from 'es-toolkit';

import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { getRangeLength, includesDay, type DayRange } from '@/lib/statistics/dayRanges';

import { canExceedLimit, getNextResetDay } from './limitWindow';
import type { UsageCounter } from './usageCounter';

/** The counted days of a stay on which the usage exceeds `maxDayCount`. */
export interface Breach {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  dayCount: number;
  /** The day before `firstDate`, or null if the breach starts on arrival. */
  lastPermittedDate: CalendarDate | null;
}

/** `counter` must count every day of `range`. */
export function findFirstBreachDay(counter: UsageCounter, range: DayRange): number | null {
  if (!canExceedLimit(counter.limit)) return null;
  let day = range.startDay;
  while (day <= range.endDay) {
    const remainingDayCount = counter.limit.maxDayCount - counter.countUsedDays(day);
    if (remainingDayCount < 0) return day;
    // The usage rises by at most 1 a day, so no skipped day can exceed the limit.
    day += remainingDayCount + 1;
  }
  return null;
}

/** `counter` must count every day of `range`. */
export function listBreachRanges(counter: UsageCounter, range: DayRange): DayRange[] {
  const startDay = findFirstBreachDay(counter, range);
  if (startDay === null) return [];
  // The usage cannot fall during a continuous stay, unless the window resets.
  const endDay = Math.min(range.endDay, getNextResetDay(counter.limit.window, startDay) - 1);
  return [{ startDay, endDay }, ...listBreachRanges(counter, { ...range, startDay: endDay + 1 })];
}

/** Returns the breach within `stayRanges`, without any part that ends before `fromDay`. */
export function findBreach(
  counter: UsageCounter,
  stayRanges: readonly DayRange[],
  fromDay = -Infinity,
): Breach | null {
  const breachRanges = stayRanges
    .flatMap((range) => listBreachRanges(counter, range))
    .filter(({ endDay }) => endDay >= fromDay);
  const firstDay = breachRanges[0]?.startDay;
  const lastDay = breachRanges.at(-1)?.endDay;
  if (firstDay === undefined || lastDay === undefined) return null;
  return {
    firstDate: toCalendarDate(firstDay),
    lastDate: toCalendarDate(lastDay),
    dayCount: sumBy(breachRanges, getRangeLength),
    lastPermittedDate: includesDay(stayRanges, firstDay - 1) ? toCalendarDate(firstDay - 1) : null,
  };
}
