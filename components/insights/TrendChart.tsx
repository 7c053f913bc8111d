import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import { ChartText } from '@/components/ui/ChartText';
import { useAppColorScheme, useColors } from '@/components/ui/theme';
import { buildValueAxis, selectLabelIndexes } from '@/lib/statistics/chartAxes';
import { getMaxValue, type ChartPoint } from '@/lib/statistics/charts';
import { CHART_COLORS } from '@/lib/theme/chartColors';

import { PLOT_BASELINE, PLOT_HEIGHT, PLOT_PROPS } from './plotLayout';
import { TrendMarker } from './TrendMarker';

const VALUE_AXIS_WIDTH = 26;
const LABEL_WIDTH = 38;
/** The point spacings below which adjacent markers, or their values, would overlap. */
const MIN_MARKER_SPACING = 14;
const MIN_VALUE_SPACING = 32;

interface TrendChartProps {
  points: readonly ChartPoint[];
  width: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TrendChart({ points, width, selectedIndex, onSelect }: TrendChartProps): ReactNode {
  const colors = useColors();
  const lineColor = CHART_COLORS[useAppColorScheme()].highlight;
  const axis = buildValueAxis(getMaxValue(points));
  const tickValues = range(0, axis.maxValue + 1, axis.stepValue);

  const lineWidth = width - VALUE_AXIS_WIDTH - LABEL_WIDTH;
  const hasLine = points.length > 1;
  const spacing = hasLine ? lineWidth / (points.length - 1) : lineWidth;
  const firstX = VALUE_AXIS_WIDTH + LABEL_WIDTH / 2 + (hasLine ? 0 : lineWidth / 2);
  const getX = (index: number): number => firstX + index * spacing;
  const getY = (value: number): number => PLOT_BASELINE - (value / axis.maxValue) * PLOT_HEIGHT;

  function selectNearestPoint({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    onSelect(clamp(Math.round((locationX - firstX) / spacing), 0, points.length - 1));
  }

  return (
    <View style={styles.chart}>
      <Svg width={width} height={PLOT_BASELINE + 1} style={StyleSheet.absoluteFill}>
        {tickValues.map((value) => (
          <Line
            key={value}
            x1={VALUE_AXIS_WIDTH}
            x2={width}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.separator}
            strokeDasharray={value === 0 ? undefined : '3 4'}
          />
        ))}
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={getY(points[selectedIndex]?.value ?? 0)}
          y2={PLOT_BASELINE}
          stroke={lineColor}
          strokeDasharray="2 3"
        />
      </Svg>
      {hasLine && (
        <LineChart
          {...PLOT_PROPS}
          data={points.map(({ value }) => ({ value }))}
          width={width}
          initialSpacing={firstX}
          spacing={spacing}
          maxValue={axis.maxValue}
          stepValue={axis.stepValue}
          noOfSections={axis.sectionCount}
          color={lineColor}
          thickness={2.5}
          hideDataPoints
          areaChart
          startFillColor={lineColor}
          endFillColor={lineColor}
          startOpacity={0.3}
          endOpacity={0.02}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        {tickValues.map((value) => (
          <ChartText key={value} style={[styles.tickLabel, { top: getY(value) }]}>
            {value}
          </ChartText>
        ))}
        {selectLabelIndexes(points.length, spacing, LABEL_WIDTH, selectedIndex).map((index) => (
          <ChartText key={index} style={[styles.pointLabel, { left: getX(index) }]}>
            {points[index]?.label}
          </ChartText>
        ))}
        {points.map(({ name, value }, index) => {
          const isSelected = index === selectedIndex;
          if (!isSelected && spacing < MIN_MARKER_SPACING) return null;
          return (
            <TrendMarker
              key={name}
              x={getX(index)}
              y={getY(value)}
              value={value}
              isSelected={isSelected}
              hasLabel={isSelected || (spacing >= MIN_VALUE_SPACING && value > 0)}
            />
          );
        })}
      </View>
      {/* `locationX` is relative to the touched view, so the responder has no children. */}
      <View
        testID="trend-touch-area"
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_BASELINE + 22 },
  tickLabel: {
    position: 'absolute',
    width: VALUE_AXIS_WIDTH - 3,
    marginTop: -7,
    textAlign: 'left',
  },
  pointLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
