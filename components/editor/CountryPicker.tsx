import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OptionRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { useScrollReset } from '@/components/ui/useScrollReset';
import type { Country } from '@/lib/countries/countries';
import { searchCountries } from '@/lib/countries/searchCountries';
import { SPACING } from '@/lib/theme/metrics';

interface CountryPickerProps {
  selectedCode: string;
  onSelect: (countryCode: string) => void;
}

export function CountryPicker({ selectedCode, onSelect }: CountryPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const countries = searchCountries(query);
  const listRef = useRef<FlashListRef<Country>>(null);
  useScrollReset(listRef, query);

  function selectBestMatch(): void {
    if (query.trim() !== '' && countries[0]) onSelect(countries[0].code);
  }

  return (
    <>
      <SearchField
        label="Search countries"
        value={query}
        autoFocus
        onChangeText={setQuery}
        onSubmitEditing={selectBestMatch}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={countries}
        keyExtractor={(country) => country.code}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: country }) => (
          <OptionRow
            title={country.name}
            emoji={country.flag}
            isSelected={country.code === selectedCode}
            onPress={() => onSelect(country.code)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="earth-outline"
            title="No country found"
            description="Check the spelling. A city goes in Location."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  list: { padding: SPACING.xs },
});
