import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { MapMarker } from '@/lib/map/mapCanvas';
import { formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { EmptyMapMessage } from './EmptyMapMessage';
import { MapLegend } from './MapLegend';

interface MapControlsProps {
  tripCount: number;
  visibleMarkers: readonly MapMarker[];
  onListTrips: () => void;
  onFitTrips: () => void;
}

/** The overlay of the Map tab. The bottom leading corner stays free for the provider's logo. */
export function MapControls({
  tripCount,
  visibleMarkers,
  onListTrips,
  onFitTrips,
}: MapControlsProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const visibleTripCount = sumBy(visibleMarkers, (marker) => marker.tripCount);
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      {tripCount > 0 ? (
        <>
          <MapLegend markers={visibleMarkers} />
          <View style={styles.buttons}>
            <IconButton icon="list-outline" label="List all trips" onPress={onListTrips} />
            <View style={styles.fitRow}>
              {visibleTripCount < tripCount && (
                <Card style={styles.tripCount}>
                  <AppText variant="small" color="secondaryLabel">
                    {formatNumber(visibleTripCount)} of {formatNumber(tripCount)} in view
                  </AppText>
                </Card>
              )}
              <IconButton icon="scan-outline" label="Fit all trips" onPress={onFitTrips} />
            </View>
          </View>
        </>
      ) : (
        <Card style={styles.emptyCard}>
          <ScrollView
            testID="empty-map-message"
            alwaysBounceVertical={false}
            style={styles.emptyScrollView}
          >
            <EmptyMapMessage />
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    pointerEvents: 'box-none',
  },
  buttons: {
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
  fitRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tripCount: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  emptyCard: {
    flexShrink: 1,
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: 'auto',
    marginBottom: SPACING.xl,
    padding: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  // With the default `flexGrow` of 1, Yoga expands the card over the whole map.
  emptyScrollView: { flexGrow: 0 },
});
