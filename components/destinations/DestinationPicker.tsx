import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow, OptionRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { getCountry } from '@/lib/countries/countries';
import { prepareDestinationSearch } from '@/lib/destinations/searchDestinations';
import { hasVisibleText } from '@/lib/text/textValidation';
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
  renderExtraOption,
  onSubmitExtraOption,
  onSelect,
}: DestinationPickerProps): ReactNode {
  const trips = useTrips();
  const recentCountryCodes = useMemo(() => listRecentCountryCodes(trips), [trips]);
  const [query, setQuery] = useState('');
  // A name that the bundled destinations lack. Once it is set, the user chooses its country.
  const [customLocation, setCustomLocation] = useState<string>();
  const countryPrompt = customLocation && `Which country is ${customLocation} in?`;
  const isCountrySearch = isCountryOnly || customLocation !== undefined;
  const sections = listOptionSections(query, recentCountryCodes, isCountrySearch);
  const rows = sections.flatMap(({ title, options }) => (title ? [title, ...options] : options));
  const extraOption = customLocation ? null : renderExtraOption?.(query);
  const searchRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  useScrollReset(listRef, query);
  useAnnouncement(countryPrompt);

  // Indexing blocks the JavaScript thread, so it waits for the sheet to open.
  useEffect(() => {
    if (isCountryOnly) return;
    const timer = setTimeout(prepareDestinationSearch, DURATION_MS.long);
    return () => clearTimeout(timer);
  }, [isCountryOnly]);

  function selectOption({ destination }: DestinationOption): void {
    onSelect({ ...destination, location: customLocation ?? destination.location });
  }

  function selectCustomLocation(): void {
    setCustomLocation(query.trim());
    setQuery('');
    searchRef.current?.focus();
  }

  function selectBestMatch(): void {
    if (query.trim() === '') return;
    const bestMatch = sections[0]?.options[0];
    if (extraOption) onSubmitExtraOption?.();
    else if (bestMatch) selectOption(bestMatch);
  }

  function renderRow({ item: row }: { item: PickerRow }): ReactElement {
    if (typeof row === 'string') return <ListHeading title={row} />;
    const { countryCode, location } = row.destination;
    return (
      <OptionRow
        title={row.name}
        description={row.description}
        emoji={getCountry(countryCode).flag}
        isSelected={location === '' && selectedCountryCodes.includes(countryCode)}
        onPress={() => selectOption(row)}
      />
    );
  }

  function renderCustomOption(): ReactElement | null {
    if (isCountrySearch || extraOption || !hasVisibleText(query)) return null;
    return (
      <>
        <ListHeading title={rows.length === 0 ? 'Nothing found' : 'Not in the list?'} />
        <ListRow
          icon="create-outline"
          title={`Use “${query.trim()}”`}
          description="Then choose its country"
          onPress={selectCustomLocation}
        />
      </>
    );
  }

  return (
    <>
      {countryPrompt !== undefined && (
        <AppText variant="label" color="secondaryLabel" numberOfLines={2} style={styles.prompt}>
          {countryPrompt}
        </AppText>
      )}
      <SearchField
        ref={searchRef}
        label={isCountrySearch ? 'Search countries' : 'Search countries and cities'}
        value={query}
        autoFocus
        autoCapitalize="words"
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
        ListEmptyComponent={isCountrySearch ? NoCountryMessage : null}
        ListFooterComponent={renderCustomOption()}
      />
    </>
  );
}

function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.heading}>
      {title}
    </AppText>
  );
}

function NoCountryMessage(): ReactNode {
  return (
    <StateMessage icon="earth-outline" title="No country found" description="Check the spelling." />
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  list: { padding: SPACING.xs },
  heading: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
