import { keyBy, partition } from 'es-toolkit';

import type { Continent } from '@/lib/countries/continents';
import { COUNTRIES, type Country } from '@/lib/countries/countries';
import type { Statistics } from '@/lib/statistics/computeStatistics';
import type { CountryStatistics } from '@/lib/statistics/countryStatistics';
import { formatCount } from '@/lib/text/formatCount';

export interface Badge {
  country: Country;
  /** Undefined until `country` has a counted day or is marked as visited. */
  visits: CountryStatistics | undefined;
}

export interface Milestone {
  title: string;
  currentValue: number;
  targetValue: number;
}

export interface Achievements {
  /** Both badge lists are ordered by country name. */
  earnedBadges: Badge[];
  unearnedBadges: Badge[];
  visitedContinents: Continent[];
  reachedMilestones: Milestone[];
  /** The nearest to completion first. */
  pendingMilestones: Milestone[];
}

const MILESTONE_GROUPS = [
  { key: 'countryCount', singular: 'country', plural: 'countries', targets: [1, 5, 10, 25, 50] },
  { key: 'travelDayCount', singular: 'travel day', plural: 'travel days', targets: [30, 100, 365] },
  { key: 'tripCount', singular: 'trip', plural: 'trips', targets: [10, 50] },
] as const;

export const MILESTONE_COUNT = MILESTONE_GROUPS.flatMap((group) => group.targets).length;

/** Returns a value from 0 to 1, where 1 means that the milestone is reached. */
export function getMilestoneProgress({ currentValue, targetValue }: Milestone): number {
  return Math.min(1, currentValue / targetValue);
}

function listMilestones(statistics: Statistics): Milestone[] {
  return MILESTONE_GROUPS.flatMap(({ key, singular, plural, targets }) =>
    targets.map((targetValue) => ({
      title: formatCount(targetValue, singular, plural),
      currentValue: statistics[key],
      targetValue,
    })),
  );
}

/** `allYearsStatistics` must be computed with `year: null`. */
export function computeAchievements(allYearsStatistics: Statistics): Achievements {
  const visitsByCode = keyBy(allYearsStatistics.countries, (visits) => visits.countryCode);
  const badges = COUNTRIES.map((country) => ({ country, visits: visitsByCode[country.code] }));
  const [earnedBadges, unearnedBadges] = partition(badges, ({ visits }) => visits !== undefined);
  const [reachedMilestones, pendingMilestones] = partition(
    listMilestones(allYearsStatistics),
    (milestone) => getMilestoneProgress(milestone) === 1,
  );
  pendingMilestones.sort(
    (first, second) => getMilestoneProgress(second) - getMilestoneProgress(first),
  );

  return {
    earnedBadges,
    unearnedBadges,
    visitedContinents: allYearsStatistics.continents,
    reachedMilestones,
    pendingMilestones,
  };
}
