import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAppColorScheme } from '@/components/ui/theme';
import { getMarkerStyle } from '@/lib/map/markerStyles';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { listLegendEntries } from '@/lib/statistics/worldSummary';
import { CHART_COLORS } from '@/lib/theme/chartColors';
import { SPACING } from '@/lib/theme/metrics';

const SYMBOL_SIZE = 9;

interface WorldLegendProps {
  statuses: CountryStatuses;
}

export function WorldLegend({ statuses }: WorldLegendProps): ReactNode {
  const statusColors = CHART_COLORS[useAppColorScheme()].countries;
  return (
    <View style={styles.legend}>
      {listLegendEntries(statuses).map(({ status, text }) => (
        <View key={status} style={styles.entry}>
          <View
            style={[
              styles.symbol,
              getMarkerStyle(status, SYMBOL_SIZE),
              { backgroundColor: statusColors[status] },
            ]}
          />
          <AppText variant="caption" color="secondaryLabel" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
  text: { flexShrink: 1 },
});
