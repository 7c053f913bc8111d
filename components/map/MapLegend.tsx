import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useAppColorScheme } from '@/components/ui/theme';
import type { StatusMarker } from '@/lib/map/mapCanvas';
import { MAP_COLORS } from '@/lib/map/mapColors';
import { getMarkerStyle, type MarkerStatus } from '@/lib/map/markerStyles';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { listLegendEntries } from '@/lib/statistics/worldSummary';
import { SPACING } from '@/lib/theme/metrics';
import { STATUS_LABELS } from '@/lib/trips/tripText';

const SYMBOL_SIZE = 10;

interface LegendEntryProps {
  symbolStyle: StyleProp<ViewStyle>;
  text: string;
}

function LegendEntry({ symbolStyle, text }: LegendEntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <View style={[styles.symbol, symbolStyle]} />
      <AppText variant="small" color="secondaryLabel" style={styles.label}>
        {text}
      </AppText>
    </View>
  );
}

function MarkerLegend({ markers }: { markers: readonly StatusMarker[] }): ReactNode {
  const statuses: MarkerStatus[] = ['upcoming', 'ongoing', 'completed'];
  if (markers.some(({ status }) => status === 'mixed')) statuses.push('mixed');
  return statuses.map((status) => (
    <LegendEntry
      key={status}
      symbolStyle={getMarkerStyle(status, SYMBOL_SIZE)}
      text={status === 'mixed' ? 'Mixed' : STATUS_LABELS[status]}
    />
  ));
}

function ShadingLegend({ countryStatuses }: { countryStatuses: CountryStatuses }): ReactNode {
  const { shading } = MAP_COLORS[useAppColorScheme()];
  if ([...countryStatuses.values()].every((status) => status === 'upcoming')) return null;
  return (
    <View style={styles.row}>
      {listLegendEntries(countryStatuses).map(
        ({ status, text }) =>
          status !== 'upcoming' && (
            <LegendEntry
              key={status}
              symbolStyle={[
                styles.swatch,
                { backgroundColor: shading[status], borderColor: shading[status] },
              ]}
              text={text}
            />
          ),
      )}
    </View>
  );
}

interface MapLegendProps {
  hasTrips: boolean;
  markers: readonly StatusMarker[];
  countryStatuses: CountryStatuses;
}

export function MapLegend({ hasTrips, markers, countryStatuses }: MapLegendProps): ReactNode {
  return (
    <Card style={[styles.row, styles.legend]}>
      {hasTrips && <MarkerLegend markers={markers} />}
      <ShadingLegend countryStatuses={countryStatuses} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
  swatch: { width: 16, borderRadius: 2, borderWidth: 1 },
  label: { flexShrink: 1, fontWeight: '700' },
});
