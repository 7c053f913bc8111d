import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { MapMarker } from '@/lib/map/mapCanvas';
import { MIXED_STATUS_COLOR, STATUS_COLORS } from '@/lib/map/mapColors';
import { MARKER_SHAPES } from '@/lib/map/markerShape';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { STATUS_LABELS } from '@/lib/trips/tripText';

const STATUS_ENTRIES = [
  { label: STATUS_LABELS.upcoming, color: STATUS_COLORS.upcoming },
  { label: STATUS_LABELS.ongoing, color: STATUS_COLORS.ongoing },
  { label: STATUS_LABELS.completed, color: STATUS_COLORS.completed },
];
const MIXED_ENTRY = { label: 'Mixed', color: MIXED_STATUS_COLOR };

interface MapLegendProps {
  markers: readonly MapMarker[];
}

export function MapLegend({ markers }: MapLegendProps): ReactNode {
  const hasMixedCluster = markers.some(({ color }) => color === MIXED_STATUS_COLOR);
  const entries = hasMixedCluster ? [...STATUS_ENTRIES, MIXED_ENTRY] : STATUS_ENTRIES;
  return (
    <Card style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, MARKER_SHAPES[color], { backgroundColor: color }]} />
          <AppText variant="small" color="secondaryLabel" style={styles.label}>
            {label}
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
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  label: { fontWeight: '700' },
});
