import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';

import { ChartText } from '@/components/ui/ChartText';
import { useColors } from '@/components/ui/theme';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { UsagePoint, UsageSeries } from '@/lib/stayLimits/usageSeries';
import { formatNumber } from '@/lib/text/formatCount';

export const PLOT_HEIGHT = 148;

/** The space for the limit's label above the lines, and for the dates below them. */
const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 56;
const BASELINE_Y = PLOT_HEIGHT - LABEL_HEIGHT - 2;
const MARKER_RADIUS = 5;
const MIN_BREACH_WIDTH = 2;

interface UsagePlotProps {
  series: UsageSeries;
  maxDayCount: number;
  width: number;
}

function formatMonth(day: number): string {
  return formatDate(toCalendarDate(day), 'MMM YYYY');
}

/** A solid line up to today, a dashed line after it, and a band behind each breach. */
export function UsagePlot({ series, maxDayCount, width }: UsagePlotProps): ReactNode {
  const colors = useColors();
  const { startDay, endDay, points, todayPoint, peakPoint, breachRanges } = series;
  const axisMax = Math.max(maxDayCount, peakPoint.usedDayCount);

  function getX(day: number): number {
    return MARKER_RADIUS + ((day - startDay) / (endDay - startDay)) * (width - 2 * MARKER_RADIUS);
  }

  function getY(dayCount: number): number {
    return BASELINE_Y - (dayCount / axisMax) * (BASELINE_Y - LABEL_HEIGHT);
  }

  function formatVertices(usagePoints: readonly UsagePoint[]): string {
    return usagePoints
      .map(({ day, usedDayCount }) => `${getX(day)},${getY(usedDayCount)}`)
      .join(' ');
  }

  const pastVertices = formatVertices(points.filter(({ day }) => day <= todayPoint.day));
  const plannedVertices = formatVertices(points.filter(({ day }) => day >= todayPoint.day));
  const lineProps = {
    fill: 'none',
    stroke: colors.primaryLabel,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  } as const;
  const todayX = getX(todayPoint.day);
  const limitY = getY(maxDayCount);
  const todayLabelX = clamp(todayX - LABEL_WIDTH / 2, -LABEL_WIDTH / 5, width - LABEL_WIDTH);

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Polygon
          points={`${getX(startDay)},${BASELINE_Y} ${pastVertices} ${todayX},${BASELINE_Y}`}
          fill={colors.primaryContainer}
        />
        {breachRanges.map((range) => (
          <Rect
            key={range.startDay}
            x={getX(range.startDay - 1)}
            y={LABEL_HEIGHT}
            width={Math.max(MIN_BREACH_WIDTH, getX(range.endDay) - getX(range.startDay - 1))}
            height={BASELINE_Y - LABEL_HEIGHT}
            fill={colors.destructive}
            fillOpacity={0.3}
          />
        ))}
        <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.separator} />
        <Line x2={width} y1={limitY} y2={limitY} stroke={colors.error} />
        <Polyline points={pastVertices} {...lineProps} />
        <Polyline points={plannedVertices} strokeDasharray="4 4" {...lineProps} />
        <Circle
          cx={todayX}
          cy={getY(todayPoint.usedDayCount)}
          r={MARKER_RADIUS}
          fill={colors.primaryLabel}
        />
      </Svg>
      <ChartText color="error" style={[styles.limitLabel, { top: limitY - LABEL_HEIGHT }]}>
        Limit {formatNumber(maxDayCount)}
      </ChartText>
      {todayLabelX >= LABEL_WIDTH && (
        <ChartText style={[styles.dateLabel, { left: 0 }]}>{formatMonth(startDay)}</ChartText>
      )}
      <ChartText
        color="secondaryLabel"
        style={[styles.dateLabel, styles.todayLabel, { left: todayLabelX }]}
      >
        Today
      </ChartText>
      {todayLabelX + 2 * LABEL_WIDTH <= width && (
        <ChartText style={[styles.dateLabel, { right: 0 }]}>{formatMonth(endDay)}</ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  limitLabel: { position: 'absolute', left: 0, fontWeight: '700' },
  dateLabel: { position: 'absolute', bottom: 0 },
  todayLabel: { width: LABEL_WIDTH, fontWeight: '700' },
});
