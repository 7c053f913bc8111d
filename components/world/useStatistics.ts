import { memoize } from 'es-toolkit';
import { useMemo } from 'react';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { useFocusedValue } from '@/components/ui/useFocusedValue';
import { computeStatistics, type Statistics } from '@/lib/statistics/computeStatistics';
import { getCountryStatuses, type CountryStatuses } from '@/lib/statistics/countryStatuses';
import { useSettings } from '@/store/hooks';

/** A null `year` selects all years. */
export interface StatisticsSelectors {
  selectStatistics: (year: number | null) => Statistics;
  selectCountryStatuses: (year: number | null) => CountryStatuses;
}

/** Each year is computed on first use and cached. A hidden screen keeps its last values. */
export function useStatistics(): StatisticsSelectors {
  const { trips, today } = useFocusedTrips();
  const { visitedCountries, hemisphere } = useFocusedValue(useSettings());
  return useMemo(() => {
    const selectStatistics = memoize((year: number | null) =>
      computeStatistics(trips, { today, year, visitedCountries, hemisphere }),
    );
    const selectCountryStatuses = memoize((year: number | null) =>
      getCountryStatuses(trips, selectStatistics(year), { today, year }),
    );
    return { selectStatistics, selectCountryStatuses };
  }, [trips, today, visitedCountries, hemisphere]);
}
