import { toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip, TripContent } from '@/lib/trips/trip';

import { findBreach, type Breach } from './breaches';
import { findLaterBreach, type LaterBreach } from './laterBreach';
import { findNextEntryDate } from './stayAllowance';
import { findTripOnDay, listCountedRanges, listStayRanges, listStays, type Stay } from './stays';
import { createUsageCounter } from './usageCounter';

/** A stored trip, or the editor's unsaved and possibly invalid version of one. */
export type TripDraft = TripContent & Pick<Trip, 'id'>;

/** A breach, and the result of ending or cancelling the continuous stay in which it starts. */
export interface OwnBreach extends Breach {
  /** Another trip that counts on `firstDate`, which therefore remains a breach. */
  overlappingTrip: Trip | null;
  /** The first breach that remains after a later stop re-enters the limit's countries. */
  reentryBreachDate: CalendarDate | null;
  /** The first permitted arrival, or null if there is a `lastPermittedDate`. */
  nextEntryDate: CalendarDate | null;
}

export interface TripBreaches {
  /** The trip's ongoing or upcoming breach, or else its past one. */
  ownBreach: OwnBreach | null;
  /** Assumes that the user leaves before an upcoming `ownBreach`. */
  laterBreach: LaterBreach | null;
  /** True if a stop re-enters the limit's countries after `laterBreach.safeEndDate`. */
  hasReentryAfterSafeEnd: boolean;
}

function createOwnBreach(
  breach: Breach,
  ranges: readonly DayRange[],
  otherStays: readonly Stay[],
  limit: StayLimit,
): OwnBreach {
  const breachDay = toDayNumber(breach.firstDate);
  const remainingRanges = [
    ...listStayRanges(otherStays),
    ...clipRanges(ranges, { endDay: breachDay - 1 }),
  ];
  const reentryRanges = ranges.filter(({ startDay }) => startDay > breachDay);
  const reentryCounter = createUsageCounter([...remainingRanges, ...reentryRanges], limit);
  return {
    ...breach,
    overlappingTrip: findTripOnDay(otherStays, breachDay),
    reentryBreachDate: findBreach(reentryCounter, reentryRanges)?.firstDate ?? null,
    nextEntryDate: breach.lastPermittedDate
      ? null
      : findNextEntryDate(createUsageCounter(remainingRanges, limit), breachDay),
  };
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
  if (ranges.length === 0) {
    return { ownBreach: null, laterBreach: null, hasReentryAfterSafeEnd: false };
  }

  const currentDay = toDayNumber(today);
  const otherStays = listStays(trips, limit, toDayNumber(trip.startDate)).filter(
    (stay) => stay.trip.id !== trip.id,
  );
  const counter = createUsageCounter([...listStayRanges(otherStays), ...ranges], limit);
  const nextBreach = findBreach(counter, ranges, currentDay);
  const breach = nextBreach ?? findBreach(counter, ranges);
  const endDay = nextBreach
    ? Math.max(currentDay, toDayNumber(nextBreach.firstDate) - 1)
    : Infinity;
  const laterBreach = findLaterBreach(
    clipRanges(ranges, { endDay }),
    otherStays,
    limit,
    currentDay,
  );
  const safeEndDay = laterBreach?.safeEndDate ? toDayNumber(laterBreach.safeEndDate) : Infinity;
  return {
    ownBreach: breach && createOwnBreach(breach, ranges, otherStays, limit),
    laterBreach,
    hasReentryAfterSafeEnd: ranges.some(({ startDay }) => startDay > safeEndDay),
  };
}
