import { range, sortBy } from 'es-toolkit';

import { findLastByBinarySearch } from '@/lib/collections';
import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findBreach, type Breach } from './breaches';
import { getMaxWindowLength } from './limitWindow';
import { listStayRanges, type Stay } from './stays';
import { createUsageCounter } from './usageCounter';

interface CausedBreach extends Breach {
  trip: Trip;
  /** True if `trip` has a shorter breach without the added stay. */
  isPreexisting: boolean;
}

/** The breach of another trip that an added stay causes or extends. */
export interface LaterBreach extends CausedBreach {
  /** The latest end of the added stay that affects no other trip, or null if there is none. */
  safeEndDate: CalendarDate | null;
}

/**
 * Of several affected trips, reports the one that determines `safeEndDate`, or else the earliest.
 * Ignores breaches and end dates before `fromDay`, which the user can no longer change.
 */
export function findLaterBreach(
  addedRanges: readonly DayRange[],
  otherStays: readonly Stay[],
  limit: StayLimit,
  fromDay: number,
): LaterBreach | null {
  const lastAffectedDay =
    (addedRanges.at(-1)?.endDay ?? -Infinity) + getMaxWindowLength(limit.window);
  const affectedStays = otherStays.filter(
    ({ ranges }) => clipRanges(ranges, { startDay: fromDay, endDay: lastAffectedDay }).length > 0,
  );
  const baseCounter = createUsageCounter(listStayRanges(otherStays), limit);
  const baselines = affectedStays.map((stay) => ({
    ...stay,
    baseDayCount: findBreach(baseCounter, stay.ranges, fromDay)?.dayCount ?? 0,
  }));

  /** Returns the breaches that the added stay causes if it ends on `endDay`, earliest first. */
  function listCausedBreaches(endDay: number): CausedBreach[] {
    const shortenedRanges = clipRanges(addedRanges, { endDay });
    const counter = createUsageCounter([...baseCounter.ranges, ...shortenedRanges], limit);
    const causedBreaches = baselines.flatMap(({ trip, ranges, baseDayCount }) => {
      const breach = findBreach(counter, ranges, fromDay);
      if (!breach || breach.dayCount <= baseDayCount) return [];
      return { ...breach, trip, isPreexisting: baseDayCount > 0 };
    });
    return sortBy(causedBreaches, ['firstDate']);
  }

  const breaches = listCausedBreaches(Infinity);
  const [firstBreach] = breaches;
  if (!firstBreach) return null;
  const possibleEndDays = clipRanges(addedRanges, { startDay: fromDay }).flatMap(
    ({ startDay, endDay }) => range(startDay, endDay + 1),
  );
  const safeEndDay = findLastByBinarySearch(
    possibleEndDays,
    (endDay) => listCausedBreaches(endDay).length === 0,
  );
  if (safeEndDay === undefined) return { ...firstBreach, safeEndDate: null };

  const firstUnsafeDay = possibleEndDays.find((day) => day > safeEndDay) ?? Infinity;
  const limitingTrip = listCausedBreaches(firstUnsafeDay)[0]?.trip;
  const breach = breaches.find(({ trip }) => trip === limitingTrip) ?? firstBreach;
  return { ...breach, safeEndDate: toCalendarDate(safeEndDay) };
}
