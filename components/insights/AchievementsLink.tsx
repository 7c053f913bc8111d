import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAchievements } from '@/components/achievements/useAchievements';
import { LinkCard } from '@/components/ui/LinkCard';
import { MILESTONE_COUNT } from '@/lib/achievements/computeAchievements';
import { formatCount } from '@/lib/text/formatCount';

export function AchievementsLink(): ReactNode {
  const { earnedBadges, reachedMilestones } = useAchievements();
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
