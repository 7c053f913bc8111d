import { compact, uniq } from 'es-toolkit';

import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';

import type { AdditionalStop, TripContent } from './trip';

/** A null `countryCode` means at sea. */
export type StopDestination = Omit<AdditionalStop, 'arrivalDate'>;

/** `endDate` is the next stop's `startDate`, or the trip's end. */
export interface TripStop extends StopDestination, DateRange {}

function clampDate(date: CalendarDate, minDate: CalendarDate, maxDate: CalendarDate): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/**
 * Calls `visitStop` for every stop in order, without allocating a list; the trip's own destination
 * is the first. Arrival dates are clamped into the trip's range, because a merge can combine one
 * device's dates with another's stops.
 */
export function forEachTripStop(
  trip: TripContent,
  visitStop: (destination: StopDestination, startDate: CalendarDate, endDate: CalendarDate) => void,
): void {
  let destination: StopDestination = trip;
  let { startDate } = trip;
  trip.additionalStops.forEach((nextStop) => {
    const endDate = clampDate(nextStop.arrivalDate, startDate, trip.endDate);
    visitStop(destination, startDate, endDate);
    destination = nextStop;
    startDate = endDate;
  });
  visitStop(destination, startDate, trip.endDate);
}

/** Returns the stops that `forEachTripStop` visits, of which there is at least one. */
export function listTripStops(trip: TripContent): [TripStop, ...TripStop[]] {
  const stops: TripStop[] = [];
  forEachTripStop(trip, ({ countryCode, location, lat, lng }, startDate, endDate) => {
    stops.push({ countryCode, location, lat, lng, startDate, endDate });
  });
  return stops as [TripStop, ...TripStop[]];
}

/**
 * Returns the first date on which `stop` is the current one. That is its `startDate`, except that a
 * ship's one-day call at a port stays current for that day.
 */
export function getFirstCurrentDate(stop: TripStop, previousStop?: TripStop): CalendarDate {
  const isAfterPortCall = stop.countryCode === null && previousStop?.startDate === stop.startDate;
  return isAfterPortCall ? addDays(stop.startDate, 1) : stop.startDate;
}

/** Returns the index of the stop that is current on `date`, or 0 before the trip starts. */
export function getCurrentStopIndex(stops: readonly TripStop[], date: CalendarDate): number {
  const currentIndex = stops.findLastIndex(
    (stop, index) => getFirstCurrentDate(stop, stops[index - 1]) <= date,
  );
  return Math.max(0, currentIndex);
}

export function getStopOnDate(trip: TripContent, date: CalendarDate): TripStop {
  const stops = listTripStops(trip);
  return stops[getCurrentStopIndex(stops, date)] ?? stops[0];
}

/** Returns each country of `trip` once, in order of first arrival. */
export function listTripCountryCodes(trip: TripContent): string[] {
  return uniq(compact(listTripStops(trip).map(({ countryCode }) => countryCode)));
}
