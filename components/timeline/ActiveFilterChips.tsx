import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RemovableChip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layout';
import { getCountry } from '@/lib/countries/countries';
import type { TripFilters } from '@/lib/trips/filterTrips';
import { STATUS_LABELS } from '@/lib/trips/tripText';

interface ActiveFilterChipsProps {
  filters: TripFilters;
  onChange: (changes: Partial<TripFilters>) => void;
}

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps): ReactNode {
  const { status, countryCode, year } = filters;
  return (
    <View style={layoutStyles.wrappingRow}>
      {status !== null && (
        <RemovableChip label={STATUS_LABELS[status]} onRemove={() => onChange({ status: null })} />
      )}
      {countryCode !== null && (
        <RemovableChip
          label={getCountry(countryCode).name}
          onRemove={() => onChange({ countryCode: null })}
        />
      )}
      {year !== null && (
        <RemovableChip label={String(year)} onRemove={() => onChange({ year: null })} />
      )}
    </View>
  );
}
