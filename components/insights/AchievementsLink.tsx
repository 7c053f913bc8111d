import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkCard } from '@/components/ui/LinkCard';
import { computeAchievements, MILESTONE_COUNT } from '@/lib/achievements/computeAchievements';
import type { Statistics } from '@/lib/statistics/computeStatistics';
import { formatCount } from '@/lib/text/formatCount';

interface AchievementsLinkProps {
  allYearsStatistics: Statistics;
}

export function AchievementsLink({ allYearsStatistics }: AchievementsLinkProps): ReactNode {
  const { earnedBadges, reachedMilestones } = computeAchievements(allYearsStatistics);
  const badgeText = formatCount(earnedBadges.length, 'badge');
  return (
    <LinkCard
      icon="trophy-outline"
      title="Achievements"
      description={`${badgeText} · ${reachedMilestones.length} of ${MILESTONE_COUNT} milestones`}
      onPress={() => router.navigate('/achievements')}
    />
  );
}
