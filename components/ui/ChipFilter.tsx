import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Chip } from './Chip';
import { layoutStyles } from './layout';

interface ChipFilterProps<Option> {
  label: string;
  options: readonly Option[];
  /** `null` selects "All". */
  selectedOption: Option | null;
  onSelect: (option: Option | null) => void;
}

/** A scrolling row of chips across the screen: "All", then each of `options`. */
export function ChipFilter<Option extends string | number>({
  label,
  options,
  selectedOption,
  onSelect,
}: ChipFilterProps<Option>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOption] = useState(selectedOption);

  // The caller can reset the selection while "All" is scrolled out of view.
  useEffect(() => {
    if (selectedOption === null) scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [selectedOption]);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - SPACING.lg, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} style={[layoutStyles.contentColumn, styles.filter]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...options].map((option) => (
          <View
            key={option ?? 'all'}
            onLayout={
              option === initialOption && option === selectedOption ? scrollToChip : undefined
            }
          >
            <Chip
              label={String(option ?? 'All')}
              isSelected={option === selectedOption}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: 0, paddingBottom: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
