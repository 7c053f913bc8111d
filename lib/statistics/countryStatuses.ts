import { areRangesOverlapping, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus, type TripStatus } from '@/lib/trips/tripStatus';
import { getStopOnDate, listTripStops } from '@/lib/trips/tripStops';

import type { Statistics } from './computeStatistics';
import { getYearRange, type StatisticsPeriod } from './period';

/** By country code. `completed` stands for every visited country that the user is not in today. */
export type CountryStatuses = ReadonlyMap<string, TripStatus>;

/** Returns, by country code, the earliest arrival of the stops with a day in `year` after `today`. */
export function findNextArrivalDates(
  trips: readonly Trip[],
  { today, year }: StatisticsPeriod,
): Map<string, CalendarDate> {
  const yearRange = getYearRange(year);
  const arrivalDates = new Map<string, CalendarDate>();
  const stops = trips.filter(({ endDate }) => endDate > today).flatMap(listTripStops);
  for (const { countryCode, startDate, endDate } of stops) {
    const isInYear = areRangesOverlapping({ startDate, endDate }, yearRange);
    if (countryCode === null || endDate <= today || !isInYear) continue;
    const knownDate = arrivalDates.get(countryCode);
    if (knownDate === undefined || startDate < knownDate) arrivalDates.set(countryCode, startDate);
  }
  return arrivalDates;
}

/** Returns the country of the current stop of each ongoing trip that is not at sea. */
function listCurrentCountryCodes(trips: readonly Trip[], today: CalendarDate): string[] {
  return trips
    .filter((trip) => getTripStatus(trip, today) === 'ongoing')
    .flatMap((trip) => getStopOnDate(trip, today).countryCode ?? []);
}

/** `statistics` must be those of `period`. Ongoing overrides completed, which overrides upcoming. */
export function getCountryStatuses(
  trips: readonly Trip[],
  { countries, isTodayCounted }: Statistics,
  period: StatisticsPeriod,
): CountryStatuses {
  const statuses = new Map<string, TripStatus>();
  for (const code of findNextArrivalDates(trips, period).keys()) statuses.set(code, 'upcoming');
  for (const { countryCode } of countries) statuses.set(countryCode, 'completed');
  if (isTodayCounted) {
    for (const code of listCurrentCountryCodes(trips, period.today)) statuses.set(code, 'ongoing');
  }
  return statuses;
}
