import { addDays, getDayDifference, type CalendarDate } from './calendarDate';
import { formatTwoDigits } from './clockTime';
import { getDeviceTimeZone, MIDNIGHT, type TimeZone } from './timeZone';

/** One number of a countdown with its unit, such as "04" and "h". */
export interface CountdownPart {
  valueText: string;
  unit: string;
}

/** The interval (`startMs`, `endMs`] between two consecutive occurrences of the departure time. */
interface CountdownDay {
  startMs: number;
  endMs: number;
  /** The number of calendar days from `endMs` to the departure; negative after the departure. */
  dayCount: number;
}

function createParts(dayCount: number, remainderMs: number): CountdownPart[] {
  const totalSeconds = Math.floor(remainderMs / 1000);
  return [
    { valueText: String(dayCount), unit: 'd' },
    { valueText: formatTwoDigits(Math.floor(totalSeconds / 3600)), unit: 'h' },
    { valueText: formatTwoDigits(Math.floor(totalSeconds / 60) % 60), unit: 'm' },
    { valueText: formatTwoDigits(totalSeconds % 60), unit: 's' },
  ];
}

/**
 * Returns a function that gives the time from `now` to the departure: whole calendar days counted
 * back from it, then the real time beyond them, rounded down to the second and never below zero.
 * A null `departureTime` means midnight. `timeZone` is queried only when the day count changes.
 */
export function createCountdown(
  timeZone: TimeZone,
  startDate: CalendarDate,
  departureTime: string | null,
): (now: Date) => CountdownPart[] {
  let currentDay: CountdownDay | undefined;

  function getOccurrenceMs(date: CalendarDate): number {
    return timeZone.getInstant(date, departureTime ?? MIDNIGHT).getTime();
  }

  function findDay(now: Date): CountdownDay {
    const today = timeZone.getDate(now);
    const endDate = now.getTime() <= getOccurrenceMs(today) ? today : addDays(today, 1);
    return {
      startMs: getOccurrenceMs(addDays(endDate, -1)),
      endMs: getOccurrenceMs(endDate),
      dayCount: getDayDifference(endDate, startDate),
    };
  }

  return function getParts(now) {
    const nowMs = now.getTime();
    if (!currentDay || nowMs <= currentDay.startMs || nowMs > currentDay.endMs) {
      currentDay = findDay(now);
    }
    const { dayCount, endMs } = currentDay;
    return dayCount < 0 ? createParts(0, 0) : createParts(dayCount, endMs - nowMs);
  };
}

/** Formats the result of `createCountdown` in the device's time zone as "12d 04h 33m 10s". */
export function formatCountdown(
  startDate: CalendarDate,
  now: Date,
  departureTime: string | null = null,
): string {
  const getParts = createCountdown(getDeviceTimeZone(), startDate, departureTime);
  return getParts(now)
    .map(({ valueText, unit }) => valueText + unit)
    .join(' ');
}
