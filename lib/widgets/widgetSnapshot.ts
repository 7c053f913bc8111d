import { z } from 'zod';

import { getCountry } from '@/lib/countries/countries';
import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { findPinnedTrip, listFeaturedPeriods, type FeaturedPeriod } from '@/lib/trips/featuredTrip';
import { timestampSchema, type Trip } from '@/lib/trips/trip';
import { getTripStatus, TRIP_STATUSES } from '@/lib/trips/tripStatus';

/** Covers more than a year even if the displayed trip changes every day. */
const MAX_SNAPSHOT_COUNT = 500;
/** UTC offsets span 26 hours, so a time zone change moves the date back by at most two days. */
const LOOKBACK_DAY_COUNT = 2;

/** The only trip data that reaches the widgets. */
export const widgetSnapshotSchema = z.object({
  tripId: z.guid(),
  title: z.string(),
  emoji: z.string(),
  flag: z.string(),
  color: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** The status at `writtenAt`. Widgets derive the current status from the dates. */
  status: z.enum(TRIP_STATUSES),
  writtenAt: timestampSchema,
  /** The date on which this snapshot replaces the previous one. */
  showFrom: z.iso.date(),
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

function listWidgetPeriods(
  trips: readonly Trip[],
  pinnedTripId: string | null,
  fromDate: CalendarDate,
): FeaturedPeriod[] {
  const pinnedTrip = findPinnedTrip(trips, pinnedTripId, fromDate);
  if (!pinnedTrip) return listFeaturedPeriods(trips, fromDate, MAX_SNAPSHOT_COUNT);
  return [
    { trip: pinnedTrip, showFrom: fromDate },
    ...listFeaturedPeriods(trips, addDays(pinnedTrip.endDate, 1), MAX_SNAPSHOT_COUNT - 1),
  ];
}

interface SnapshotOptions {
  pinnedTripId: string | null;
  today: CalendarDate;
  writtenAt: number;
}

/** Returns the trips that the widgets show in turn, in ascending order of `showFrom`. */
export function buildWidgetSnapshots(
  trips: readonly Trip[],
  { pinnedTripId, today, writtenAt }: SnapshotOptions,
): WidgetSnapshot[] {
  const periods = listWidgetPeriods(trips, pinnedTripId, addDays(today, -LOOKBACK_DAY_COUNT));
  return periods.map(({ trip, showFrom }) => ({
    tripId: trip.id,
    title: trip.title,
    emoji: trip.emoji,
    flag: getCountry(trip.countryCode).flag,
    color: trip.color,
    startDate: trip.startDate,
    endDate: trip.endDate,
    status: getTripStatus(trip, today),
    writtenAt,
    showFrom,
  }));
}

/** Returns the snapshot to show on `today`, or undefined once the last trip has ended. */
export function findCurrentSnapshot(
  snapshots: readonly WidgetSnapshot[],
  today: CalendarDate,
): WidgetSnapshot | undefined {
  const nextIndex = snapshots.findIndex(({ showFrom }) => showFrom > today);
  const snapshot = nextIndex === -1 ? snapshots.at(-1) : snapshots[Math.max(nextIndex - 1, 0)];
  return snapshot && getTripStatus(snapshot, today) !== 'completed' ? snapshot : undefined;
}
