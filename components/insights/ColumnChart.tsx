import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { ChartText, DIGIT_WIDTH_RATIO } from '@/components/ui/ChartText';
import { useAppColorScheme, useColors } from '@/components/ui/theme';
import { getMaxValue, type ChartPoint } from '@/lib/statistics/charts';
import { formatNumber } from '@/lib/text/formatCount';
import { CHART_COLORS } from '@/lib/theme/chartColors';
import { createDisplayStyle } from '@/lib/theme/typography';

import { PLOT_BASELINE, PLOT_PROPS } from './plotLayout';

const BAR_WIDTH_RATIO = 0.78;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 3;
const MIN_VALUE_GAP = 4;
const MAX_VALUE_FONT_SIZE = 14;
/** The column width below which a three-letter label does not fit. */
const MIN_LABEL_WIDTH = 26;

interface ColumnChartProps {
  points: readonly ChartPoint[];
  width: number;
}

export function ColumnChart({ points, width }: ColumnChartProps): ReactNode {
  const colors = useColors();
  const chartColors = CHART_COLORS[useAppColorScheme()];
  const maxValue = getMaxValue(points);
  const columnWidth = width / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const spacing = columnWidth - barWidth;
  const fittedFontSize =
    (columnWidth - MIN_VALUE_GAP) / (formatNumber(maxValue).length * DIGIT_WIDTH_RATIO);
  const valueStyle = createDisplayStyle(Math.min(MAX_VALUE_FONT_SIZE, fittedFontSize));

  function createBar({ value }: ChartPoint): barDataItem {
    if (value === 0) return { value, frontColor: colors.separator };
    const isMaximum = value === maxValue;
    return {
      value,
      frontColor: isMaximum ? chartColors.highlight : chartColors.bar,
      topLabelComponent: () => (
        <ChartText color={isMaximum ? 'label' : 'tertiaryLabel'} style={valueStyle}>
          {formatNumber(value)}
        </ChartText>
      ),
    };
  }

  return (
    <View>
      {/* A margin centres the bars, because gifted-charts applies `initialSpacing` twice. */}
      <View style={[styles.plot, { marginLeft: spacing / 2 }]}>
        <BarChart
          {...PLOT_PROPS}
          data={points.map(createBar)}
          width={width}
          maxValue={maxValue}
          barWidth={barWidth}
          spacing={spacing}
          initialSpacing={0}
          minHeight={MIN_BAR_HEIGHT}
          barBorderRadius={5}
          topLabelContainerStyle={[styles.valueLabel, { width: columnWidth, left: -spacing / 2 }]}
          disablePress
        />
      </View>
      <View style={styles.axis}>
        {points.map(({ name, label, shortLabel = label, caption, value }) => (
          <ChartText
            key={name}
            color={value === maxValue ? 'label' : 'tertiaryLabel'}
            style={[styles.axisLabel, value === maxValue && styles.maximumAxisLabel]}
          >
            {columnWidth < MIN_LABEL_WIDTH ? shortLabel : label}
            {caption !== undefined && `\n${caption}`}
          </ChartText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_BASELINE },
  valueLabel: { top: -22, height: 20 },
  axis: { flexDirection: 'row', marginTop: 6 },
  axisLabel: { flex: 1 },
  maximumAxisLabel: { fontWeight: '700' },
});
