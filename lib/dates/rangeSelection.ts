import { addDays, getDayDifference, type CalendarDate, type DateRange } from './calendarDate';

export type RangeEndpoint = keyof DateRange;

/** A range that is being chosen. An endpoint is null until it is set. */
export type RangeSelection = Record<RangeEndpoint, CalendarDate | null>;

/** Sets `startDate`. When it passes `endDate`, the whole range moves and keeps its length. */
export function selectStartDate(selection: RangeSelection, date: CalendarDate): RangeSelection {
  const { startDate, endDate } = selection;
  if (endDate === null || date <= endDate) return { startDate: date, endDate };
  const nightCount = Math.max(0, getDayDifference(startDate ?? endDate, endDate));
  return { startDate: date, endDate: addDays(date, nightCount) };
}

/** Returns a one-day range if only one endpoint is set, and null if neither is. */
export function toDateRange(selection: Partial<RangeSelection>): DateRange | null {
  const startDate = selection.startDate ?? selection.endDate ?? null;
  return startDate === null ? null : { startDate, endDate: selection.endDate ?? startDate };
}
