import { memoize, range, takeWhile } from 'es-toolkit';

import {
  addDays,
  MILLISECONDS_PER_DAY,
  toCalendarDate,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import { formatDateRange } from '@/lib/dates/formatDate';
import { getDeviceTimeZone, type TimeZone } from '@/lib/dates/timeZone';
import type { ColorScheme } from '@/lib/theme/colors';
import { getWidgetGradient } from '@/lib/theme/tripColors';
import { getTripStatus } from '@/lib/trips/tripStatus';

import { getWidgetUrl } from './widgetContent';
import { findCurrentSnapshot, type WidgetSnapshot } from './widgetSnapshot';

const MAX_ENTRY_COUNT = 200;
const MAX_ENTRY_SNAPSHOT_COUNT = 50;
const MILLISECONDS_PER_HOUR = 3_600_000;
const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;
/** A time zone change moves midnight and is likeliest on a trip, so trip days get more entries. */
const FREQUENT_DAY_COUNT = 7;
const FREQUENT_DAY_HOURS = range(0, 24, 3);

/** A snapshot with the values that the iOS layout cannot derive without the app's modules. */
export interface TimelineSnapshot extends WidgetSnapshot {
  url: string;
  gradients: Record<ColorScheme, string[]>;
  /** The date range as it reads during the year of `endDate`, and during any other year. */
  sameYearDateText: string;
  otherYearDateText: string;
}

export interface TimelineProps {
  /** Undefined in the placeholder that WidgetKit renders without a timeline. */
  snapshots?: TimelineSnapshot[];
}

interface TimelineEntry {
  date: Date;
  props: TimelineProps;
}

function toTimelineSnapshot(snapshot: WidgetSnapshot): TimelineSnapshot {
  const { color, endDate } = snapshot;
  return {
    ...snapshot,
    url: getWidgetUrl(snapshot),
    gradients: { light: getWidgetGradient(color, 'light'), dark: getWidgetGradient(color, 'dark') },
    sameYearDateText: formatDateRange(snapshot, endDate),
    otherYearDateText: formatDateRange(snapshot, addDays(endDate, 366)),
  };
}

/** Returns the first instant of `date`. Only a day after a clock change needs the slower search. */
function getNextMidnight(timeZone: TimeZone, previousMidnight: number, date: CalendarDate): number {
  const midnight = previousMidnight + MILLISECONDS_PER_DAY;
  const isExact = timeZone.getDate(new Date(midnight - 1)) !== timeZone.getDate(new Date(midnight));
  return isExact ? midnight : timeZone.getStartOfDay(date).getTime();
}

/** Returns `now` and the later entry timestamps, up to the first midnight without a trip. */
function listEntryTimestamps(snapshots: readonly WidgetSnapshot[], now: Date): number[] {
  const timeZone = getDeviceTimeZone();
  const timestamps = [now.getTime()];
  let date = timeZone.getDate(now);
  let midnight = timeZone.getStartOfDay(date).getTime();
  let frequentDayCount = 0;

  while (timestamps.length < MAX_ENTRY_COUNT) {
    const snapshot = findCurrentSnapshot(snapshots, date);
    const isTripDay = snapshot !== undefined && getTripStatus(snapshot, date) === 'ongoing';
    const isFrequentDay = isTripDay && frequentDayCount < FREQUENT_DAY_COUNT;
    if (isFrequentDay) frequentDayCount += 1;

    for (const hour of isFrequentDay ? FREQUENT_DAY_HOURS : [0]) {
      const timestamp = midnight + hour * MILLISECONDS_PER_HOUR;
      if (timestamp > now.getTime()) timestamps.push(timestamp);
    }
    if (!snapshot) break;
    date = addDays(date, 1);
    midnight = getNextMidnight(timeZone, midnight, date);
  }
  return timestamps.slice(0, MAX_ENTRY_COUNT);
}

function getDateAtOffset(timestamp: number, utcOffsetHours: number): CalendarDate {
  const localTimestamp = timestamp + utcOffsetHours * MILLISECONDS_PER_HOUR;
  return toCalendarDate(Math.floor(localTimestamp / MILLISECONDS_PER_DAY));
}

/**
 * Returns the snapshots that are current in some time zone from `startTimestamp` until
 * `endTimestamp`, which is undefined for the last entry.
 */
function selectEntrySnapshots(
  snapshots: readonly WidgetSnapshot[],
  startTimestamp: number,
  endTimestamp: number | undefined,
): WidgetSnapshot[] {
  const earliestDate = getDateAtOffset(startTimestamp, MIN_UTC_OFFSET_HOURS);
  const firstSnapshot = findCurrentSnapshot(snapshots, earliestDate);
  if (!firstSnapshot) return [];

  const firstIndex = snapshots.indexOf(firstSnapshot);
  const remainingSnapshots = snapshots.slice(firstIndex, firstIndex + MAX_ENTRY_SNAPSHOT_COUNT);
  if (endTimestamp === undefined) return remainingSnapshots;

  const latestDate = getDateAtOffset(endTimestamp - 1, MAX_UTC_OFFSET_HOURS);
  return takeWhile(remainingSnapshots, ({ showFrom }) => showFrom <= latestDate);
}

/** Builds the WidgetKit timeline from `now` on. Each entry stores its own copy of its props. */
export function buildWidgetTimeline(
  snapshots: readonly WidgetSnapshot[],
  now: Date,
): TimelineEntry[] {
  const timestamps = listEntryTimestamps(snapshots, now);
  const getTimelineSnapshot = memoize(toTimelineSnapshot);
  return timestamps.map((timestamp, index) => {
    const entrySnapshots = selectEntrySnapshots(snapshots, timestamp, timestamps[index + 1]);
    return {
      date: new Date(timestamp),
      props: { snapshots: entrySnapshots.map(getTimelineSnapshot) },
    };
  });
}
