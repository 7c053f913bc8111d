import { useMemo } from 'react';

import { useStatistics } from '@/components/insights/useStatistics';
import { computeAchievements, type Achievements } from '@/lib/achievements/computeAchievements';

export function useAchievements(): Achievements {
  const allYearsStatistics = useStatistics(null);
  return useMemo(() => computeAchievements(allYearsStatistics), [allYearsStatistics]);
}
