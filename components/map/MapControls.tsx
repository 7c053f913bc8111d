import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { openVisitedCountries } from '@/components/ui/navigation';
import { countMarkerTrips, type TripMarker } from '@/lib/map/markers';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { EmptyMapMessage } from './EmptyMapMessage';
import { MapLegend } from './MapLegend';

interface MapControlsProps {
  tripCount: number;
  countryStatuses: CountryStatuses;
  visibleMarkers: readonly TripMarker[];
  onListTrips: () => void;
  onFit: () => void;
}

/** The overlay of the Map tab. The bottom leading corner stays free for the provider's logo. */
export function MapControls({
  tripCount,
  countryStatuses,
  visibleMarkers,
  onListTrips,
  onFit,
}: MapControlsProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const visibleTripCount = countMarkerTrips(visibleMarkers);
  const hasTrips = tripCount > 0;
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      {hasTrips || countryStatuses.size > 0 ? (
        <>
          <MapLegend
            hasTrips={hasTrips}
            markers={visibleMarkers}
            countryStatuses={countryStatuses}
          />
          <View style={styles.buttons}>
            <IconButton
              icon="list-outline"
              label={hasTrips ? 'List all trips' : 'List visited countries'}
              onPress={hasTrips ? onListTrips : () => openVisitedCountries()}
            />
            <View style={styles.fitRow}>
              {visibleTripCount < tripCount && (
                <Card style={styles.tripCount}>
                  <AppText variant="small" color="secondaryLabel">
                    {formatNumber(visibleTripCount)} of {formatNumber(tripCount)} in view
                  </AppText>
                </Card>
              )}
              <IconButton
                icon="scan-outline"
                label={hasTrips ? 'Fit all trips' : 'Fit visited countries'}
                onPress={onFit}
              />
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
