import { rangeRight } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { SheetContent } from '@/components/ui/SheetContent';
import { useIsLargeText } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { getYear } from '@/lib/dates/calendarDate';
import { useSettings, useToday } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

const YEAR_COUNT = 100;
const CELL_PADDING = 2;

interface VisitYearPickerProps {
  countryCode: string;
  onSaved: () => void;
}

export function VisitYearPicker({ countryCode, onSaved }: VisitYearPickerProps): ReactNode {
  const { settingsStore } = useStores();
  const markedYear = useSettings().visitedCountries[countryCode] ?? null;
  const nextYear = getYear(useToday()) + 1;
  const cellWidth = useIsLargeText() ? '50%' : '25%';
  const saveAction = useAsyncAction(async (year: number | null) => {
    await settingsStore.updateSettings(({ visitedCountries }) => ({
      visitedCountries: { ...visitedCountries, [countryCode]: year },
    }));
    onSaved();
  });

  return (
    <SheetContent
      footer={
        <>
          <FailureBanner error={saveAction.error} />
          <Button
            label="No year"
            variant="secondary"
            isCompact
            onPress={() => saveAction.runAction(null)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Year of first visit" style={styles.grid}>
        {rangeRight(nextYear - YEAR_COUNT, nextYear).map((year) => (
          <View key={year} style={[styles.cell, { width: cellWidth }]}>
            <Chip
              label={String(year)}
              isSelected={year === markedYear}
              onPress={() => saveAction.runAction(year)}
            />
          </View>
        ))}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
