import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useScrollReset } from '@/components/ui/useScrollReset';
import {
  buildCountryList,
  type CountryItem,
  type CountryListFilter,
  type CountryListItem,
} from '@/lib/countries/countryList';
import { SPACING } from '@/lib/theme/metrics';

interface CountryChecklistProps {
  checkedCodes: ReadonlySet<string>;
  /** Follows each continent's count, as in "6 of 53 visited". */
  checkedLabel: string;
  filter: CountryListFilter;
  /** Scrolls with the list. */
  header?: ReactElement | null;
  bottomInset?: number;
  renderCountry: (item: CountryItem) => ReactNode;
}

export function CountryChecklist({
  checkedCodes,
  checkedLabel,
  filter,
  header,
  bottomInset = 0,
  renderCountry,
}: CountryChecklistProps): ReactNode {
  const listRef = useRef<FlashListRef<CountryListItem>>(null);
  useScrollReset(listRef, `${filter.continent}:${filter.query}`);
  const items = useMemo(() => buildCountryList(checkedCodes, filter), [checkedCodes, filter]);

  function renderItem({ item, index }: { item: CountryListItem; index: number }): ReactElement {
    return item.type === 'continent' ? (
      <View style={[layoutStyles.contentColumn, styles.section, index > 0 && styles.laterSection]}>
        <SectionHeader
          title={item.key}
          detail={`${item.checkedCount} of ${item.countryCount} ${checkedLabel}`}
        />
      </View>
    ) : (
      <CardSegment isFirst={item.isFirstInGroup} isLast={item.isLastInGroup}>
        {renderCountry(item)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateMessage
          icon="earth-outline"
          title="No country found"
          description="Check the spelling, or clear the search to browse by continent."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  laterSection: { paddingTop: SPACING.lg },
});
