import { partition } from 'es-toolkit';

import { getCountrySortIndex } from '@/lib/countries/countries';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { compareStrings } from '@/lib/text/unicode';

import type { Trip } from './trip';

export const SORT_ORDERS = ['nearest', 'dateDesc', 'dateAsc', 'country'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_LABELS: Record<SortOrder, string> = {
  nearest: 'Nearest first',
  dateDesc: 'Latest first',
  dateAsc: 'Earliest first',
  country: 'Country A–Z',
};

export const NEXT_SORT_ORDER: Record<SortOrder, SortOrder> = {
  nearest: 'dateDesc',
  dateDesc: 'dateAsc',
  dateAsc: 'country',
  country: 'nearest',
};

function compareByDate(first: Trip, second: Trip): number {
  return (
    compareStrings(first.startDate, second.startDate) ||
    compareStrings(first.endDate, second.endDate) ||
    compareStrings(first.id, second.id)
  );
}

/** An order that does not depend on the current date. */
type FixedSortOrder = Exclude<SortOrder, 'nearest'>;

const COMPARATORS: Record<FixedSortOrder, (first: Trip, second: Trip) => number> = {
  dateAsc: compareByDate,
  dateDesc: (first, second) => compareByDate(second, first),
  country: (first, second) =>
    getCountrySortIndex(first.countryCode) - getCountrySortIndex(second.countryCode) ||
    compareByDate(first, second),
};

export function sortTrips(trips: readonly Trip[], sortOrder: FixedSortOrder): Trip[] {
  return [...trips].sort(COMPARATORS[sortOrder]);
}

/** `nearest` lists the upcoming trips soonest first, then the others latest first. */
export function sortTimelineTrips(
  trips: readonly Trip[],
  sortOrder: SortOrder,
  today: CalendarDate,
): Trip[] {
  if (sortOrder !== 'nearest') return sortTrips(trips, sortOrder);
  const [upcomingTrips, startedTrips] = partition(trips, ({ startDate }) => today < startDate);
  return sortTrips(upcomingTrips, 'dateAsc').concat(sortTrips(startedTrips, 'dateDesc'));
}

/** Trips with the same `startDate` keep their order. */
export function sortByStartDate<Item extends DateRange>(trips: readonly Item[]): Item[] {
  return [...trips].sort((first, second) => compareStrings(first.startDate, second.startDate));
}
