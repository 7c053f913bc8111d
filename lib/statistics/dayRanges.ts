import { MILLISECONDS_PER_DAY, toDayNumber, type DateRange } from '@/lib/dates/calendarDate';

/** An inclusive range of day numbers, as returned by `toDayNumber`. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

/**
 * Any number of ranges, which may overlap, with no object per range. Their union does not depend on
 * which start belongs to which end, so the two arrays can be sorted separately.
 */
export interface RangeBounds {
  startDays: number[];
  endDays: number[];
}

export interface MonthSegment {
  year: number;
  /** From 0 for January to 11. */
  monthIndex: number;
  dayCount: number;
}

export function toDayRange({ startDate, endDate }: DateRange): DayRange {
  return { startDay: toDayNumber(startDate), endDay: toDayNumber(endDate) };
}

/** Returns the part of each range from `startDay` to `endDay`, and omits a range with no such day. */
export function clipRanges(
  ranges: readonly DayRange[],
  { startDay = -Infinity, endDay = Infinity }: Partial<DayRange>,
): DayRange[] {
  return ranges
    .map((range) => ({
      startDay: Math.max(range.startDay, startDay),
      endDay: Math.min(range.endDay, endDay),
    }))
    .filter((range) => range.startDay <= range.endDay);
}

export function includesDay(ranges: readonly DayRange[], day: number): boolean {
  return ranges.some(({ startDay, endDay }) => startDay <= day && day <= endDay);
}

export function getRangeLength({ startDay, endDay }: DayRange): number {
  return endDay - startDay + 1;
}

export function toRangeBounds(ranges: readonly DayRange[]): RangeBounds {
  return {
    startDays: ranges.map(({ startDay }) => startDay),
    endDays: ranges.map(({ endDay }) => endDay),
  };
}

/** A typed array sorts natively, with no comparator call. */
function sortDays(days: readonly number[]): Int32Array {
  return new Int32Array(days).sort();
}

/** Returns the union as disjoint ranges in ascending order. */
export function mergeRanges({ startDays, endDays }: RangeBounds): DayRange[] {
  const sortedEndDays = sortDays(endDays);
  const mergedRanges: DayRange[] = [];
  let currentRange: DayRange | undefined;
  sortDays(startDays).forEach((startDay, index) => {
    const endDay = sortedEndDays[index] ?? startDay;
    if (currentRange && startDay <= currentRange.endDay + 1) {
      currentRange.endDay = endDay;
    } else {
      currentRange = { startDay, endDay };
      mergedRanges.push(currentRange);
    }
  });
  return mergedRanges;
}

/** Returns the number of days in the union, without building its ranges. */
export function countDistinctDays({ startDays, endDays }: RangeBounds): number {
  const sortedStartDays = sortDays(startDays);
  const sortedEndDays = sortDays(endDays);
  let dayCount = 0;
  let previousEndDay = -Infinity;
  for (let index = 0; index < startDays.length; index += 1) {
    const startDay = sortedStartDays[index] ?? NaN;
    const endDay = sortedEndDays[index] ?? NaN;
    dayCount += startDay > previousEndDay ? endDay - startDay + 1 : endDay - previousEndDay;
    previousEndDay = endDay;
  }
  return dayCount;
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
