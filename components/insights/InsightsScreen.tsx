import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { listYears } from '@/lib/dates/calendarDate';
import { computeStatistics } from '@/lib/statistics/computeStatistics';
import { SPACING } from '@/lib/theme/metrics';

import { AchievementsLink } from './AchievementsLink';
import { EmptyInsights } from './EmptyInsights';
import { InsightCharts } from './InsightCharts';
import { OngoingTripCaption } from './OngoingTripCaption';
import { StatisticTiles } from './StatisticTiles';
import { useContentWidth } from './useContentWidth';
import { useStatistics } from './useStatistics';
import { YearSelector } from './YearSelector';

export function InsightsScreen(): ReactNode {
  const { trips, today } = useFocusedTrips();
  const years = useMemo(() => listYears(trips), [trips]);
  const [year, setYear] = useState<number | null>(null);
  if (year !== null && !years.includes(year)) setYear(null);

  const allYearsStatistics = useStatistics(null);
  const statistics = useMemo(
    () => (year === null ? allYearsStatistics : computeStatistics(trips, { today, year })),
    [allYearsStatistics, trips, today, year],
  );
  const { contentWidth, measureContainer } = useContentWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScreenHeader title="Insights" />
      {years.length > 0 && <YearSelector years={years} selectedYear={year} onSelect={setYear} />}
      <ScrollView
        ref={scrollViewRef}
        onLayout={measureContainer}
        contentContainerStyle={layoutStyles.grow}
      >
        <View style={[layoutStyles.contentColumn, styles.column]}>
          {statistics.tripCount === 0 ? (
            <EmptyInsights year={year} />
          ) : (
            <>
              <StatisticTiles statistics={statistics} width={contentWidth} />
              {statistics.isTodayCounted && <OngoingTripCaption />}
              <AchievementsLink allYearsStatistics={allYearsStatistics} />
              <InsightCharts
                statistics={statistics}
                today={today}
                year={year}
                width={contentWidth}
              />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
});
