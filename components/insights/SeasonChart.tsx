import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { ChartText } from '@/components/ui/ChartText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { useAppColorScheme, useColors } from '@/components/ui/theme';
import type { SeasonName } from '@/lib/statistics/categories';
import type { ChartPoint } from '@/lib/statistics/charts';
import { formatNumber, pluralizeNoun } from '@/lib/text/formatCount';
import { CHART_COLORS } from '@/lib/theme/chartColors';
import { SPACING } from '@/lib/theme/metrics';
import { createDisplayStyle } from '@/lib/theme/typography';

const MAX_RADIUS = 80;
const RADIUS_TO_WIDTH_RATIO = 0.23;
const INNER_RADIUS_RATIO = 0.66;
const TOTAL_FONT_SIZE_RATIO = 0.37;

const SEASON_ICONS: Record<SeasonName, IconName> = {
  Winter: 'snow',
  Spring: 'flower',
  Summer: 'sunny',
  Autumn: 'leaf',
};

interface SeasonChartProps {
  points: readonly ChartPoint<SeasonName>[];
  width: number;
}

export function SeasonChart({ points, width }: SeasonChartProps): ReactNode {
  const colors = useColors();
  const seasonColors = CHART_COLORS[useAppColorScheme()].seasons;
  const radius = Math.min(MAX_RADIUS, Math.round(width * RADIUS_TO_WIDTH_RATIO));
  const dayCount = sumBy(points, (point) => point.value);
  const slices = points
    .filter(({ value }) => value > 0)
    .map(({ name, value }) => ({ value, color: seasonColors[name] }));

  return (
    <View style={styles.chart}>
      <View>
        <PieChart
          donut
          data={slices}
          radius={radius}
          innerRadius={Math.round(radius * INNER_RADIUS_RATIO)}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={2}
        />
        <View style={[StyleSheet.absoluteFill, styles.total]}>
          <ChartText color="label" style={createDisplayStyle(radius * TOTAL_FONT_SIZE_RATIO)}>
            {formatNumber(dayCount)}
          </ChartText>
          <ChartText>{pluralizeNoun(dayCount, 'day')}</ChartText>
        </View>
      </View>
      <View style={styles.legend}>
        {points.map(({ name, caption, value }) => {
          const color = value === 0 ? 'tertiaryLabel' : 'label';
          return (
            <View key={name} style={styles.legendRow}>
              <Icon name={SEASON_ICONS[name]} size={18} tintColor={seasonColors[name]} />
              <View style={layoutStyles.fill}>
                <AppText variant="caption" color={color} style={styles.seasonName}>
                  {name}
                </AppText>
                <ChartText style={styles.months}>{caption}</ChartText>
              </View>
              <ChartText color={color} style={styles.value}>
                {formatNumber(value)}
              </ChartText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: SPACING.xs,
  },
  total: { alignItems: 'center', justifyContent: 'center' },
  legend: { width: '47%', gap: SPACING.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  seasonName: { fontWeight: '600' },
  months: { textAlign: 'left' },
  value: createDisplayStyle(16),
});
