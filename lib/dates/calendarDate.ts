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

const EPOCH_YEAR = 1970;
/** By month index, in a common year. */
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);

/** Parses two digits at `index` without allocating a substring, as it runs for every trip. */
function parseDigitPair(date: CalendarDate, index: number): number {
  const tens = date.charCodeAt(index) - ZERO_CHARACTER_CODE;
  const units = date.charCodeAt(index + 1) - ZERO_CHARACTER_CODE;
  return tens * 10 + units;
}

/** Returns the number of leap years from year 1 to `lastYear`, inclusive. */
function countLeapYears(lastYear: number): number {
  return Math.floor(lastYear / 4) - Math.floor(lastYear / 100) + Math.floor(lastYear / 400);
}

/**
 * Returns the number of days from 1970-01-01 to `date`. It avoids `Date`, whose parsing would be
 * the largest cost of computing statistics.
 */
export function toDayNumber(date: CalendarDate): number {
  const year = getYear(date);
  const month = parseDigitPair(date, 5);
  const day = parseDigitPair(date, 8);
  const leapDayCount = countLeapYears(month > 2 ? year : year - 1) - countLeapYears(EPOCH_YEAR);
  const daysBeforeMonth = DAYS_BEFORE_MONTH[month - 1] ?? NaN;
  return (year - EPOCH_YEAR) * 365 + leapDayCount + daysBeforeMonth + day - 1;
}

/** Avoids `toISOString`, which takes about twice as long. */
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
  return parseDigitPair(date, 0) * 100 + parseDigitPair(date, 2);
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
