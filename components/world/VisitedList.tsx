import { keyBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountryChecklist } from '@/components/countries/CountryChecklist';
import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { layoutStyles } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import type { Country } from '@/lib/countries/countries';
import type { CountryListFilter } from '@/lib/countries/countryList';
import type { CountryStatistics } from '@/lib/statistics/countryStatistics';
import { findNextArrivalDates } from '@/lib/statistics/countryStatuses';
import { SPACING } from '@/lib/theme/metrics';

import { useToggleVisited } from './useToggleVisited';
import { VisitedCountryRow } from './VisitedCountryRow';
import { VisitYearPicker } from './VisitYearPicker';

interface VisitedListProps {
  countryStatistics: readonly CountryStatistics[];
  filter: CountryListFilter;
  /** Scrolls with the list. */
  header: ReactElement | null;
}

export function VisitedList({ countryStatistics, filter, header }: VisitedListProps): ReactNode {
  const { trips, today } = useFocusedTrips();
  const { bottom } = useSafeAreaInsets();
  const toggleAction = useToggleVisited();
  // The country outlasts `isVisible`, because the sheet shows it while closing.
  const [yearSheet, setYearSheet] = useState<{ country?: Country; isVisible: boolean }>({
    isVisible: false,
  });

  const visitsByCode = useMemo(
    () => keyBy(countryStatistics, ({ countryCode }) => countryCode),
    [countryStatistics],
  );
  const visitedCodes = useMemo(() => new Set(Object.keys(visitsByCode)), [visitsByCode]);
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

  return (
    <>
      {toggleAction.error && (
        <View style={[layoutStyles.contentColumn, styles.banner]}>
          <FailureBanner error={toggleAction.error} />
        </View>
      )}
      <CountryChecklist
        checkedCodes={visitedCodes}
        checkedLabel="visited"
        filter={filter}
        header={header}
        bottomInset={bottom}
        renderCountry={(item) => (
          <VisitedCountryRow
            item={item}
            visits={visitsByCode[item.country.code]}
            nextArrivalDate={nextArrivalDates.get(item.country.code)}
            today={today}
            onToggle={() => toggleAction.runAction(item.country.code)}
            onEditYear={() => openYearSheet(item.country)}
          />
        )}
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
  banner: { paddingBottom: SPACING.sm },
});
