import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { mergeRanges, toDayRange, toRangeBounds, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip, TripContent } from '@/lib/trips/trip';
import { listTripStops, type TripStop } from '@/lib/trips/tripStops';

import { getWindowStartDay } from './limitWindow';

export interface CountedStop extends TripStop {
  countryCode: string;
}

/** The days of one trip that count towards a limit. */
export interface Stay {
  trip: Trip;
  /** Disjoint, in ascending order, and never empty. */
  ranges: DayRange[];
}

function isInCountries(stop: TripStop, countries: StayLimit['countries']): stop is CountedStop {
  return stop.countryCode !== null && stop.countryCode in countries;
}

/** Returns the stops in the limit's countries, each clipped to the date from which it counts. */
export function listCountedStops(trip: TripContent, { countries }: StayLimit): CountedStop[] {
  const countedStops: CountedStop[] = [];
  for (const stop of listTripStops(trip)) {
    if (!isInCountries(stop, countries)) continue;
    const startDate = countries[stop.countryCode];
    if (!startDate || startDate <= stop.startDate) countedStops.push(stop);
    else if (startDate <= stop.endDate) countedStops.push({ ...stop, startDate });
  }
  return countedStops;
}

/** Returns disjoint ranges in ascending order. It does not apply `limit.excludedTripIds`. */
export function listCountedRanges(trip: TripContent, limit: StayLimit): DayRange[] {
  const ranges = listCountedStops(trip, limit).map(toDayRange);
  return ranges.length > 1 ? mergeRanges(toRangeBounds(ranges)) : ranges;
}

/** Returns the stays that can affect the usage on `fromDay` or later. */
export function listStays(trips: readonly Trip[], limit: StayLimit, fromDay: number): Stay[] {
  const windowStartDate = toCalendarDate(getWindowStartDay(limit.window, fromDay));
  const excludedTripIds = new Set(limit.excludedTripIds);
  return trips
    .filter((trip) => trip.endDate >= windowStartDate && !excludedTripIds.has(trip.id))
    .map((trip) => ({ trip, ranges: listCountedRanges(trip, limit) }))
    .filter(({ ranges }) => ranges.length > 0);
}

export function listStayRanges(stays: readonly Stay[]): DayRange[] {
  return stays.flatMap(({ ranges }) => ranges);
}
