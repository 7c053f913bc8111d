import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { formatCount } from '@/lib/text/formatCount';

import { getDayDifference, getYear, type CalendarDate, type DateRange } from './calendarDate';

dayjs.extend(utc);

/** Formats `date` with a dayjs `template`. The result is the same in every time zone. */
export function formatDate(date: CalendarDate, template = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(template);
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Avoids dayjs, because each list row and each day of a widget timeline formats a range. */
function getDateParts(date: CalendarDate): { day: number; month?: string; year: number } {
  return {
    day: Number(date.slice(8)),
    month: MONTH_NAMES[Number(date.slice(5, 7)) - 1],
    year: getYear(date),
  };
}

/** Returns the text of each end of a range, or of its only day, without repeating a month or year. */
function formatRangeEnds(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
  space = ' ',
): string[] {
  const start = getDateParts(startDate);
  const end = getDateParts(endDate);
  const startText = `${start.day}${space}${start.month}`;
  const endText = `${end.day}${space}${end.month}`;
  if (start.year !== end.year) return [`${startText} ${start.year}`, `${endText} ${end.year}`];

  const lastText = end.year === getYear(today) ? endText : `${endText} ${end.year}`;
  if (startDate === endDate) return [lastText];
  return [start.month === end.month ? String(start.day) : startText, lastText];
}

/** Formats `range` as "2 – 11 Apr", adding the year when it differs from the year of `today`. */
export function formatDateRange(range: DateRange, today: CalendarDate): string {
  return formatRangeEnds(range, today).join(' – ');
}

/** Like `formatDateRange`, for text that wraps: no line break separates a day from its month. */
export function formatWrappingDateRange(range: DateRange, today: CalendarDate): string {
  return formatRangeEnds(range, today, '\u00A0').join('\u00A0– ');
}

/** Formats `range` for a screen reader, as "2 to 11 Apr". */
export function formatSpokenDateRange(range: DateRange, today: CalendarDate): string {
  return formatRangeEnds(range, today).join(' to ');
}

/** Returns "today", "tomorrow" or "in 40 days". `date` must not precede `today`. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = getDayDifference(today, date);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}
