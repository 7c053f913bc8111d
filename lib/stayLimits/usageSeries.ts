import { maxBy, range } from 'es-toolkit';

import { toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { listBreachRanges } from './breaches';
import { getNextResetDay, getWindowStartDay } from './limitWindow';
import { listUsageRanges } from './stays';
import { createUsageCounter } from './usageCounter';

/** A more distant plan would compress the current window into a few points. */
const MAX_FUTURE_DAYS = 730;
const DAYS_AFTER_LAST_STAY = 14;

export interface UsagePoint {
  day: number;
  usedDayCount: number;
}

export interface UsageSeries extends DayRange {
  /** One for each day from `startDay` to `endDay`. */
  points: UsagePoint[];
  todayPoint: UsagePoint;
  /** The first point with the highest usage. */
  peakPoint: UsagePoint;
  breachRanges: DayRange[];
}

/** Covers the current window, then the rest of the year or one more window, and the planned stays. */
export function buildUsageSeries(
  trips: readonly Trip[],
  limit: StayLimit,
  today: CalendarDate,
): UsageSeries {
  const { window } = limit;
  const currentDay = toDayNumber(today);
  const startDay = getWindowStartDay(window, currentDay);
  const counter = createUsageCounter(listUsageRanges(trips, limit, startDay), limit);
  const visibleRanges = clipRanges(counter.ranges, {
    startDay,
    endDay: currentDay + MAX_FUTURE_DAYS,
  });
  const minEndDay =
    window.type === 'rolling'
      ? currentDay + Math.min(window.dayCount, MAX_FUTURE_DAYS)
      : getNextResetDay(window, currentDay) - 1;
  const lastStayDay = visibleRanges.at(-1)?.endDay ?? currentDay;
  const endDay = Math.max(minEndDay, lastStayDay + DAYS_AFTER_LAST_STAY);

  function createPoint(day: number): UsagePoint {
    return { day, usedDayCount: counter.countUsedDays(day) };
  }

  const points = range(startDay, endDay + 1).map(createPoint);
  const todayPoint = createPoint(currentDay);
  return {
    startDay,
    endDay,
    points,
    todayPoint,
    peakPoint: maxBy(points, ({ usedDayCount }) => usedDayCount) ?? todayPoint,
    breachRanges: clipRanges(counter.ranges, { startDay, endDay }).flatMap((stayRange) =>
      listBreachRanges(counter, stayRange),
    ),
  };
}
