import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { chunk, range } from 'es-toolkit';

import { addDays, type CalendarDate } from './calendarDate';

dayjs.extend(utc);

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

const DAYS_PER_WEEK = 7;
const WEEKS_PER_GRID = 6;

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return dayjs.utc(month).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns six whole weeks that cover `month`, including dates of the adjacent months. */
export function buildMonthGrid(month: CalendarMonth, weekStart: WeekStart): CalendarDate[][] {
  const firstWeekday = weekStart === 'mon' ? 1 : 0;
  const leadingDayCount = (dayjs.utc(month).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dates = range(DAYS_PER_WEEK * WEEKS_PER_GRID).map((index) =>
    addDays(`${month}-01`, index - leadingDayCount),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
