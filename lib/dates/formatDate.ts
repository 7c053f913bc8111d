import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getYear, type CalendarDate, type DateRange } from './calendarDate';

dayjs.extend(utc);

/** Formats `date` with a dayjs `template`. The result is the same in every time zone. */
export function formatDate(date: CalendarDate, template = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(template);
}

/** Formats a range as "2 – 11 Apr", adding the year when it differs from the year of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: CalendarDate): string {
  if (getYear(startDate) !== getYear(endDate)) {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }
  const endText = formatDate(endDate, getYear(endDate) === getYear(today) ? 'D MMM' : 'D MMM YYYY');
  if (startDate === endDate) return endText;

  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatDate(startDate, isSameMonth ? 'D' : 'D MMM')} – ${endText}`;
}
