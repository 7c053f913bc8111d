import type { CalendarDate } from './calendarDate';
import { getDeviceTimeZone } from './timeZone';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/**
 * Formats the real time from `now` to the first local instant of `startDate` as
 * "12d 04h 33m 10s": rounded down to the second, in 24-hour days, and never below zero.
 */
export function formatCountdown(startDate: CalendarDate, now: Date): string {
  const remainingMs = getDeviceTimeZone().getStartOfDay(startDate).getTime() - now.getTime();
  const totalSeconds = Math.max(0, Math.floor(remainingMs / 1000));
  const days = Math.floor(totalSeconds / 86_400);
  const hours = Math.floor(totalSeconds / 3600) % 24;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return `${days}d ${padTwoDigits(hours)}h ${padTwoDigits(minutes)}m ${padTwoDigits(seconds)}s`;
}
