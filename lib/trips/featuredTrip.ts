import type { CalendarDate } from '@/lib/dates/calendarDate';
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

/** Returns the ongoing trip that started last, or else the earliest upcoming trip. */
export function findFeaturedTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return findFirstTrip(trips, 'ongoing', today) ?? findFirstTrip(trips, 'upcoming', today);
}

/** Returns the featured trip, or else the completed trip that ended last. */
export function findHeroTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return findFeaturedTrip(trips, today) ?? findFirstTrip(trips, 'completed', today);
}
