import { minBy } from 'es-toolkit';

import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { mergeRanges, toDayRange, toRangeBounds, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip, TripContent } from '@/lib/trips/trip';
import { forEachTripStop, type TripStop } from '@/lib/trips/tripStops';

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

/**
 * Returns the stops in the limit's countries, each clipped to the date from which it counts.
 * It does not apply `limit.excludedTripIds`.
 */
export function listCountedStops(
  trips: readonly TripContent[],
  { countries }: StayLimit,
): CountedStop[] {
  const stops: CountedStop[] = [];
  trips.forEach((trip) => {
    forEachTripStop(trip, ({ countryCode, location, lat, lng }, arrivalDate, endDate) => {
      if (countryCode === null || countries[countryCode] === undefined) return;
      const countryStartDate = countries[countryCode] ?? arrivalDate;
      const startDate = countryStartDate > arrivalDate ? countryStartDate : arrivalDate;
      if (startDate <= endDate) stops.push({ countryCode, location, lat, lng, startDate, endDate });
    });
  });
  return stops;
}

/** Returns disjoint ranges in ascending order. It does not apply `limit.excludedTripIds`. */
export function listCountedRanges(trip: TripContent, limit: StayLimit): DayRange[] {
  const ranges = listCountedStops([trip], limit).map(toDayRange);
  return ranges.length > 1 ? mergeRanges(toRangeBounds(ranges)) : ranges;
}

/** Omits the excluded trips, and those that end before the window of `fromDay`. */
function listRelevantTrips(trips: readonly Trip[], limit: StayLimit, fromDay: number): Trip[] {
  const windowStartDate = toCalendarDate(getWindowStartDay(limit.window, fromDay));
  const excludedTripIds = new Set(limit.excludedTripIds);
  return trips.filter((trip) => trip.endDate >= windowStartDate && !excludedTripIds.has(trip.id));
}

/** Returns the ranges that can affect the usage on `fromDay` or later. They may overlap. */
export function listUsageRanges(
  trips: readonly Trip[],
  limit: StayLimit,
  fromDay: number,
): DayRange[] {
  return listCountedStops(listRelevantTrips(trips, limit, fromDay), limit).map(toDayRange);
}

/** Returns the days of `listUsageRanges`, grouped by trip. */
export function listStays(trips: readonly Trip[], limit: StayLimit, fromDay: number): Stay[] {
  return listRelevantTrips(trips, limit, fromDay)
    .map((trip) => ({ trip, ranges: listCountedRanges(trip, limit) }))
    .filter(({ ranges }) => ranges.length > 0);
}

export function listStayRanges(stays: readonly Stay[]): DayRange[] {
  return stays.flatMap(({ ranges }) => ranges);
}

/** Of the trips that count on `day`, returns the one whose continuous stay started first. */
export function findTripOnDay(stays: readonly Stay[], day: number): Trip | null {
  const matches = stays.flatMap(({ trip, ranges }) => {
    const range = ranges.find(({ startDay, endDay }) => startDay <= day && day <= endDay);
    return range ? { trip, range } : [];
  });
  return minBy(matches, ({ range }) => range.startDay)?.trip ?? null;
}
