import { memo, type ReactNode } from 'react';

import type { Hemisphere } from '@/lib/settings/settings';
import {
  buildCountryChart,
  buildDurationChart,
  buildMonthChart,
  buildRunningTotalChart,
  buildSeasonChart,
  buildYearChart,
} from '@/lib/statistics/charts';
import type { Statistics } from '@/lib/statistics/computeStatistics';
import type { StatisticsPeriod } from '@/lib/statistics/period';

import { CHART_CARD_INSET, ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { CountriesLink } from './CountriesLink';
import { HorizontalBarChart } from './HorizontalBarChart';
import { SeasonChart } from './SeasonChart';
import { TrendCard } from './TrendCard';

interface InsightChartsProps extends StatisticsPeriod {
  statistics: Statistics;
  hemisphere: Hemisphere;
  width: number;
}

export const InsightCharts = memo(function InsightCharts({
  statistics,
  today,
  year,
  hemisphere,
  width,
}: InsightChartsProps): ReactNode {
  const chartWidth = width - 2 * CHART_CARD_INSET;
  const countryChart = buildCountryChart(statistics);
  const monthChart = buildMonthChart(statistics);
  const trendChart =
    year === null
      ? buildYearChart(statistics)
      : buildRunningTotalChart(statistics, { today, year });
  const durationChart = buildDurationChart(statistics);
  const seasonChart = buildSeasonChart(statistics, { hemisphere });

  return (
    <>
      {/* A year can have only days at sea. */}
      {countryChart.points.length > 0 && (
        <ChartCard chart={countryChart} action={<CountriesLink year={year} />}>
          <HorizontalBarChart points={countryChart.points} />
        </ChartCard>
      )}
      <ChartCard chart={monthChart}>
        <ColumnChart points={monthChart.points} width={chartWidth} />
      </ChartCard>
      <TrendCard
        key={year}
        chart={trendChart}
        interval={year === null ? 'year' : 'month'}
        width={chartWidth}
      />
      <ChartCard chart={durationChart}>
        <ColumnChart points={durationChart.points} width={chartWidth} />
      </ChartCard>
      <ChartCard chart={seasonChart}>
        <SeasonChart points={seasonChart.points} width={chartWidth} />
      </ChartCard>
    </>
  );
});
