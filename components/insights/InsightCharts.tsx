import { memo, type ReactNode } from 'react';

import {
  buildCountryChart,
  buildDurationChart,
  buildMonthChart,
  buildRunningTotalChart,
  buildSeasonChart,
  buildYearChart,
} from '@/lib/statistics/charts';
import type { Statistics } from '@/lib/statistics/computeStatistics';
import type { StatisticsPeriod } from '@/lib/statistics/countedTrips';

import { CHART_CARD_INSET, ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { CountriesLink } from './CountriesLink';
import { HorizontalBarChart } from './HorizontalBarChart';
import { SeasonChart } from './SeasonChart';
import { TrendChart } from './TrendChart';

/** The chart width below which twelve three-letter month labels do not fit. */
const MIN_MONTH_ABBREVIATION_WIDTH = 310;

interface InsightChartsProps extends StatisticsPeriod {
  statistics: Statistics;
  width: number;
}

export const InsightCharts = memo(function InsightCharts({
  statistics,
  today,
  year,
  width,
}: InsightChartsProps): ReactNode {
  const chartWidth = width - 2 * CHART_CARD_INSET;
  const monthLabelLength = chartWidth < MIN_MONTH_ABBREVIATION_WIDTH ? 1 : 3;
  const countryChart = buildCountryChart(statistics);
  const monthChart = buildMonthChart(statistics);
  const trendChart =
    year === null
      ? buildYearChart(statistics)
      : buildRunningTotalChart(statistics, { today, year });
  const durationChart = buildDurationChart(statistics);
  const seasonChart = buildSeasonChart(statistics);

  return (
    <>
      <ChartCard chart={countryChart} action={<CountriesLink year={year} />}>
        <HorizontalBarChart points={countryChart.points} />
      </ChartCard>
      <ChartCard chart={monthChart}>
        <ColumnChart
          points={monthChart.points}
          width={chartWidth}
          formatLabel={(label) => label.slice(0, monthLabelLength)}
        />
      </ChartCard>
      <ChartCard chart={trendChart}>
        <TrendChart points={trendChart.points} width={chartWidth} />
      </ChartCard>
      <ChartCard chart={durationChart}>
        <ColumnChart
          points={durationChart.points}
          width={chartWidth}
          formatLabel={(label) => label.replace(' ', '\n')}
        />
      </ChartCard>
      <ChartCard chart={seasonChart}>
        <SeasonChart points={seasonChart.points} width={chartWidth} />
      </ChartCard>
    </>
  );
});
