import type { CalendarDate } from './calendarDate';

export interface TimeZone {
  /** Returns the local calendar date at `instant`. */
  getDate(instant: Date): CalendarDate;
  /** Returns the first instant of `date`, which is 01:00 where a clock change skips midnight. */
  getStartOfDay(date: CalendarDate): Date;
}

/** Every UTC offset in use is a multiple of 15 minutes between -12 and +14 hours. */
const OFFSET_STEP_MS = 15 * 60_000;
const MAX_OFFSET_STEPS = 14 * 4;

/**
 * Returns the device's time zone at the time of the call.
 *
 * Hermes caches the UTC offset behind `Date`'s local-time methods, and React Native never resets
 * that cache, so they are wrong after a time zone change. A new `Intl.DateTimeFormat` queries the
 * operating system.
 */
export function getDeviceTimeZone(): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });

  function getDate(instant: Date): CalendarDate {
    const [month, day, year] = formatter.format(instant).split('/');
    return `${year}-${month}-${day}`;
  }

  /** Binary search around UTC midnight for the first instant whose local date reaches `date`. */
  function getStartOfDay(date: CalendarDate): Date {
    const utcMidnight = Date.parse(date);
    let lowStep = -MAX_OFFSET_STEPS;
    let highStep = MAX_OFFSET_STEPS;
    while (lowStep < highStep) {
      const middleStep = Math.floor((lowStep + highStep) / 2);
      if (getDate(new Date(utcMidnight + middleStep * OFFSET_STEP_MS)) < date) {
        lowStep = middleStep + 1;
      } else {
        highStep = middleStep;
      }
    }
    return new Date(utcMidnight + lowStep * OFFSET_STEP_MS);
  }

  return { getDate, getStartOfDay };
}
