/** A date as `YYYY-MM-DD`, with no time zone. String order equals chronological order. */
export type CalendarDate = string;

/** A range that includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;

/** Returns the number of days from 1970-01-01 to `date`. A date without a time parses as UTC. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Avoids `toISOString`, which takes over twice as long, also without a JIT compiler. */
export function toCalendarDate(dayNumber: number): CalendarDate {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toDayNumber(date) + dayCount);
}

/** Returns `toDate` minus `fromDate` in days. */
export function getDayDifference(fromDate: CalendarDate, toDate: CalendarDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns every year that one of `ranges` touches, latest first. */
export function listYears(ranges: readonly DateRange[]): number[] {
  const years = new Set<number>();
  for (const { startDate, endDate } of ranges) {
    const endYear = getYear(endDate);
    for (let year = getYear(startDate); year <= endYear; year += 1) years.add(year);
  }
  return [...years].sort((first, second) => second - first);
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}
