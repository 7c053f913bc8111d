import { compact, groupBy, range, sum, sumBy, uniq } from 'es-toolkit';

import { getContinent, type Continent } from '@/lib/countries/continents';
import { getYear, toDayNumber } from '@/lib/dates/calendarDate';
import type { Hemisphere, VisitedCountries } from '@/lib/settings/settings';
import type { Trip } from '@/lib/trips/trip';

import { DURATION_BUCKETS, SEASONS } from './categories';
import { collectCountedDays } from './countedDays';
import { rankCountries, type CountryStatistics } from './countryStatistics';
import { mergeRanges, splitRangeByMonth, type MonthSegment } from './dayRanges';
import type { StatisticsPeriod } from './period';

export interface StatisticsOptions extends StatisticsPeriod {
  /** They count only when `year` is null, and add no day or trip. */
  visitedCountries?: VisitedCountries;
  hemisphere?: Hemisphere;
}

interface YearTotal {
  year: number;
  dayCount: number;
}

/** docs/statistics.md defines each value. */
export interface Statistics {
  travelDayCount: number;
  longestTrip: Trip | null;
  longestTripDays: number;
  /** Not rounded. It is 0 when `tripCount` is 0. */
  averageTripDays: number;
  tripCount: number;
  countries: CountryStatistics[];
  countryCount: number;
  continents: Continent[];
  continentCount: number;
  /** From January to December. */
  daysByMonth: number[];
  /** Winter, spring, summer and autumn. */
  daysBySeason: number[];
  /** Every year from the first counted day to the end of the period. */
  daysByYear: YearTotal[];
  /** In the order of `DURATION_BUCKETS`. */
  tripsByDuration: number[];
  /** True when a trip is ongoing and the period includes `today`. */
  isTodayCounted: boolean;
}

function sumSegmentDays(segments: readonly MonthSegment[] = []): number {
  return sumBy(segments, (segment) => segment.dayCount);
}

function sumDaysByMonth(segments: readonly MonthSegment[]): number[] {
  const segmentsByMonth = groupBy(segments, (segment) => segment.monthIndex);
  return range(12).map((monthIndex) => sumSegmentDays(segmentsByMonth[monthIndex]));
}

function sumDaysBySeason(daysByMonth: readonly number[], hemisphere: Hemisphere): number[] {
  return SEASONS[hemisphere].map(({ monthIndexes }) =>
    sum(monthIndexes.map((monthIndex) => daysByMonth[monthIndex] ?? 0)),
  );
}

/** `segments` must be in ascending order. */
function sumDaysByYear(segments: readonly MonthSegment[], lastYear: number): YearTotal[] {
  const [firstSegment] = segments;
  if (!firstSegment) return [];
  const segmentsByYear = groupBy(segments, (segment) => segment.year);
  return range(firstSegment.year, lastYear + 1).map((year) => ({
    year,
    dayCount: sumSegmentDays(segmentsByYear[year]),
  }));
}

function countTripsByBucket(tripCountsByDuration: readonly number[]): number[] {
  return DURATION_BUCKETS.map(({ minDays, maxDays }) =>
    sum(compact(tripCountsByDuration.slice(minDays, maxDays + 1))),
  );
}

function sumTripDays(tripCountsByDuration: readonly number[]): number {
  return tripCountsByDuration.reduce(
    (total, tripCount, dayCount) => total + tripCount * dayCount,
    0,
  );
}

/** Computes every value from date ranges, so the cost per stop is independent of its length. */
export function computeStatistics(
  trips: readonly Trip[],
  { today, year, visitedCountries = {}, hemisphere = 'north' }: StatisticsOptions,
): Statistics {
  const { tripDays, daysByCountry } = collectCountedDays(trips, { today, year });
  const { longest, tripCountsByDuration } = tripDays;
  const tripCount = tripDays.startDays.length;
  const countries = rankCountries(daysByCountry, year === null ? visitedCountries : {});
  const continents = uniq(countries.map(({ countryCode }) => getContinent(countryCode)));
  const travelRanges = mergeRanges(tripDays);
  const segments = travelRanges.flatMap(splitRangeByMonth);
  const daysByMonth = sumDaysByMonth(segments);

  return {
    travelDayCount: sum(daysByMonth),
    longestTrip: longest?.trip ?? null,
    longestTripDays: longest?.dayCount ?? 0,
    averageTripDays: tripCount === 0 ? 0 : sumTripDays(tripCountsByDuration) / tripCount,
    tripCount,
    countries,
    countryCount: countries.length,
    continents,
    continentCount: continents.length,
    daysByMonth,
    daysBySeason: sumDaysBySeason(daysByMonth, hemisphere),
    daysByYear: sumDaysByYear(segments, year ?? getYear(today)),
    tripsByDuration: countTripsByBucket(tripCountsByDuration),
    isTodayCounted: travelRanges.at(-1)?.endDay === toDayNumber(today),
  };
}
