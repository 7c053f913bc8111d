import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupReminderCard } from '@/components/backup/BackupReminderCard';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { SPACING } from '@/lib/theme/metrics';
import { findHeroTrip } from '@/lib/trips/featuredTrip';
import { SORT_LABELS } from '@/lib/trips/sortTrips';
import { buildTimelineRows, type TimelineRow } from '@/lib/trips/timeline';
import { useToday, useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { AnniversaryCard } from './AnniversaryCard';
import { TimelineRowContent } from './TimelineRowContent';
import { TripHero } from './TripHero';
import { TripListControls } from './TripListControls';
import { TripsBanner } from './TripsBanner';
import { useTripList } from './useTripList';

/** The hero, the list controls and the three sections, in one virtualised list. */
export function TripTimeline(): ReactNode {
  const trips = useTrips();
  const today = useToday();
  const { tripListStore } = useStores();
  const { matchingTrips, sortOrder, hasQueryOrFilters } = useTripList();
  // Hides the cards above the search field, which would push it and its results under the keyboard.
  const isSearching = useIsKeyboardVisible() || hasQueryOrFilters;
  const rows = useMemo(
    () => buildTimelineRows(matchingTrips, today, sortOrder),
    [matchingTrips, today, sortOrder],
  );
  const heroTrip = useMemo(
    () => (isSearching ? undefined : findHeroTrip(trips, today)),
    [isSearching, trips, today],
  );
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  useScrollToTop(listRef);
  useScrollReset(listRef, isSearching);

  function renderRow({ item: row, index }: ListRenderItemInfo<TimelineRow>): ReactElement {
    return (
      <View style={[layoutStyles.contentColumn, styles.row]}>
        <TimelineRowContent
          row={row}
          today={today}
          sortLabel={index === 0 ? SORT_LABELS[sortOrder] : undefined}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // Following the first visible row would scroll to the far end when the order is reversed.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={[layoutStyles.contentColumn, styles.row, styles.header]}>
          {heroTrip && <TripHero trip={heroTrip} today={today} />}
          <TripsBanner
            fallback={!isSearching && <BackupReminderCard fallback={<AnniversaryCard />} />}
          />
          <TripListControls sortOrder={sortOrder} matchCount={matchingTrips.length} />
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon="search-outline"
          title="No trips match"
          description="Try a different search, or clear it to see every trip."
        >
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={tripListStore.clearQueryAndFilters}
          />
        </StateMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingTop: 2 },
});
