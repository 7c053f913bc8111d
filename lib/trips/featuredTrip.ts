import { groupBy, partition, takeWhile } from 'es-toolkit';

import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { compareStrings } from '@/lib/text/unicode';

import type { Trip } from './trip';
import { getTripStatus, type TripStatus } from './tripStatus';

/** The fields that decide precedence. */
export type DatedTrip = Pick<Trip, 'id' | 'startDate' | 'endDate'>;

type TripComparator = (first: DatedTrip, second: DatedTrip) => number;

function compareTiedTrips(first: DatedTrip, second: DatedTrip): number {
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

function findFirstTrip<Item extends DatedTrip>(
  trips: readonly Item[],
  status: TripStatus,
  today: CalendarDate,
): Item | undefined {
  let firstTrip: Item | undefined;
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

interface DailyTrips<Item extends DatedTrip> {
  date: CalendarDate;
  /** The ongoing trips, then the upcoming trips, by precedence. The first is the featured trip. */
  activeTrips: Item[];
  /** The completed trip that ended last. */
  lastTrip: Item | undefined;
}

interface DailyTripsOptions {
  firstDate: CalendarDate;
  dayCount: number;
  maxActiveCount: number;
}

/** Sorts by precedence. Grouping by start date saves comparisons when many trips share one. */
function sortUpcomingTrips<Item extends DatedTrip>(trips: readonly Item[]): Item[] {
  return Object.entries(groupBy(trips, (trip) => trip.startDate))
    .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
    .flatMap(([, tiedTrips]) => tiedTrips.sort(compareTiedTrips));
}

/** Returns the leading trips on each of `dayCount` dates, without rescanning `trips` for each. */
export function listDailyTrips<Item extends DatedTrip>(
  trips: readonly Item[],
  { firstDate, dayCount, maxActiveCount }: DailyTripsOptions,
): DailyTrips<Item>[] {
  const tripsByStatus: Partial<Record<TripStatus, Item[]>> = groupBy(trips, (trip) =>
    getTripStatus(trip, firstDate),
  );
  const { completed = [], ongoing = [], upcoming = [] } = tripsByStatus;
  const upcomingQueue = sortUpcomingTrips(upcoming);
  let ongoingTrips = ongoing.sort(PRECEDENCE.ongoing);
  let lastTrip = findFirstTrip(completed, 'completed', firstDate);

  const days: DailyTrips<Item>[] = [];
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    const date = addDays(firstDate, dayOffset);
    const startingTrips = takeWhile(upcomingQueue, ({ startDate }) => startDate === date);
    upcomingQueue.splice(0, startingTrips.length);
    const [endedTrips, continuingTrips] = partition(ongoingTrips, ({ endDate }) => endDate < date);
    ongoingTrips = startingTrips.concat(continuingTrips);
    lastTrip = findFirstTrip(endedTrips, 'completed', date) ?? lastTrip;

    const activeTrips = ongoingTrips.concat(upcomingQueue.slice(0, maxActiveCount));
    days.push({ date, activeTrips: activeTrips.slice(0, maxActiveCount), lastTrip });
  }
  return days;
}
