import { getYear, toCalendarDate, toDayNumber } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';

type LimitWindow = StayLimit['window'];

const LEAP_YEAR_DAY_COUNT = 366;

function getWindowStartYear(startMonthDay: string, day: number): number {
  const date = toCalendarDate(day);
  const year = getYear(date);
  return date >= `${year}-${startMonthDay}` ? year : year - 1;
}

/** Returns the first day that counts towards the usage on `day`. */
export function getWindowStartDay(window: LimitWindow, day: number): number {
  if (window.type === 'rolling') return day - window.dayCount + 1;
  return toDayNumber(`${getWindowStartYear(window.startMonthDay, day)}-${window.startMonthDay}`);
}

/** Returns the first day after `day` on which the usage restarts: Infinity for a rolling window. */
export function getNextResetDay(window: LimitWindow, day: number): number {
  if (window.type === 'rolling') return Infinity;
  const nextStartYear = getWindowStartYear(window.startMonthDay, day) + 1;
  return toDayNumber(`${nextStartYear}-${window.startMonthDay}`);
}

export function getMaxWindowLength(window: LimitWindow): number {
  return window.type === 'rolling' ? window.dayCount : LEAP_YEAR_DAY_COUNT;
}

export function canExceedLimit({ maxDayCount, window }: StayLimit): boolean {
  return maxDayCount < getMaxWindowLength(window);
}
