import { toDayNumber } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { forEachTripStop } from '@/lib/trips/tripStops';

import { toDayRange, type RangeBounds } from './dayRanges';
import { getCountedRange, type StatisticsPeriod } from './period';

interface CountedTrip {
  trip: Trip;
  startDay: number;
  dayCount: number;
}

/** The counted days of each trip that has one. */
interface TripDays extends RangeBounds {
  /** A sparse array: the index is a number of counted days. */
  tripCountsByDuration: number[];
  longest: CountedTrip | null;
}

/** The counted days of each stop in one country. */
interface CountryDays extends RangeBounds {
  firstDay: number;
  tripCount: number;
  /** Prevents a trip that returns to the country from counting twice. */
  lastTrip: Trip | null;
}

export type DaysByCountry = Record<string, CountryDays>;

interface CountedDays {
  tripDays: TripDays;
  daysByCountry: DaysByCountry;
}

/** Ties go to the later `startDay`, then the lower id, so the input order has no effect. */
function selectLongerTrip(first: CountedTrip | null, second: CountedTrip): CountedTrip {
  if (!first) return second;
  const difference = first.dayCount - second.dayCount || first.startDay - second.startDay;
  if (difference === 0) return first.trip.id < second.trip.id ? first : second;
  return difference > 0 ? first : second;
}

function createCountryDays(): CountryDays {
  return { startDays: [], endDays: [], firstDay: Infinity, tripCount: 0, lastTrip: null };
}

function addTripDays(tripDays: TripDays, trip: Trip, startDay: number, endDay: number): void {
  const { longest, tripCountsByDuration } = tripDays;
  const dayCount = endDay - startDay + 1;
  tripCountsByDuration[dayCount] = (tripCountsByDuration[dayCount] ?? 0) + 1;
  if (!longest || dayCount >= longest.dayCount) {
    tripDays.longest = selectLongerTrip(longest, { trip, startDay, dayCount });
  }
  tripDays.startDays.push(startDay);
  tripDays.endDays.push(endDay);
}

/** Clips every trip and stop to `period` in one pass, which parses each date once. */
export function collectCountedDays(trips: readonly Trip[], period: StatisticsPeriod): CountedDays {
  const tripDays: TripDays = {
    startDays: [],
    endDays: [],
    tripCountsByDuration: [],
    longest: null,
  };
  const daysByCountry: DaysByCountry = {};
  const countedRange = getCountedRange(period);
  if (!countedRange) return { tripDays, daysByCountry };
  const { startDay: minDay, endDay: maxDay } = toDayRange(countedRange);

  trips.forEach((trip) => {
    if (trip.startDate > countedRange.endDate || trip.endDate < countedRange.startDate) return;
    const tripStartDay = toDayNumber(trip.startDate);
    let departureDay = tripStartDay;
    forEachTripStop(trip, ({ countryCode }, _startDate, endDate) => {
      // A stop starts on the previous `departureDay`, which is already parsed.
      const startDay = departureDay < minDay ? minDay : departureDay;
      departureDay = toDayNumber(endDate);
      const endDay = departureDay > maxDay ? maxDay : departureDay;
      if (countryCode === null || startDay > endDay) return;

      const countryDays = (daysByCountry[countryCode] ??= createCountryDays());
      if (startDay < countryDays.firstDay) countryDays.firstDay = startDay;
      if (countryDays.lastTrip !== trip) countryDays.tripCount += 1;
      countryDays.lastTrip = trip;
      countryDays.startDays.push(startDay);
      countryDays.endDays.push(endDay);
    });
    addTripDays(tripDays, trip, Math.max(tripStartDay, minDay), Math.min(departureDay, maxDay));
  });
  return { tripDays, daysByCountry };
}
