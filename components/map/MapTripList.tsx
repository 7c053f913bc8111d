import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripLink } from '@/components/trips/TripLink';
import { layoutStyles } from '@/components/ui/layout';
import { SheetContent } from '@/components/ui/SheetContent';
import { SPACING } from '@/lib/theme/metrics';
import { sortTimelineTrips } from '@/lib/trips/sortTrips';
import type { Trip } from '@/lib/trips/trip';
import { useSettings, useToday } from '@/store/hooks';

interface MapTripListProps {
  trips: readonly Trip[];
  /** Mounts every row and takes only their height, instead of filling the parent. */
  isCompact?: boolean;
  /** Receives the scroll offset, which the list restores when it is mounted again. */
  scrollOffsetRef?: RefObject<number>;
  onOpen?: (tripId: string) => void;
}

/** Trip cards in the default sort order. */
export function MapTripList({
  trips,
  isCompact,
  scrollOffsetRef,
  onOpen,
}: MapTripListProps): ReactNode {
  const listRef = useRef<FlashListRef<Trip>>(null);
  const today = useToday();
  const { sort } = useSettings();
  const sortedTrips = useMemo(() => sortTimelineTrips(trips, sort, today), [trips, sort, today]);

  function saveScrollOffset(offset: number): void {
    if (scrollOffsetRef) scrollOffsetRef.current = offset;
  }

  function restoreScrollOffset(): void {
    const offset = scrollOffsetRef?.current ?? 0;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  if (isCompact) {
    return (
      <SheetContent>
        {sortedTrips.map((trip) => (
          <TripLink key={trip.id} trip={trip} today={today} onOpen={onOpen} />
        ))}
      </SheetContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={sortedTrips}
      keyExtractor={(trip) => trip.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={restoreScrollOffset}
      onScroll={({ nativeEvent }) => saveScrollOffset(nativeEvent.contentOffset.y)}
      renderItem={({ item: trip }) => (
        <View style={[layoutStyles.contentColumn, styles.row]}>
          <TripLink trip={trip} today={today} onOpen={onOpen} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
