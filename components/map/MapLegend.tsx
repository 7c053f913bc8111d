import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { STATUS_COLORS } from '@/lib/map/mapColors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { TripStatus } from '@/lib/trips/tripStatus';
import { STATUS_LABELS } from '@/lib/trips/tripText';

const LEGEND_STATUSES: readonly TripStatus[] = ['upcoming', 'ongoing', 'completed'];

export function MapLegend(): ReactNode {
  return (
    <Card style={styles.legend}>
      {LEGEND_STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: STATUS_COLORS[status] }]} />
          <AppText variant="small" color="secondaryLabel" style={styles.label}>
            {STATUS_LABELS[status]}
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
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
  label: { fontWeight: '700' },
});
