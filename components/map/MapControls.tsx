import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { openNewTrip } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';
import { formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { MapLegend } from './MapLegend';

export function EmptyMapMessage(): ReactNode {
  return (
    <StateMessage
      title="Your map is waiting"
      description="Every trip gets a marker, and the countries you’ve been to are shaded."
    >
      <Button label="Add a trip" onPress={openNewTrip} />
    </StateMessage>
  );
}

interface MapControlsProps {
  tripCount: number;
  visibleTripCount: number;
  onListTrips: () => void;
  onFitTrips: () => void;
}

/** What floats over the Map tab. The bottom leading corner stays free for the provider's logo. */
export function MapControls({
  tripCount,
  visibleTripCount,
  onListTrips,
  onFitTrips,
}: MapControlsProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      {tripCount > 0 ? (
        <>
          <MapLegend />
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
          <ScrollView alwaysBounceVertical={false}>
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
});
