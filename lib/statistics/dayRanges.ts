import { sumBy } from 'es-toolkit';

import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendarDate';

/** An inclusive range of day numbers, as returned by `toDayNumber`. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

export interface MonthSegment {
  year: number;
  /** From 0 for January to 11. */
  monthIndex: number;
  dayCount: number;
}

export function getRangeLength({ startDay, endDay }: DayRange): number {
  return endDay - startDay + 1;
}

/**
 * Returns the union of `ranges` as disjoint ranges in ascending order.
 *
 * The union does not depend on which start belongs to which end, so both are sorted separately.
 * Typed arrays sort natively, with no comparator call.
 */
export function mergeRanges(ranges: readonly DayRange[]): DayRange[] {
  const startDays = new Int32Array(ranges.map((range) => range.startDay)).sort();
  const endDays = new Int32Array(ranges.map((range) => range.endDay)).sort();
  const mergedRanges: DayRange[] = [];
  let currentRange: DayRange | undefined;
  startDays.forEach((startDay, index) => {
    const endDay = endDays[index] ?? startDay;
    if (currentRange && startDay <= currentRange.endDay + 1) {
      currentRange.endDay = endDay;
    } else {
      currentRange = { startDay, endDay };
      mergedRanges.push(currentRange);
    }
  });
  return mergedRanges;
}

export function countDistinctDays(ranges: readonly DayRange[]): number {
  return sumBy(mergeRanges(ranges), getRangeLength);
}

/** Returns one segment for each calendar month that the range touches, in ascending order. */
export function splitRangeByMonth({ startDay, endDay }: DayRange): MonthSegment[] {
  const segments: MonthSegment[] = [];
  let segmentStartDay = startDay;
  while (segmentStartDay <= endDay) {
    const date = new Date(segmentStartDay * MILLISECONDS_PER_DAY);
    const year = date.getUTCFullYear();
    const monthIndex = date.getUTCMonth();
    const nextMonthStartDay = Date.UTC(year, monthIndex + 1) / MILLISECONDS_PER_DAY;
    const dayCount = Math.min(endDay + 1, nextMonthStartDay) - segmentStartDay;
    segments.push({ year, monthIndex, dayCount });
    segmentStartDay = nextMonthStartDay;
  }
  return segments;
}
