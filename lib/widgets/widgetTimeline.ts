import { compact, memoize, uniq } from 'es-toolkit';

import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { getDeviceTimeZone, MIDNIGHT } from '@/lib/dates/timeZone';

import { getPendingDepartureTime } from './countText';
import { EXPIRED_CONTENT, getWidgetContent, type WidgetContent } from './widgetContent';
import { listWidgetDays, type DaySpan } from './widgetDays';
import type { WidgetName } from './widgetName';
import type { WidgetSnapshot } from './widgetSnapshot';
import { toWidgetTrip } from './widgetTrip';

export interface TimelineProps {
  /** `YYYY-MM-DDTHH:mm`. On iOS, each reload resolves it in the device's current time zone. */
  localTime: string;
  content: WidgetContent;
}

/** A widget shows `props` from `date` until the next entry. */
interface TimelineEntry {
  date: Date;
  props: TimelineProps;
}

/** Returns the times on `date` at which the content of `trips` changes, in ascending order. */
function listChangeTimes(trips: readonly WidgetSnapshot[], date: CalendarDate): string[] {
  const startOfDay = { date, time: MIDNIGHT };
  const departureTimes = compact(trips.map((trip) => getPendingDepartureTime(trip, startOfDay)));
  return [MIDNIGHT, ...uniq(departureTimes).sort()];
}

/** Returns each widget's entries over `span`, followed by one entry of `EXPIRED_CONTENT`. */
export function buildWidgetTimelines(
  snapshots: readonly WidgetSnapshot[],
  span: DaySpan,
): Record<WidgetName, TimelineEntry[]> {
  const timeZone = getDeviceTimeZone();
  const getStartOfDay = memoize(timeZone.getStartOfDay);
  const trips = snapshots.map(toWidgetTrip);
  const pinnedTrip = trips.find(({ isPinned }) => isPinned);
  const days = listWidgetDays(trips, pinnedTrip, span);

  function createEntry(date: CalendarDate, time: string, content: WidgetContent): TimelineEntry {
    return {
      date: time === MIDNIGHT ? getStartOfDay(date) : timeZone.getInstant(date, time),
      props: { localTime: `${date}T${time}`, content },
    };
  }

  function buildTimeline(widgetName: WidgetName): TimelineEntry[] {
    const entries: TimelineEntry[] = [];
    for (const { date, tripsByWidget } of days) {
      const shownTrips = tripsByWidget[widgetName];
      // One entry covers consecutive days without a trip.
      if (shownTrips.length === 0 && entries.at(-1)?.props.content.type === 'empty') continue;
      for (const time of listChangeTimes(shownTrips, date)) {
        const content = getWidgetContent(widgetName, shownTrips, { date, time });
        entries.push(createEntry(date, time, content));
      }
    }
    const expiryDate = addDays(span.firstDate, span.dayCount);
    return [...entries, createEntry(expiryDate, MIDNIGHT, EXPIRED_CONTENT)];
  }

  return {
    TripCountdown: buildTimeline('TripCountdown'),
    ComingUp: buildTimeline('ComingUp'),
    LastTrip: buildTimeline('LastTrip'),
  };
}

interface WidgetState {
  content: WidgetContent;
  /** The next local midnight, or an earlier departure time. */
  nextChange: Date;
}

/** Returns what widget `widgetName` shows at `now`, and until when. */
export function getWidgetState(
  widgetName: WidgetName,
  snapshots: readonly WidgetSnapshot[],
  now: Date,
): WidgetState {
  const today = getDeviceTimeZone().getDate(now);
  const entries = buildWidgetTimelines(snapshots, { firstDate: today, dayCount: 1 })[widgetName];
  const currentEntry = entries.findLast(({ date }) => date <= now);
  const nextEntry = entries.find(({ date }) => date > now);
  if (!currentEntry || !nextEntry) {
    throw new RangeError(`now (${now.toISOString()}) is outside the local day ${today}`);
  }
  return { content: currentEntry.props.content, nextChange: nextEntry.date };
}
