import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { describeUsagePeak } from '@/lib/stayLimits/limitText';
import { buildUsageSeries } from '@/lib/stayLimits/usageSeries';
import { SPACING } from '@/lib/theme/metrics';

import { PLOT_HEIGHT, UsagePlot } from './UsagePlot';

export function UsageChart({ limit }: { limit: StayLimit }): ReactNode {
  const { trips, today } = useFocusedTrips();
  const series = useMemo(() => buildUsageSeries(trips, limit, today), [trips, limit, today]);
  const [width, setWidth] = useState(0);
  if (series.peakPoint.usedDayCount === 0) return null;

  const peakText = describeUsagePeak(series.peakPoint, today);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        Days used, past and planned
      </AppText>
      <AppText variant="caption" color="tertiaryLabel">
        {peakText}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`Chart of days used against a limit of ${limit.maxDayCount}. Today: ${series.todayPoint.usedDayCount}. ${peakText}.`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && <UsagePlot series={series} maxDayCount={limit.maxDayCount} width={width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  plot: { height: PLOT_HEIGHT, marginTop: SPACING.xs },
});
