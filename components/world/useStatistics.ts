import { isEqual, memoize } from 'es-toolkit';
import { useMemo } from 'react';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { useFocusedValue } from '@/components/ui/useFocusedValue';
import {
  computeStatistics,
  type Statistics,
  type StatisticsOptions,
} from '@/lib/statistics/computeStatistics';
import { getCountryStatuses, type CountryStatuses } from '@/lib/statistics/countryStatuses';
import type { Trip } from '@/lib/trips/trip';
import { useSettings } from '@/store/hooks';

/** A null `year` selects all years. */
export interface StatisticsSelectors {
  selectStatistics: (year: number | null) => Statistics;
  selectCountryStatuses: (year: number | null) => CountryStatuses;
}

type SelectorOptions = Omit<StatisticsOptions, 'year'>;

const cacheByTrips = new WeakMap<
  readonly Trip[],
  { options: SelectorOptions; selectors: StatisticsSelectors }
>();

function getSelectors(trips: readonly Trip[], options: SelectorOptions): StatisticsSelectors {
  const cacheEntry = cacheByTrips.get(trips);
  if (cacheEntry && isEqual(cacheEntry.options, options)) return cacheEntry.selectors;

  const selectStatistics = memoize((year: number | null) =>
    computeStatistics(trips, { ...options, year }),
  );
  const selectCountryStatuses = memoize((year: number | null) =>
    getCountryStatuses(trips, selectStatistics(year), { today: options.today, year }),
  );
  const selectors = { selectStatistics, selectCountryStatuses };
  cacheByTrips.set(trips, { options, selectors });
  return selectors;
}

/** Each year is computed on first use, once for all screens. A hidden screen keeps its last values. */
export function useStatistics(): StatisticsSelectors {
  const { trips, today } = useFocusedTrips();
  const { visitedCountries, hemisphere } = useFocusedValue(useSettings());
  return useMemo(
    () => getSelectors(trips, { today, visitedCountries, hemisphere }),
    [trips, today, visitedCountries, hemisphere],
  );
}
