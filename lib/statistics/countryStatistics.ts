import { groupBy } from 'es-toolkit';

import { getCountrySortIndex } from '@/lib/countries/countries';
import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';

import type { CountedTrip } from './countedTrips';
import { countDistinctDays } from './dayRanges';

export interface CountryStatistics {
  countryCode: string;
  dayCount: number;
  tripCount: number;
  /** The earliest counted day in the country. */
  firstDate: CalendarDate;
}

function compareCountries(first: CountryStatistics, second: CountryStatistics): number {
  return (
    second.dayCount - first.dayCount ||
    second.tripCount - first.tripCount ||
    getCountrySortIndex(first.countryCode) - getCountrySortIndex(second.countryCode)
  );
}

function findFirstDate(countedTrips: readonly CountedTrip[]): CalendarDate {
  return toCalendarDate(
    countedTrips.reduce((firstDay, { startDay }) => Math.min(firstDay, startDay), Infinity),
  );
}

/** Returns the countries of `countedTrips`, ordered by day count, trip count and name. */
export function rankCountries(countedTrips: readonly CountedTrip[]): CountryStatistics[] {
  return Object.entries(groupBy(countedTrips, ({ trip }) => trip.countryCode))
    .map(([countryCode, countryTrips]) => ({
      countryCode,
      dayCount: countDistinctDays(countryTrips),
      tripCount: countryTrips.length,
      firstDate: findFirstDate(countryTrips),
    }))
    .sort(compareCountries);
}
