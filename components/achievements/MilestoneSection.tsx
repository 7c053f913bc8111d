import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsLargeText } from '@/components/ui/theme';
import { MILESTONE_COUNT, type Achievements } from '@/lib/achievements/computeAchievements';

import { MilestoneRow } from './MilestoneRow';

type MilestoneSectionProps = Pick<Achievements, 'reachedMilestones' | 'pendingMilestones'>;

/** Pending milestones at full width, then the reached ones in two columns. */
export function MilestoneSection({
  reachedMilestones,
  pendingMilestones,
}: MilestoneSectionProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeader
        title="Milestones"
        detail={`${reachedMilestones.length} of ${MILESTONE_COUNT}`}
      />
      <RowGroup>
        {pendingMilestones.length > 0 && (
          <View style={styles.group}>
            {pendingMilestones.map((milestone) => (
              <MilestoneRow key={milestone.title} milestone={milestone} />
            ))}
          </View>
        )}
        {reachedMilestones.length > 0 && (
          <View style={[styles.group, !isLargeText && styles.grid]}>
            {reachedMilestones.map((milestone) => (
              <View key={milestone.title} style={!isLargeText && styles.cell}>
                <MilestoneRow milestone={milestone} />
              </View>
            ))}
          </View>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 14, padding: 14, paddingBottom: 18 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '47.5%', justifyContent: 'flex-end' },
});
