import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { MapMarker } from '@/lib/map/mapCanvas';
import { getMarkerStyle, type MarkerStatus } from '@/lib/map/markerStyles';
import { SPACING } from '@/lib/theme/metrics';
import { STATUS_LABELS } from '@/lib/trips/tripText';

const SYMBOL_SIZE = 10;

interface MapLegendProps {
  markers: readonly MapMarker[];
}

export function MapLegend({ markers }: MapLegendProps): ReactNode {
  const statuses: MarkerStatus[] = ['upcoming', 'ongoing', 'completed'];
  if (markers.some(({ status }) => status === 'mixed')) statuses.push('mixed');
  return (
    <Card style={styles.legend}>
      {statuses.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={[styles.symbol, getMarkerStyle(status, SYMBOL_SIZE)]} />
          <AppText variant="small" color="secondaryLabel" style={styles.label}>
            {status === 'mixed' ? 'Mixed' : STATUS_LABELS[status]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    columnGap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
  label: { fontWeight: '700' },
});
