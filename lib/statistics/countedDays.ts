import { toDayNumber } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { listTripStops } from '@/lib/trips/tripStops';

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
export interface CountryDays extends RangeBounds {
  firstDay: number;
  tripCount: number;
  /** Prevents a trip that returns to the country from counting twice. */
  lastTrip: Trip;
}

interface CountedDays {
  tripDays: TripDays;
  daysByCountry: Map<string, CountryDays>;
}

/** Ties go to the later `startDay`, then the lower id, so the input order has no effect. */
function selectLongerTrip(first: CountedTrip | null, second: CountedTrip): CountedTrip {
  if (!first) return second;
  const difference = first.dayCount - second.dayCount || first.startDay - second.startDay;
  if (difference === 0) return first.trip.id < second.trip.id ? first : second;
  return difference > 0 ? first : second;
}

/** Clips every trip and stop to `period` in one pass, which parses each date once. */
export function collectCountedDays(trips: readonly Trip[], period: StatisticsPeriod): CountedDays {
  const tripDays: TripDays = {
    startDays: [],
    endDays: [],
    tripCountsByDuration: [],
    longest: null,
  };
  const daysByCountry = new Map<string, CountryDays>();
  const countedRange = getCountedRange(period);
  if (!countedRange) return { tripDays, daysByCountry };
  const { startDay: periodStartDay, endDay: periodEndDay } = toDayRange(countedRange);

  function addStop(trip: Trip, countryCode: string, startDay: number, endDay: number): void {
    let countryDays = daysByCountry.get(countryCode);
    if (!countryDays) {
      countryDays = {
        startDays: [],
        endDays: [],
        firstDay: startDay,
        tripCount: 1,
        lastTrip: trip,
      };
      daysByCountry.set(countryCode, countryDays);
    }
    if (startDay < countryDays.firstDay) countryDays.firstDay = startDay;
    if (countryDays.lastTrip !== trip) countryDays.tripCount += 1;
    countryDays.lastTrip = trip;
    countryDays.startDays.push(startDay);
    countryDays.endDays.push(endDay);
  }

  function addTrip(trip: Trip): void {
    const startDay = Math.max(periodStartDay, toDayNumber(trip.startDate));
    let endDay = startDay;
    for (const { countryCode, endDate } of listTripStops(trip)) {
      const departureDay = toDayNumber(endDate);
      if (departureDay < periodStartDay) continue;
      // A stop starts on the day that the previous one ends.
      const arrivalDay = endDay;
      const isLastCountedStop = departureDay > periodEndDay;
      endDay = isLastCountedStop ? periodEndDay : departureDay;
      if (countryCode !== null) addStop(trip, countryCode, arrivalDay, endDay);
      if (isLastCountedStop) break;
    }
    const dayCount = endDay - startDay + 1;
    tripDays.tripCountsByDuration[dayCount] = (tripDays.tripCountsByDuration[dayCount] ?? 0) + 1;
    if (dayCount >= (tripDays.longest?.dayCount ?? 0)) {
      tripDays.longest = selectLongerTrip(tripDays.longest, { trip, startDay, dayCount });
    }
    tripDays.startDays.push(startDay);
    tripDays.endDays.push(endDay);
  }

  trips.forEach((trip) => {
    if (trip.startDate <= countedRange.endDate && trip.endDate >= countedRange.startDate) {
      addTrip(trip);
    }
  });
  return { tripDays, daysByCountry };
}
