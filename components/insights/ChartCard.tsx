import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { describeChart, type Chart } from '@/lib/statistics/charts';
import { SPACING } from '@/lib/theme/metrics';

import { HorizontalBarChart } from './HorizontalBarChart';

/** The padding and border of `Card` on one side. */
export const CHART_CARD_INSET = 15;

interface ChartCardProps {
  chart: Chart;
  action?: ReactNode;
  /** Shown below the drawing, and omitted with it. */
  controls?: ReactNode;
  /** The drawing. With large text, horizontal bars replace it, because their labels can scale. */
  children: ReactNode;
}

export function ChartCard({ chart, action, controls, children }: ChartCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.headerRow}>
        <View style={[styles.heading, !isLargeText && layoutStyles.fill]}>
          <AppText role="heading" variant="cardTitle">
            {chart.title}
          </AppText>
          <AppText variant="caption" color="tertiaryLabel">
            {chart.summaryText}
          </AppText>
        </View>
        {action}
      </View>
      <View accessible role="img" aria-label={describeChart(chart)}>
        <View aria-hidden style={controls === undefined && styles.staticDrawing}>
          {isLargeText ? <HorizontalBarChart points={chart.points} /> : children}
        </View>
      </View>
      {!isLargeText && controls}
    </Card>
  );
}

const styles = StyleSheet.create({
  // gifted-charts lays out empty space below a chart, which must not extend the scroll range.
  card: { gap: SPACING.sm, overflow: 'hidden' },
  headerRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  heading: { gap: 2 },
  staticDrawing: { pointerEvents: 'none' },
});
