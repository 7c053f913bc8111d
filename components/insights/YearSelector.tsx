import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/lib/theme/metrics';

interface YearSelectorProps {
  years: readonly number[];
  /** `null` selects all years. */
  selectedYear: number | null;
  onSelect: (year: number | null) => void;
}

export function YearSelector({ years, selectedYear, onSelect }: YearSelectorProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  // The selection resets when its year loses its last trip, possibly with "All" scrolled away.
  useEffect(() => {
    if (selectedYear === null) scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [selectedYear]);

  return (
    <View role="radiogroup" aria-label="Year" style={[layoutStyles.contentColumn, styles.selector]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...years].map((year) => (
          <Chip
            key={year ?? 'all'}
            label={String(year ?? 'All')}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: 0, paddingBottom: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
