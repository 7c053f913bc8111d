import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { createThemedStyles } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describePoint, getMaxValue, type Chart } from '@/lib/statistics/charts';
import { formatCount } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  chart: Chart;
  /** The interval between two points. */
  interval: 'year' | 'month';
  width: number;
}

/**
 * A tap on the chart selects the nearest point. Points can be much closer than a touch target, so
 * two buttons also step through them, for a keyboard and a screen reader too.
 */
export function TrendCard({ chart, interval, width }: TrendCardProps): ReactNode {
  const styles = useStyles();
  const { points, unit } = chart;
  const [userSelectedName, setUserSelectedName] = useState<string>();
  const userSelectedPoint = points.find(({ name }) => name === userSelectedName);
  const maxValue = getMaxValue(points);
  const selectedPoint = userSelectedPoint ?? points.find(({ value }) => value === maxValue);
  useAnnouncement(userSelectedPoint && describePoint(userSelectedPoint, unit));
  if (!selectedPoint) return null;
  const selectedIndex = points.indexOf(selectedPoint);

  /** Wraps around, because a button disabled at either end would lose keyboard focus. */
  function selectIndex(index: number): void {
    setUserSelectedName(points.at(index % points.length)?.name);
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${interval}`}
        onPress={() => selectIndex(selectedIndex - 1)}
      />
      <View accessible aria-label={describePoint(selectedPoint, unit)} style={styles.selection}>
        <AppText variant="small" color="tertiaryLabel">
          {selectedPoint.name}
        </AppText>
        <AppText variant="detailValue">{formatCount(selectedPoint.value, unit)}</AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${interval}`}
        onPress={() => selectIndex(selectedIndex + 1)}
      />
    </View>
  );

  return (
    <ChartCard chart={chart} controls={points.length > 1 ? stepper : undefined}>
      <TrendChart
        points={points}
        width={width}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  selection: { flex: 1, alignItems: 'center' },
}));
