import { compact, uniq } from 'es-toolkit';

import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';

import type { AdditionalStop, TripContent } from './trip';

/** A null `countryCode` means at sea. `endDate` is the next stop's `startDate`, or the trip's end. */
export interface TripStop extends Omit<AdditionalStop, 'arrivalDate'>, DateRange {}

function clampDate(date: CalendarDate, { startDate, endDate }: DateRange): CalendarDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

/**
 * Returns every stop in order; the trip's own destination is the first. Arrival dates are clamped
 * into the trip's range, because a merge can combine one device's dates with another's stops.
 */
export function listTripStops(trip: TripContent): [TripStop, ...TripStop[]] {
  const { countryCode, location, lat, lng, startDate, endDate } = trip;
  let lastStop: TripStop = { countryCode, location, lat, lng, startDate, endDate };
  const stops: [TripStop, ...TripStop[]] = [lastStop];
  for (const { countryCode, location, lat, lng, arrivalDate } of trip.additionalStops) {
    lastStop.endDate = clampDate(arrivalDate, lastStop);
    lastStop = { countryCode, location, lat, lng, startDate: lastStop.endDate, endDate };
    stops.push(lastStop);
  }
  return stops;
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

/** Returns each country of `trip` once, in order of first arrival. */
export function listTripCountryCodes(trip: TripContent): string[] {
  return uniq(compact(listTripStops(trip).map(({ countryCode }) => countryCode)));
}
