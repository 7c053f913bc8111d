import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getYear, type CalendarDate, type DateRange } from './calendarDate';

dayjs.extend(utc);

/** Formats `date` with a dayjs `template`. The result is the same in every time zone. */
export function formatDate(date: CalendarDate, template = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(template);
}

/** Returns the text of each end of a range, or of its only day, without repeating a month or year. */
function formatRangeEnds({ startDate, endDate }: DateRange, today: CalendarDate): string[] {
  if (getYear(startDate) !== getYear(endDate)) return [formatDate(startDate), formatDate(endDate)];

  const endText = formatDate(endDate, getYear(endDate) === getYear(today) ? 'D MMM' : 'D MMM YYYY');
  if (startDate === endDate) return [endText];

  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return [formatDate(startDate, isSameMonth ? 'D' : 'D MMM'), endText];
}

/** Formats `range` as "2 – 11 Apr", adding the year when it differs from the year of `today`. */
export function formatDateRange(range: DateRange, today: CalendarDate): string {
  return formatRangeEnds(range, today).join(' – ');
}

/** Formats `range` for a screen reader, as "2 to 11 Apr". */
export function formatSpokenDateRange(range: DateRange, today: CalendarDate): string {
  return formatRangeEnds(range, today).join(' to ');
}
