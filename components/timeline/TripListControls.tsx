import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/lib/theme/metrics';
import { countActiveFilters } from '@/lib/trips/filterTrips';
import { preloadSearchIndex } from '@/lib/trips/searchTrips';
import { NEXT_SORT_ORDER, SORT_LABELS, type SortOrder } from '@/lib/trips/sortTrips';
import { useStores } from '@/store/StoreProvider';

import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterSheet } from './FilterSheet';
import { useSearchFocusRequest } from './useSearchFocusRequest';

interface TripListControlsProps {
  sortOrder: SortOrder;
  matchCount: number;
}

export function TripListControls({ sortOrder, matchCount }: TripListControlsProps): ReactNode {
  const { tripListStore, tripStore } = useStores();
  const { query, filters } = useStore(tripListStore);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const filterCount = countActiveFilters(filters);
  const searchRef = useSearchFocusRequest();

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetVisible(true);
  }

  function toggleSortOrder(): void {
    const nextOrder = NEXT_SORT_ORDER[sortOrder];
    tripListStore.setSortOverride(nextOrder);
    AccessibilityInfo.announceForAccessibility(`Sorted: ${SORT_LABELS[nextOrder]}`);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <SearchField
          ref={searchRef}
          label="Search trips"
          value={query}
          onFocus={() => preloadSearchIndex(tripStore.getState().trips)}
          onChangeText={tripListStore.setQuery}
          style={layoutStyles.fill}
        />
        <IconButton
          icon="options-outline"
          label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
          variant={filterCount > 0 ? 'active' : 'secondary'}
          onPress={openFilterSheet}
        />
        <IconButton
          icon="swap-vertical-outline"
          label={`Sort: ${SORT_LABELS[sortOrder]}`}
          onPress={toggleSortOrder}
        />
      </View>
      {filterCount > 0 && (
        <ActiveFilterChips filters={filters} onChange={tripListStore.updateFilters} />
      )}
      <FilterSheet
        isVisible={isFilterSheetVisible}
        matchCount={matchCount}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
