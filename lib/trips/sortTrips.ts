import { getCountrySortIndex } from '@/lib/countries/countries';
import { compareStrings } from '@/lib/text/unicode';

import type { Trip } from './trip';

export const SORT_ORDERS = ['dateDesc', 'dateAsc', 'country'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_LABELS: Record<SortOrder, string> = {
  dateDesc: 'Latest first',
  dateAsc: 'Earliest first',
  country: 'Country A–Z',
};

export const NEXT_SORT_ORDER: Record<SortOrder, SortOrder> = {
  dateDesc: 'dateAsc',
  dateAsc: 'country',
  country: 'dateDesc',
};

function compareByDate(first: Trip, second: Trip): number {
  return (
    compareStrings(first.startDate, second.startDate) ||
    compareStrings(first.endDate, second.endDate) ||
    compareStrings(first.id, second.id)
  );
}

const COMPARATORS: Record<SortOrder, (first: Trip, second: Trip) => number> = {
  dateAsc: compareByDate,
  dateDesc: (first, second) => compareByDate(second, first),
  country: (first, second) =>
    getCountrySortIndex(first.countryCode) - getCountrySortIndex(second.countryCode) ||
    compareByDate(first, second),
};

export function sortTrips(trips: readonly Trip[], sortOrder: SortOrder): Trip[] {
  return [...trips].sort(COMPARATORS[sortOrder]);
}
