import { useScrollToTop } from 'expo-router';
import { memo, useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LimitCards } from '@/components/stayLimits/LimitCards';
import { StayLimitsLink } from '@/components/stayLimits/StayLimitsLink';
import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { ChipFilter } from '@/components/ui/ChipFilter';
import { layoutStyles } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { openPastTrip, openVisitedCountries } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStatistics, type StatisticsSelectors } from '@/components/world/useStatistics';
import { WorldCard } from '@/components/world/WorldCard';
import { listYears, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Hemisphere } from '@/lib/settings/settings';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { useSettings } from '@/store/hooks';

import { AchievementsLink } from './AchievementsLink';
import { EmptyInsights } from './EmptyInsights';
import { InsightCharts } from './InsightCharts';
import { PeriodNotes } from './PeriodNotes';
import { StatisticTiles } from './StatisticTiles';
import { useContentWidth } from './useContentWidth';

export function InsightsScreen(): ReactNode {
  const { trips, today } = useFocusedTrips();
  const { hemisphere } = useSettings();
  const selectors = useStatistics();
  return <InsightsContent trips={trips} today={today} hemisphere={hemisphere} {...selectors} />;
}

interface InsightsContentProps extends StatisticsSelectors {
  trips: readonly Trip[];
  today: CalendarDate;
  hemisphere: Hemisphere;
}

/** Memoised, because its parent renders on every save and focus change, also while hidden. */
const InsightsContent = memo(function InsightsContent({
  trips,
  today,
  hemisphere,
  selectStatistics,
  selectCountryStatuses,
}: InsightsContentProps): ReactNode {
  const years = useMemo(() => listYears(trips), [trips]);
  const [year, setYear] = useState<number | null>(null);
  if (year !== null && !years.includes(year)) setYear(null);

  const statistics = selectStatistics(year);
  const hasCountedDay = statistics.tripCount > 0;
  const hasOnlyMarkedCountries = !hasCountedDay && statistics.countryCount > 0;
  const { contentWidth, measureContainer } = useContentWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const charts = hasCountedDay && (
    <InsightCharts
      statistics={statistics}
      today={today}
      year={year}
      hemisphere={hemisphere}
      width={contentWidth}
    />
  );
  // The charts are most of the screen's render time and start below its visible part.
  const deferredCharts = useDeferredValue<ReactNode>(charts, null);

  function addCountries(): void {
    // Marked countries count only under All, so a selected year would hide the additions.
    setYear(null);
    openVisitedCountries();
  }

  return (
    <Screen>
      <ScreenHeader title="Insights" />
      {years.length > 0 && (
        <ChipFilter label="Year" options={years} selectedOption={year} onSelect={setYear} />
      )}
      <ScrollView
        ref={scrollViewRef}
        onLayout={measureContainer}
        contentContainerStyle={layoutStyles.grow}
      >
        <View style={[layoutStyles.contentColumn, styles.column]}>
          {hasCountedDay || hasOnlyMarkedCountries ? (
            <StatisticTiles statistics={statistics} year={year} width={contentWidth} />
          ) : (
            <EmptyInsights year={year} />
          )}
          <PeriodNotes year={year} isTodayCounted={statistics.isTodayCounted} />
          <WorldCard statuses={selectCountryStatuses(year)} onAddCountries={addCountries} />
          <LimitCards />
          <StayLimitsLink />
          <AchievementsLink allYearsStatistics={selectStatistics(null)} />
          {deferredCharts}
          {hasOnlyMarkedCountries && (
            <LinkCard
              icon="stats-chart-outline"
              title="Add a past trip"
              description="Trips add travel days and charts"
              onPress={openPastTrip}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
});
