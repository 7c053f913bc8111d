import { findLastByBinarySearch } from '@/lib/collections';
import type { StayLimit } from '@/lib/settings/stayLimit';
import {
  getRangeLength,
  mergeRanges,
  toRangeBounds,
  type DayRange,
} from '@/lib/statistics/dayRanges';

import { getWindowStartDay } from './limitWindow';

export interface UsageCounter {
  limit: StayLimit;
  /** The counted days, as disjoint ranges in ascending order. */
  ranges: DayRange[];
  /** Returns the number of counted days from the start of the window to `day`, inclusive. */
  countUsedDays(day: number): number;
}

/** `countedRanges` may overlap. Prefix sums make each count independent of the window's length. */
export function createUsageCounter(
  countedRanges: readonly DayRange[],
  limit: StayLimit,
): UsageCounter {
  const ranges = mergeRanges(toRangeBounds(countedRanges));
  let totalDayCount = 0;
  const prefixSums = ranges.map((range) => {
    totalDayCount += getRangeLength(range);
    return { range, totalDayCount };
  });

  function countDaysThrough(day: number): number {
    const prefixSum = findLastByBinarySearch(prefixSums, ({ range }) => range.startDay <= day);
    return prefixSum ? prefixSum.totalDayCount - Math.max(0, prefixSum.range.endDay - day) : 0;
  }

  function countUsedDays(day: number): number {
    return countDaysThrough(day) - countDaysThrough(getWindowStartDay(limit.window, day) - 1);
  }

  return { limit, ranges, countUsedDays };
}
