import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripConflicts } from '@/components/conflicts/TripConflicts';
import { DetailMap } from '@/components/map/DetailMap';
import { TripNotFoundScreen } from '@/components/root/NotFoundScreen';
import { TripLimitWarnings } from '@/components/stayLimits/TripLimitWarnings';
import { DELETE_FAILURE_MESSAGE, DeleteTripSheet } from '@/components/trips/DeleteTripSheet';
import { Banner } from '@/components/ui/Banner';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { playDeletionHaptic } from '@/components/ui/haptics';
import { layoutStyles } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack, openDuplicateTrip, openLimit } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { createThemedStyles } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { ShowOnWidgetRow } from '@/components/widgets/ShowOnWidgetRow';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { useIsTripReadOnly, useToday, useTrip } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { DetailHeader } from './DetailHeader';
import { DetailToolbar } from './DetailToolbar';
import { TripDates } from './TripDates';
import { TripNotes } from './TripNotes';
import { TripStops } from './TripStops';

export function TripDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tripStore } = useStores();
  const today = useToday();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Keeps a trip deleted here on screen during the closing transition.
  const [deletedTrip, setDeletedTrip] = useState<Trip>();
  const trip = useTrip(id) ?? deletedTrip;
  const isReadOnly = useIsTripReadOnly(id);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const deleteAction = useAsyncAction(async () => {
    setDeletedTrip(trip);
    await tripStore.deleteTrip(id);
    playDeletionHaptic();
    navigateBack();
  });

  if (!trip) return <TripNotFoundScreen />;
  return (
    <View style={styles.screen}>
      <DetailToolbar
        trip={trip}
        scrollOffset={scrollOffset}
        isReadOnly={isReadOnly}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      <Animated.ScrollView
        bounces={false}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <DetailHeader trip={trip} today={today} />
        <View style={[layoutStyles.contentColumn, styles.content]}>
          <FailureBanner summary={DELETE_FAILURE_MESSAGE} error={deleteAction.error} />
          {isReadOnly && (
            <Banner
              tone="info"
              icon="lock-closed-outline"
              message="Update Daybound to edit this trip."
            />
          )}
          <TripConflicts trip={trip} />
          <TripLimitWarnings trip={trip} onOpenLimit={openLimit} />
          <TripDates trip={trip} today={today} />
          <DetailMap trip={trip} today={today} />
          <TripStops trip={trip} today={today} />
          <TripNotes trip={trip} isReadOnly={isReadOnly} />
          <ShowOnWidgetRow trip={trip} />
          <RowGroup>
            <ListRow
              icon="copy-outline"
              title="Duplicate trip"
              onPress={() => openDuplicateTrip(trip.id)}
            />
          </RowGroup>
        </View>
      </Animated.ScrollView>
      <DeleteTripSheet
        tripTitle={trip.title}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deleteAction.runAction}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
}));
