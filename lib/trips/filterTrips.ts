import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';

import type { Trip } from './trip';
import { getTripStatus, type TripStatus } from './tripStatus';
import { listTripStops } from './tripStops';

/** A `null` filter matches every trip. */
export interface TripFilters {
  status: TripStatus | null;
  countryCode: string | null;
  year: number | null;
}

export const EMPTY_FILTERS: TripFilters = { status: null, countryCode: null, year: null };

export function countActiveFilters(filters: TripFilters): number {
  return Object.values(filters).filter((value) => value !== null).length;
}

export function filterTrips(
  trips: readonly Trip[],
  { status, countryCode, year }: TripFilters,
  today: CalendarDate,
): Trip[] {
  return trips.filter(
    (trip) =>
      (status === null || getTripStatus(trip, today) === status) &&
      (countryCode === null ||
        listTripStops(trip).some((stop) => stop.countryCode === countryCode)) &&
      (year === null || (getYear(trip.startDate) <= year && year <= getYear(trip.endDate))),
  );
}
