import { useMemo } from 'react';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { computeStatistics, type Statistics } from '@/lib/statistics/computeStatistics';

/** Returns the statistics of `year`, or of all years for null. A hidden screen computes nothing. */
export function useStatistics(year: number | null): Statistics {
  const { trips, today } = useFocusedTrips();
  return useMemo(() => computeStatistics(trips, { today, year }), [trips, today, year]);
}
