import { pick } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DestinationSheet } from '@/components/destinations/DestinationSheet';
import { SelectField } from '@/components/ui/SelectField';
import { getCountry } from '@/lib/countries/countries';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import type { TripContent } from '@/lib/trips/trip';
import {
  applyDestination,
  EMPTY_DESTINATION_HISTORY,
  type TripDestination,
} from '@/lib/trips/tripDestination';

import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { useTripField, useTripFieldsSetter } from './useTripField';

export function CountryField(): ReactNode {
  const { getValues } = useFormContext<TripContent>();
  const setFields = useTripFieldsSetter();
  const {
    field: { ref: anchorRef, value: countryCode },
    fieldState,
  } = useTripField('countryCode');
  const controlRef = useRef<FocusHandle>(null);
  const [history, setHistory] = useState(EMPTY_DESTINATION_HISTORY);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const country = countryCode === '' ? undefined : getCountry(countryCode);

  function selectDestination(choice: TripDestination): void {
    const fields = pick(getValues(), ['title', 'countryCode', 'location', 'lat', 'lng']);
    const result = applyDestination(fields, choice, history);
    setFields(result.fields);
    setHistory(result.history);
  }

  return (
    <FieldAnchor ref={anchorRef} controlRef={controlRef}>
      <SelectField
        ref={controlRef}
        label="Country"
        value={country?.name}
        emoji={country?.flag}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <DestinationSheet
        isVisible={isPickerVisible}
        selectedCountryCodes={[countryCode]}
        onSelect={selectDestination}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldAnchor>
  );
}
