import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { OptionRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { SPACING } from '@/lib/theme/metrics';
import { findPinnedTrip } from '@/lib/trips/featuredTrip';
import { sortTrips } from '@/lib/trips/sortTrips';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { formatSchedule } from '@/lib/trips/tripText';
import { useToday, useTrips } from '@/store/hooks';

interface WidgetTripPickerProps {
  /** Null, or the id of a trip that has ended or is deleted, selects Automatic. */
  selectedTripId: string | null;
  automaticDescription?: string;
  footnote: string;
  onSelect: (tripId: string | null) => Promise<void>;
}

/** Offers the automatic choice, then every ongoing and upcoming trip by date. */
export function WidgetTripPicker({
  selectedTripId,
  automaticDescription = 'The trip you’re on, or the next one',
  footnote,
  onSelect,
}: WidgetTripPickerProps): ReactNode {
  const trips = useTrips();
  const today = useToday();
  const selectedTrip = findPinnedTrip(trips, selectedTripId, today);
  const selectableTrips = useMemo(() => {
    const activeTrips = trips.filter((trip) => getTripStatus(trip, today) !== 'completed');
    return sortTrips(activeTrips, 'dateAsc');
  }, [trips, today]);
  const selectAction = useAsyncAction(onSelect);

  return (
    <>
      {selectAction.error && (
        <View style={styles.banner}>
          <FailureBanner error={selectAction.error} />
        </View>
      )}
      <FlashList
        data={selectableTrips}
        keyExtractor={(trip) => trip.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <OptionRow
            emoji="✨"
            title="Automatic"
            description={automaticDescription}
            isSelected={!selectedTrip}
            onPress={() => selectAction.runAction(null)}
          />
        }
        renderItem={({ item: trip }) => (
          <OptionRow
            emoji={trip.emoji}
            title={trip.title}
            description={formatSchedule(trip, today)}
            isSelected={trip === selectedTrip}
            onPress={() => selectAction.runAction(trip.id)}
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="tertiaryLabel" style={styles.footnote}>
            {selectableTrips.length === 0
              ? 'Add an upcoming trip and you can choose it here.'
              : footnote}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
  list: { padding: SPACING.xs },
  footnote: { padding: 14 },
});
