import { useMemo } from 'react';

import { computeStatistics, type Statistics } from '@/lib/statistics/computeStatistics';
import { useToday, useTrips } from '@/store/hooks';

import { useFocusedValue } from './useFocusedValue';

/** Returns the statistics of `year`, or of all years for null. A hidden screen computes nothing. */
export function useStatistics(year: number | null): Statistics {
  const trips = useFocusedValue(useTrips());
  const today = useFocusedValue(useToday());
  return useMemo(() => computeStatistics(trips, { today, year }), [trips, today, year]);
}
