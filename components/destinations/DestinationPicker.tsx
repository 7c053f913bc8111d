import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { getCountry } from '@/lib/countries/countries';
import { prepareDestinationSearch } from '@/lib/destinations/searchDestinations';
import { DURATION_MS, SPACING } from '@/lib/theme/metrics';
import { listOptionSections, type DestinationOption } from '@/lib/trips/destinationOptions';
import { listRecentCountryCodes, type TripDestination } from '@/lib/trips/tripDestination';
import { useTrips } from '@/store/hooks';

/** A string is a section heading. */
type PickerRow = DestinationOption | string;

export interface DestinationPickerProps {
  selectedCountryCodes?: readonly string[];
  /** Leaves out cities, islands and regions. */
  isCountryOnly?: boolean;
  initialQuery?: string;
  /** Returns a row to show above the results for `query`, or null. */
  renderExtraOption?: (query: string) => ReactElement | null;
  /** Called for Enter while that row is the first result. */
  onSubmitExtraOption?: () => void;
  onSelect: (destination: TripDestination) => void;
}

/** A search field and its results. It needs a full-height sheet. */
export function DestinationPicker({
  selectedCountryCodes = [],
  isCountryOnly = false,
  initialQuery = '',
  renderExtraOption,
  onSubmitExtraOption,
  onSelect,
}: DestinationPickerProps): ReactNode {
  const trips = useTrips();
  const recentCountryCodes = useMemo(() => listRecentCountryCodes(trips), [trips]);
  const [query, setQuery] = useState(initialQuery);
  const sections = listOptionSections(query, recentCountryCodes, isCountryOnly);
  const rows = sections.flatMap(({ title, options }) => (title ? [title, ...options] : options));
  const extraOption = renderExtraOption?.(query);
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  useScrollReset(listRef, query);

  // Indexing blocks the JavaScript thread, so it waits for the sheet to open.
  useEffect(() => {
    if (isCountryOnly) return;
    const timer = setTimeout(prepareDestinationSearch, DURATION_MS.long);
    return () => clearTimeout(timer);
  }, [isCountryOnly]);

  function selectBestMatch(): void {
    if (query.trim() === '') return;
    const bestMatch = sections[0]?.options[0];
    if (extraOption) onSubmitExtraOption?.();
    else if (bestMatch) onSelect(bestMatch.destination);
  }

  function renderRow({ item: row }: { item: PickerRow }): ReactElement {
    if (typeof row === 'string') {
      return (
        <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.heading}>
          {row}
        </AppText>
      );
    }
    const { countryCode, location } = row.destination;
    return (
      <OptionRow
        title={row.name}
        description={row.description}
        emoji={getCountry(countryCode).flag}
        isSelected={location === '' && selectedCountryCodes.includes(countryCode)}
        onPress={() => onSelect(row.destination)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={isCountryOnly ? 'Search countries' : 'Search countries and cities'}
        value={query}
        autoFocus
        onChangeText={setQuery}
        onSubmitEditing={selectBestMatch}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={rows}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={renderRow}
        ListHeaderComponent={extraOption}
        ListEmptyComponent={extraOption ? null : <NoMatchMessage isCountryOnly={isCountryOnly} />}
      />
    </>
  );
}

function NoMatchMessage({ isCountryOnly }: { isCountryOnly: boolean }): ReactNode {
  return isCountryOnly ? (
    <StateMessage icon="earth-outline" title="No country found" description="Check the spelling." />
  ) : (
    <StateMessage
      icon="earth-outline"
      title="Nothing found"
      description="Check the spelling, or search for the country. You can name any location afterwards."
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  list: { padding: SPACING.xs },
  heading: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
