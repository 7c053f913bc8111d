import { useMemo, type ReactNode } from 'react';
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
import { countActiveFilters, EMPTY_FILTERS } from '@/lib/trips/filterTrips';
import { TRIP_STATUSES } from '@/lib/trips/tripStatus';
import { listTripCountryCodes } from '@/lib/trips/tripStops';
import { STATUS_LABELS } from '@/lib/trips/tripText';
import { useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

interface FilterGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; emoji?: string }[];
  selectedValue: Value | null;
  /** Receives null when the selected option is pressed again. */
  onChange: (value: Value | null) => void;
}

function FilterGroup<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: FilterGroupProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={chipProps.label}
            isSelected={value === selectedValue}
            onPress={() => onChange(value === selectedValue ? null : value)}
            {...chipProps}
          />
        ))}
      </View>
    </Field>
  );
}

function FilterGroups(): ReactNode {
  const trips = useTrips();
  const { tripListStore } = useStores();
  const filters = useStore(tripListStore, (state) => state.filters);
  const years = useMemo(() => listYears(trips), [trips]);
  const countries = useMemo(() => {
    const countryCodes = new Set(trips.flatMap(listTripCountryCodes));
    return COUNTRIES.filter(({ code }) => countryCodes.has(code));
  }, [trips]);

  return (
    <>
      <FilterGroup
        label="Status"
        options={TRIP_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }))}
        selectedValue={filters.status}
        onChange={(status) => tripListStore.updateFilters({ status })}
      />
      <FilterGroup
        label="Year"
        options={years.map((year) => ({ value: year, label: String(year) }))}
        selectedValue={filters.year}
        onChange={(year) => tripListStore.updateFilters({ year })}
      />
      <FilterGroup
        label="Country"
        options={countries.map(({ code, name, flag }) => ({
          value: code,
          label: name,
          emoji: flag,
        }))}
        selectedValue={filters.countryCode}
        onChange={(countryCode) => tripListStore.updateFilters({ countryCode })}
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
