import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useScrollReset } from '@/components/ui/useScrollReset';
import type { Continent } from '@/lib/countries/continents';
import type { Country } from '@/lib/countries/countries';
import { CHANGE_NOT_SAVED, getFailureMessage } from '@/lib/errors/failureMessage';
import type { CountryStatistics } from '@/lib/statistics/countryStatistics';
import { findNextArrivalDates } from '@/lib/statistics/countryStatuses';
import { buildVisitedList, type VisitedListItem } from '@/lib/statistics/visitedList';
import { SPACING } from '@/lib/theme/metrics';

import { useToggleVisited } from './useToggleVisited';
import { VisitedCountryRow } from './VisitedCountryRow';
import { VisitYearPicker } from './VisitYearPicker';

interface VisitedListProps {
  countryStatistics: readonly CountryStatistics[];
  query: string;
  continent: Continent | null;
  /** Scrolls with the list. */
  header: ReactElement | null;
}

export function VisitedList({
  countryStatistics,
  query,
  continent,
  header,
}: VisitedListProps): ReactNode {
  const { trips, today } = useFocusedTrips();
  const { bottom } = useSafeAreaInsets();
  const toggleAction = useToggleVisited();
  // The country outlasts `isVisible`, because the sheet shows it while closing.
  const [yearSheet, setYearSheet] = useState<{ country?: Country; isVisible: boolean }>({
    isVisible: false,
  });
  const listRef = useRef<FlashListRef<VisitedListItem>>(null);
  useScrollReset(listRef, `${continent}:${query}`);

  const items = useMemo(
    () => buildVisitedList(countryStatistics, { query, continent }),
    [countryStatistics, query, continent],
  );
  const nextArrivalDates = useMemo(
    () => findNextArrivalDates(trips, { today, year: null }),
    [trips, today],
  );

  function openYearSheet(country: Country): void {
    Keyboard.dismiss();
    setYearSheet({ country, isVisible: true });
  }

  function closeYearSheet(): void {
    setYearSheet((sheet) => ({ ...sheet, isVisible: false }));
  }

  function renderItem({ item, index }: { item: VisitedListItem; index: number }): ReactElement {
    return item.type === 'continent' ? (
      <View style={[layoutStyles.contentColumn, styles.section, index > 0 && styles.laterSection]}>
        <SectionHeader
          title={item.key}
          detail={`${item.visitedCount} of ${item.countryCount} visited`}
        />
      </View>
    ) : (
      <View style={layoutStyles.contentColumn}>
        <VisitedCountryRow
          item={item}
          nextArrivalDate={nextArrivalDates.get(item.country.code)}
          today={today}
          onToggle={() => toggleAction.runAction(item.country.code)}
          onEditYear={() => openYearSheet(item.country)}
        />
      </View>
    );
  }

  return (
    <>
      {toggleAction.error && (
        <View style={[layoutStyles.contentColumn, styles.section]}>
          <Banner message={getFailureMessage(CHANGE_NOT_SAVED, toggleAction.error)} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateMessage
            icon="earth-outline"
            title="No country found"
            description="Check the spelling, or clear the search to browse by continent."
          />
        }
      />
      <Sheet
        title={`First visit to ${yearSheet.country?.name}`}
        isVisible={yearSheet.isVisible}
        onClose={closeYearSheet}
      >
        {yearSheet.country && (
          <VisitYearPicker countryCode={yearSheet.country.code} onSaved={closeYearSheet} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  laterSection: { paddingTop: SPACING.lg },
});
