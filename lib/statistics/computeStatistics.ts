import { countBy, groupBy, range, sum, sumBy, uniq } from 'es-toolkit';

import { getContinent, type Continent } from '@/lib/countries/continents';
import { getYear, toDayNumber } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

import { DURATION_BUCKETS, SEASONS } from './categories';
import { clipTrips, findLongestTrip, type StatisticsPeriod } from './countedTrips';
import { rankCountries, type CountryStatistics } from './countryStatistics';
import { getRangeLength, mergeRanges, splitRangeByMonth, type MonthSegment } from './dayRanges';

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
  /** In the order of `SEASONS`. */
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

function sumDaysBySeason(daysByMonth: readonly number[]): number[] {
  return SEASONS.map(({ monthIndexes }) =>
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

function countTripsByDuration(durations: readonly number[]): number[] {
  const countsByBucketIndex = countBy(durations, (duration) =>
    DURATION_BUCKETS.findIndex(({ maxDays }) => duration <= maxDays),
  );
  return DURATION_BUCKETS.map((_, index) => countsByBucketIndex[index] ?? 0);
}

/** Computes every value from date ranges, so the cost per trip is independent of its length. */
export function computeStatistics(trips: readonly Trip[], period: StatisticsPeriod): Statistics {
  const countedTrips = clipTrips(trips, period);
  const durations = countedTrips.map(getRangeLength);
  const longestCountedTrip = findLongestTrip(countedTrips);
  const countries = rankCountries(countedTrips);
  const continents = uniq(countries.map(({ countryCode }) => getContinent(countryCode)));
  const travelRanges = mergeRanges(countedTrips);
  const segments = travelRanges.flatMap(splitRangeByMonth);
  const daysByMonth = sumDaysByMonth(segments);

  return {
    travelDayCount: sum(daysByMonth),
    longestTrip: longestCountedTrip?.trip ?? null,
    longestTripDays: longestCountedTrip ? getRangeLength(longestCountedTrip) : 0,
    averageTripDays: durations.length === 0 ? 0 : sum(durations) / durations.length,
    tripCount: countedTrips.length,
    countries,
    countryCount: countries.length,
    continents,
    continentCount: continents.length,
    daysByMonth,
    daysBySeason: sumDaysBySeason(daysByMonth),
    daysByYear: sumDaysByYear(segments, period.year ?? getYear(period.today)),
    tripsByDuration: countTripsByDuration(durations),
    isTodayCounted: travelRanges.at(-1)?.endDay === toDayNumber(period.today),
  };
}
