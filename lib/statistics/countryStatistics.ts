import { union } from 'es-toolkit';

import { getCountrySortIndex } from '@/lib/countries/countries';
import { getYear, toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { VisitedCountries } from '@/lib/settings/settings';

import type { DaysByCountry } from './countedDays';
import { countDistinctDays } from './dayRanges';

export interface CountryStatistics {
  countryCode: string;
  dayCount: number;
  tripCount: number;
  /** The earliest counted day in the country, or null if it is only marked as visited. */
  firstDate: CalendarDate | null;
  /** The country's entry in `visitedCountries`, or undefined if it has none. */
  markedYear: number | null | undefined;
}

function compareCountries(first: CountryStatistics, second: CountryStatistics): number {
  return (
    second.dayCount - first.dayCount ||
    second.tripCount - first.tripCount ||
    getCountrySortIndex(first.countryCode) - getCountrySortIndex(second.countryCode)
  );
}

/** Returns the countries with a counted day or a mark, ordered by day count, trip count and name. */
export function rankCountries(
  daysByCountry: DaysByCountry,
  visitedCountries: VisitedCountries,
): CountryStatistics[] {
  return union(Object.keys(daysByCountry), Object.keys(visitedCountries))
    .map((countryCode) => {
      const countryDays = daysByCountry[countryCode];
      return {
        countryCode,
        dayCount: countryDays ? countDistinctDays(countryDays) : 0,
        tripCount: countryDays?.tripCount ?? 0,
        firstDate: countryDays ? toCalendarDate(countryDays.firstDay) : null,
        markedYear: visitedCountries[countryCode],
      };
    })
    .sort(compareCountries);
}

/** Returns the earlier of the marked year and the year of the first counted day, if either exists. */
export function getFirstVisitYear({ firstDate, markedYear }: CountryStatistics): number | null {
  if (firstDate === null) return markedYear ?? null;
  return Math.min(getYear(firstDate), markedYear ?? Infinity);
}
