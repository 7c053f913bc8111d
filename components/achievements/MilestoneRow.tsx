import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getMilestoneProgress, type Milestone } from '@/lib/achievements/computeAchievements';
import { SPACING } from '@/lib/theme/metrics';

interface MilestoneRowProps {
  milestone: Milestone;
}

export function MilestoneRow({ milestone }: MilestoneRowProps): ReactNode {
  const { title, currentValue, targetValue } = milestone;
  const progress = getMilestoneProgress(milestone);
  const isReached = progress === 1;
  const statusText = isReached ? 'reached' : `${currentValue} of ${targetValue}`;
  return (
    <View accessible aria-label={`${title}: ${statusText}`} style={styles.milestone}>
      <View style={styles.titleRow}>
        <AppText variant={isReached ? 'label' : 'cardTitle'} style={layoutStyles.fill}>
          {title}
        </AppText>
        {isReached ? (
          <Icon name="checkmark-circle" size={17} color="primaryLabel" />
        ) : (
          <AppText variant="caption" color="tertiaryLabel">
            {statusText}
          </AppText>
        )}
      </View>
      <ProgressBar label={title} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
