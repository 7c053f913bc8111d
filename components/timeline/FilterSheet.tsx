import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { layoutStyles } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { COUNTRIES } from '@/lib/countries/countries';
import { listYears } from '@/lib/dates/calendarDate';
import { formatCount } from '@/lib/text/formatCount';
import { countActiveFilters, EMPTY_FILTERS, type TripFilters } from '@/lib/trips/filterTrips';
import { TRIP_STATUSES } from '@/lib/trips/tripStatus';
import { listTripCountryCodes } from '@/lib/trips/tripStops';
import { STATUS_LABELS } from '@/lib/trips/tripText';
import { useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

/** Enough to fill the sheet. The other chips render once it is on screen. */
const INITIAL_CHIP_COUNT = 40;

interface FilterOption<Name extends keyof TripFilters> {
  value: TripFilters[Name];
  label: string;
  emoji?: string;
}

interface FilterChipProps extends FilterOption<keyof TripFilters> {
  filterName: keyof TripFilters;
}

/** Pressing the selected chip clears its filter. Memoised, because there can be 250 countries. */
const FilterChip = memo(function FilterChip({
  filterName,
  value,
  ...chipProps
}: FilterChipProps): ReactNode {
  const { tripListStore } = useStores();
  const isSelected = useStore(tripListStore, ({ filters }) => filters[filterName] === value);
  return (
    <Chip
      isSelected={isSelected}
      onPress={() => tripListStore.updateFilters({ [filterName]: isSelected ? null : value })}
      {...chipProps}
    />
  );
});

interface FilterGroupProps<Name extends keyof TripFilters> {
  label: string;
  filterName: Name;
  options: FilterOption<Name>[];
}

function FilterGroup<Name extends keyof TripFilters>({
  label,
  filterName,
  options,
}: FilterGroupProps<Name>): ReactNode {
  const chipCount = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {options.slice(0, chipCount).map((option) => (
          <FilterChip key={option.label} filterName={filterName} {...option} />
        ))}
      </View>
    </Field>
  );
}

function FilterGroups(): ReactNode {
  const trips = useTrips();
  const years = useMemo(() => listYears(trips), [trips]);
  const countries = useMemo(() => {
    const countryCodes = new Set(trips.flatMap(listTripCountryCodes));
    return COUNTRIES.filter(({ code }) => countryCodes.has(code));
  }, [trips]);

  return (
    <>
      <FilterGroup
        label="Status"
        filterName="status"
        options={TRIP_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }))}
      />
      <FilterGroup
        label="Year"
        filterName="year"
        options={years.map((year) => ({ value: year, label: String(year) }))}
      />
      <FilterGroup
        label="Country"
        filterName="countryCode"
        options={countries.map(({ code, name, flag }) => ({
          value: code,
          label: name,
          emoji: flag,
        }))}
      />
    </>
  );
}

interface FilterSheetProps {
  isVisible: boolean;
  matchCount: number;
  onClose: () => void;
}

export function FilterSheet({ isVisible, matchCount, onClose }: FilterSheetProps): ReactNode {
  const { tripListStore } = useStores();
  const filterCount = useStore(tripListStore, (state) => countActiveFilters(state.filters));
  return (
    <Sheet title="Filter trips" isVisible={isVisible} onClose={onClose}>
      <SheetContent
        footer={
          <View style={layoutStyles.wrappingRow}>
            <Button
              label="Reset"
              variant="secondary"
              isDisabled={filterCount === 0}
              onPress={() => tripListStore.updateFilters(EMPTY_FILTERS)}
            />
            <Button
              label={`Show ${formatCount(matchCount, 'trip')}`}
              onPress={onClose}
              style={layoutStyles.grow}
            />
          </View>
        }
      >
        <FilterGroups />
      </SheetContent>
    </Sheet>
  );
}
