import { toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges } from '@/lib/statistics/dayRanges';
import type { Trip, TripContent } from '@/lib/trips/trip';

import { findBreach, type Breach } from './breaches';
import { findLaterBreach, type LaterBreach } from './laterBreach';
import { listCountedRanges, listStayRanges, listStays } from './stays';
import { createUsageCounter } from './usageCounter';

/** A stored trip, or the editor's unsaved and possibly invalid version of one. */
export type TripDraft = TripContent & Pick<Trip, 'id'>;

export interface TripBreaches {
  /** The trip's ongoing or upcoming breach, or else its past one. */
  ownBreach: Breach | null;
  /** Assumes that the user leaves before an upcoming `ownBreach`. */
  laterBreach: LaterBreach | null;
}

/** `trip` replaces the element of `trips` that has the same id. */
export function findTripBreaches(
  trip: TripDraft,
  trips: readonly Trip[],
  limit: StayLimit,
  today: CalendarDate,
): TripBreaches {
  const isCounted = trip.startDate <= trip.endDate && !limit.excludedTripIds.includes(trip.id);
  const ranges = isCounted ? listCountedRanges(trip, limit) : [];
  if (ranges.length === 0) return { ownBreach: null, laterBreach: null };

  const currentDay = toDayNumber(today);
  const otherStays = listStays(trips, limit, toDayNumber(trip.startDate)).filter(
    (stay) => stay.trip.id !== trip.id,
  );
  const counter = createUsageCounter([...listStayRanges(otherStays), ...ranges], limit);
  const nextBreach = findBreach(counter, ranges, currentDay);
  const endDay = nextBreach
    ? Math.max(currentDay, toDayNumber(nextBreach.firstDate) - 1)
    : Infinity;
  return {
    ownBreach: nextBreach ?? findBreach(counter, ranges),
    laterBreach: findLaterBreach(clipRanges(ranges, { endDay }), otherStays, limit, currentDay),
  };
}
