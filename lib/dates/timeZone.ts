import { MILLISECONDS_PER_DAY, toCalendarDate, type CalendarDate } from './calendarDate';

export interface TimeZone {
  /** The IANA identifier, such as "Europe/London". */
  name: string;
  /** Returns the local calendar date at `instant`. */
  getDate(instant: Date): CalendarDate;
  /**
   * Returns the first instant at which the local clock reads `time` (`HH:mm`) on `date`, or later.
   * That is the end of the gap for a skipped time, and the first occurrence of a repeated time.
   */
  getInstant(date: CalendarDate, time: string): Date;
  /** Returns the first instant of `date`, which is 01:00 where a clock change skips midnight. */
  getStartOfDay(date: CalendarDate): Date;
}

export const MIDNIGHT = '00:00';

const MILLISECONDS_PER_MINUTE = 60_000;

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
    hour: '2-digit',
    minute: '2-digit',
    // Hermes on Android treats 'h23' as 'h24', and formats 00:30 as 24:30.
    hourCycle: 'h12',
  });

  /** Returns the local clock reading at `timestamp`, to the minute, encoded as a UTC timestamp. */
  function getLocalMs(timestamp: number): number {
    const text = formatter.format(timestamp);
    const [month, day, year, hour, minute] = text.split(/\D+/);
    const hourOfDay = (Number(hour) % 12) + (text.endsWith('PM') ? 12 : 0);
    return Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
  }

  function getOffsetMs(timestamp: number): number {
    return getLocalMs(timestamp) - timestamp;
  }

  function getDate(instant: Date): CalendarDate {
    return toCalendarDate(Math.floor(getLocalMs(instant.getTime()) / MILLISECONDS_PER_DAY));
  }

  function getInstant(date: CalendarDate, time: string): Date {
    const localMs = Date.parse(`${date}T${time}:00Z`);
    // The two offsets differ only around a clock change. The larger gives the earliest candidate.
    const maxOffsetMs = Math.max(
      getOffsetMs(localMs - MILLISECONDS_PER_DAY),
      getOffsetMs(localMs + MILLISECONDS_PER_DAY),
    );
    let timestamp = localMs - maxOffsetMs;
    while (getLocalMs(timestamp) < localMs) timestamp += MILLISECONDS_PER_MINUTE;
    return new Date(timestamp);
  }

  return {
    name: formatter.resolvedOptions().timeZone,
    getDate,
    getInstant,
    getStartOfDay: (date) => getInstant(date, MIDNIGHT),
  };
}
