import ICAL from 'ical.js';
import { z } from 'zod';

import {
  MILLISECONDS_PER_DAY,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendarDate';
import type { TimeZone } from '@/lib/dates/timeZone';

interface EventTime {
  /** The clock reading as written, encoded as a UTC timestamp. A TZID is not applied. */
  timestamp: number;
  isUtc: boolean;
}

export interface EventPeriod {
  start: EventTime;
  /** Exclusive. */
  end: EventTime;
}

/** ical.js appends "T::" to a date that lacks VALUE=DATE. */
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):\d*(Z)?|T::)?$/;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
const TIMED_START = /\nDTSTART[^\n]*:(\d{8})T\d{6}/;
const TIMED_END = /\nDTEND[^\n]*:(\d{8})T\d{6}/;
const dateSchema = z.iso.date();

/** Returns `YYYYMMDD` for a timed event within one day, without the cost of parsing the event. */
export function findAppointmentDate(unfoldedText: string): string | undefined {
  const startDate = TIMED_START.exec(unfoldedText)?.[1];
  return startDate === TIMED_END.exec(unfoldedText)?.[1] ? startDate : undefined;
}

function parseTime(value: string): EventTime | null {
  const [, date, time = '00:00', utcSuffix] = JCAL_TIME.exec(value) ?? [];
  const timestamp = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(timestamp) || !dateSchema.safeParse(date).success) return null;
  return { timestamp, isUtc: utcSuffix !== undefined };
}

/**
 * Returns the period for the jCal values of DTSTART, DTEND and DURATION, or null if they are invalid.
 *
 * @throws Error if ical.js cannot parse `duration`.
 */
export function parsePeriod(
  startValue: string,
  endValue: string,
  duration: string,
): EventPeriod | null {
  const start = parseTime(startValue);
  if (!start) return null;
  const durationMs = duration ? ICAL.Duration.fromString(duration).toSeconds() * 1000 : 0;
  const end = endValue
    ? parseTime(endValue)
    : { ...start, timestamp: start.timestamp + durationMs };
  if (!end || end.timestamp > MAX_TIMESTAMP) return null;
  // A flight across the date line can land at an earlier clock reading than it departs.
  return end.timestamp > start.timestamp - MILLISECONDS_PER_DAY ? { start, end } : null;
}

function getDate({ timestamp, isUtc }: EventTime, timeZone: TimeZone): CalendarDate {
  return isUtc
    ? timeZone.getDate(new Date(timestamp))
    : toCalendarDate(Math.floor(timestamp / MILLISECONDS_PER_DAY));
}

/** Returns the dates that `period` touches. UTC times are read in `timeZone`, and others as written. */
export function getPeriodDates({ start, end }: EventPeriod, timeZone: TimeZone): DateRange {
  const startDate = getDate(start, timeZone);
  const endDate = getDate({ ...end, timestamp: end.timestamp - 1 }, timeZone);
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}
