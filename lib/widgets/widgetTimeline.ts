import { compact, partition, uniq } from 'es-toolkit';

import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { getDeviceTimeZone, MIDNIGHT } from '@/lib/dates/timeZone';

import { getPendingDepartureTime } from './countText';
import { EXPIRED_CONTENT, getWidgetContent, type WidgetContent } from './widgetContent';
import { listWidgetDays, type DaySpan, type WidgetDay } from './widgetDays';
import type { WidgetName } from './widgetName';
import type { WidgetSnapshot } from './widgetSnapshot';
import { toWidgetTrip, type WidgetTrip } from './widgetTrip';

/** A widget shows `content` from `localTime` until the next entry. */
export interface TimelineEntry {
  /** `YYYY-MM-DDTHH:mm`. On iOS, each reload resolves it in the device's current time zone. */
  localTime: string;
  content: WidgetContent;
}

function listSnapshotDays(
  snapshots: readonly WidgetSnapshot[],
  span: DaySpan,
): WidgetDay<WidgetTrip>[] {
  const trips = snapshots.map(toWidgetTrip);
  const pinnedTrip = trips.find(({ isPinned }) => isPinned);
  return listWidgetDays(trips, pinnedTrip, span);
}

/** Returns the times after midnight at which one of `trips` departs on `date`, in ascending order. */
function listDepartureTimes(trips: readonly WidgetSnapshot[], date: CalendarDate): string[] {
  const startOfDay = { date, time: MIDNIGHT };
  return uniq(compact(trips.map((trip) => getPendingDepartureTime(trip, startOfDay)))).sort();
}

/** Returns each widget's entries over `span`, followed by one entry of `EXPIRED_CONTENT`. */
export function buildWidgetTimelines(
  snapshots: readonly WidgetSnapshot[],
  span: DaySpan,
): Record<WidgetName, TimelineEntry[]> {
  const days = listSnapshotDays(snapshots, span);
  const expiryDate = addDays(span.firstDate, span.dayCount);

  function buildTimeline(widgetName: WidgetName): TimelineEntry[] {
    const entries: TimelineEntry[] = [];
    for (const { date, tripsByWidget } of days) {
      const trips = tripsByWidget[widgetName];
      // One entry covers consecutive days without a trip.
      if (trips.length === 0 && entries.at(-1)?.content.type === 'empty') continue;
      for (const time of [MIDNIGHT, ...listDepartureTimes(trips, date)]) {
        const content = getWidgetContent(widgetName, trips, { date, time });
        entries.push({ localTime: `${date}T${time}`, content });
      }
    }
    return [...entries, { localTime: `${expiryDate}T${MIDNIGHT}`, content: EXPIRED_CONTENT }];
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
  const timeZone = getDeviceTimeZone();
  const date = timeZone.getDate(now);
  const trips = listSnapshotDays(snapshots, { firstDate: date, dayCount: 1 }).flatMap(
    ({ tripsByWidget }) => tripsByWidget[widgetName],
  );
  const [pastTimes, [nextTime]] = partition(
    listDepartureTimes(trips, date),
    (time) => timeZone.getInstant(date, time) <= now,
  );
  return {
    content: getWidgetContent(widgetName, trips, { date, time: pastTimes.at(-1) ?? MIDNIGHT }),
    nextChange: nextTime
      ? timeZone.getInstant(date, nextTime)
      : timeZone.getStartOfDay(addDays(date, 1)),
  };
}
