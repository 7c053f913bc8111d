import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth } from '@/components/insights/useContentWidth';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useStatistics } from '@/components/world/useStatistics';
import { computeAchievements } from '@/lib/achievements/computeAchievements';
import { SPACING } from '@/lib/theme/metrics';

import { ContinentSection } from './ContinentSection';
import { CountryBadge } from './CountryBadge';
import { MilestoneSection } from './MilestoneSection';

/** Fits the longest word of any country name at the default text size. */
const MIN_COLUMN_WIDTH = 85;
const MIN_COLUMN_COUNT = 2;

export function AchievementsScreen(): ReactNode {
  const { earnedBadges, unearnedBadges, visitedContinents, reachedMilestones, pendingMilestones } =
    computeAchievements(useStatistics().selectStatistics(null));
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { contentWidth, measureContainer } = useContentWidth();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)),
  );

  return (
    <Screen>
      <ScreenHeader title="Achievements" hasBackButton />
      <View onLayout={measureContainer} style={layoutStyles.fill}>
        <FlashList
          data={chunk([...earnedBadges, ...unearnedBadges], columnCount)}
          contentContainerStyle={{ paddingBottom: bottom }}
          renderItem={({ item: badges }) => (
            <View style={[layoutStyles.contentColumn, styles.badgeRow]}>
              {badges.map((badge, columnIndex) => (
                <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
                  <CountryBadge {...badge} />
                </View>
              ))}
            </View>
          )}
          ListHeaderComponent={
            <View style={[layoutStyles.contentColumn, styles.header]}>
              <ContinentSection visitedContinents={visitedContinents} />
              <MilestoneSection
                reachedMilestones={reachedMilestones}
                pendingMilestones={pendingMilestones}
              />
              <SectionHeader title="Country badges" detail={`${earnedBadges.length} earned`} />
              {unearnedBadges.length > 0 && (
                <AppText variant="caption" color="tertiaryLabel" style={styles.hint}>
                  Been somewhere already? Tap its grey badge.
                </AppText>
              )}
            </View>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  hint: { marginTop: -SPACING.sm },
  badgeRow: { flexDirection: 'row', paddingBottom: SPACING.lg },
});
