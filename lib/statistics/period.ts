import {
  areRangesOverlapping,
  MAX_YEAR,
  MIN_YEAR,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

export interface StatisticsPeriod {
  today: CalendarDate;
  /** `null` selects all years. */
  year: number | null;
}

/** Returns the dates of `year`, or every supported date for null. */
export function getYearRange(year: number | null): DateRange {
  return { startDate: `${year ?? MIN_YEAR}-01-01`, endDate: `${year ?? MAX_YEAR}-12-31` };
}

/** Returns the dates of `year` up to and including `today`, or null for a future year. */
export function getCountedRange({ today, year }: StatisticsPeriod): DateRange | null {
  const { startDate, endDate } = getYearRange(year);
  return today < startDate ? null : { startDate, endDate: today < endDate ? today : endDate };
}

/** Returns the trips that have days up to `today` both inside and outside `year`. */
export function listCrossYearTrips(trips: readonly Trip[], period: StatisticsPeriod): Trip[] {
  const range = getCountedRange(period);
  if (period.year === null || !range) return [];
  const isPastYear = range.endDate < period.today;
  return trips
    .filter((trip) => areRangesOverlapping(trip, range))
    .filter(
      ({ startDate, endDate }) =>
        startDate < range.startDate || (isPastYear && endDate > range.endDate),
    );
}
