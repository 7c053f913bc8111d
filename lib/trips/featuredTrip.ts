import { flatten, groupBy } from 'es-toolkit';

import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { compareStrings } from '@/lib/text/unicode';

import type { Trip } from './trip';
import { getTripStatus, type TripStatus } from './tripStatus';

type TripComparator = (first: Trip, second: Trip) => number;

function compareTiedTrips(first: Trip, second: Trip): number {
  return compareStrings(first.endDate, second.endDate) || compareStrings(first.id, second.id);
}

/** For each status, the order in which its trips take precedence. */
const PRECEDENCE: Record<TripStatus, TripComparator> = {
  ongoing: (first, second) =>
    compareStrings(second.startDate, first.startDate) || compareTiedTrips(first, second),
  upcoming: (first, second) =>
    compareStrings(first.startDate, second.startDate) || compareTiedTrips(first, second),
  completed: (first, second) =>
    compareStrings(second.endDate, first.endDate) || compareTiedTrips(first, second),
};

function findFirstTrip(
  trips: readonly Trip[],
  status: TripStatus,
  today: CalendarDate,
): Trip | undefined {
  let firstTrip: Trip | undefined;
  for (const trip of trips) {
    if (getTripStatus(trip, today) !== status) continue;
    if (!firstTrip || PRECEDENCE[status](trip, firstTrip) < 0) firstTrip = trip;
  }
  return firstTrip;
}

/** Returns the earliest upcoming trip. */
export function findNextTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return findFirstTrip(trips, 'upcoming', today);
}

/** Returns the ongoing trip that started last, or else the earliest upcoming trip. */
export function findFeaturedTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return findFirstTrip(trips, 'ongoing', today) ?? findNextTrip(trips, today);
}

/** Returns the featured trip, or else the completed trip that ended last. */
export function findHeroTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return findFeaturedTrip(trips, today) ?? findFirstTrip(trips, 'completed', today);
}

/** Returns trip `pinnedTripId` while it is upcoming or ongoing. */
export function findPinnedTrip(
  trips: readonly Trip[],
  pinnedTripId: string | null,
  today: CalendarDate,
): Trip | undefined {
  if (pinnedTripId === null) return undefined;
  return trips.find(
    (trip) => trip.id === pinnedTripId && getTripStatus(trip, today) !== 'completed',
  );
}

/** `trip` is featured from `showFrom` until the next period starts or the trip ends. */
export interface FeaturedPeriod {
  trip: Trip;
  showFrom: CalendarDate;
}

/** Sorts by precedence. Grouping by start date saves comparisons when many trips share one. */
function sortUpcomingTrips(trips: readonly Trip[]): Trip[] {
  const sortedGroups = Object.entries(groupBy(trips, (trip) => trip.startDate))
    .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
    .map(([, tiedTrips]) => tiedTrips.sort(compareTiedTrips));
  return flatten(sortedGroups);
}

/**
 * Returns the successive results of `findFeaturedTrip` from `fromDate` on, at most `maxCount`.
 * It sorts once and visits only the dates on which a trip starts or the featured trip is over.
 */
export function listFeaturedPeriods(
  trips: readonly Trip[],
  fromDate: CalendarDate,
  maxCount: number,
): FeaturedPeriod[] {
  const ongoing = trips.filter((trip) => getTripStatus(trip, fromDate) === 'ongoing');
  const upcoming = trips.filter((trip) => getTripStatus(trip, fromDate) === 'upcoming');
  // The last trip of each stack takes precedence.
  const ongoingStack = ongoing.sort(PRECEDENCE.ongoing).reverse();
  const upcomingStack = sortUpcomingTrips(upcoming).reverse();
  const periods: FeaturedPeriod[] = [];
  let date = fromDate;

  /** Removes and returns the top trips of `stack` that no longer have `status` on `date`. */
  function popExpiredTrips(stack: Trip[], status: TripStatus): Trip[] {
    return stack.splice(stack.findLastIndex((trip) => getTripStatus(trip, date) === status) + 1);
  }

  while (periods.length < maxCount) {
    ongoingStack.push(...popExpiredTrips(upcomingStack, 'upcoming'));
    popExpiredTrips(ongoingStack, 'ongoing');

    const nextTrip = upcomingStack.at(-1);
    const trip = ongoingStack.at(-1) ?? nextTrip;
    if (!trip) break;
    if (trip !== periods.at(-1)?.trip) periods.push({ trip, showFrom: date });
    date =
      nextTrip && nextTrip.startDate <= trip.endDate
        ? nextTrip.startDate
        : addDays(trip.endDate, 1);
  }
  return periods;
}
