import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { findPinnedTrip } from '@/lib/trips/featuredTrip';
import { getStopEmoji } from '@/lib/trips/stopText';
import { timestampSchema, type Trip } from '@/lib/trips/trip';
import { getTripStatus, TRIP_STATUSES } from '@/lib/trips/tripStatus';
import { getFirstCurrentDate, listTripStops } from '@/lib/trips/tripStops';

import { getPublishedSpan, listWidgetDays } from './widgetDays';

/** The only trip data that reaches the widgets. */
export const widgetSnapshotSchema = z.object({
  tripId: z.guid(),
  title: z.string(),
  emoji: z.string(),
  /** The flag of the first stop. */
  flag: z.string(),
  color: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  departureTime: z.iso.time({ precision: -1 }).nullable(),
  additionalStops: z.array(z.object({ flag: z.string(), startDate: z.iso.date() })),
  isPinned: z.boolean(),
  /** The status at `writtenAt`. Widgets derive the current status from the dates. */
  status: z.enum(TRIP_STATUSES),
  writtenAt: timestampSchema,
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

interface SnapshotOptions {
  pinnedTripId: string | null;
  today: CalendarDate;
  writtenAt: number;
}

export function createWidgetSnapshot(
  trip: Trip,
  { pinnedTripId, today, writtenAt }: SnapshotOptions,
): WidgetSnapshot {
  const stops = listTripStops(trip);
  return {
    tripId: trip.id,
    title: trip.title,
    emoji: trip.emoji,
    flag: getStopEmoji(stops[0]),
    color: trip.color,
    startDate: trip.startDate,
    endDate: trip.endDate,
    departureTime: trip.departureTime,
    additionalStops: stops.slice(1).map((stop, previousIndex) => ({
      flag: getStopEmoji(stop),
      startDate: getFirstCurrentDate(stop, stops[previousIndex]),
    })),
    isPinned: trip.id === pinnedTripId,
    status: getTripStatus(trip, today),
    writtenAt,
  };
}

/** Returns one snapshot for each trip that some widget shows on a published date. */
export function buildWidgetSnapshots(
  trips: readonly Trip[],
  options: SnapshotOptions,
): WidgetSnapshot[] {
  const span = getPublishedSpan(options.today);
  const pinnedTrip = findPinnedTrip(trips, options.pinnedTripId, span.firstDate);
  const displayedTrips = listWidgetDays(trips, pinnedTrip, span).flatMap(({ tripsByWidget }) =>
    Object.values(tripsByWidget).flat(),
  );
  return uniq(displayedTrips).map((trip) => createWidgetSnapshot(trip, options));
}
