import { pick } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DestinationSheet } from '@/components/destinations/DestinationSheet';
import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { SelectField } from '@/components/ui/SelectField';
import { getCountry } from '@/lib/countries/countries';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import type { TripContent } from '@/lib/trips/trip';
import { applyDestination, type TripDestination } from '@/lib/trips/tripDestination';

import { useTripField, useTripFieldsSetter } from './useTripField';

export function CountryField(): ReactNode {
  const { getValues } = useFormContext<TripContent>();
  const setFields = useTripFieldsSetter();
  const {
    field: { ref: anchorRef, value: countryCode },
    fieldState,
  } = useTripField('countryCode');
  const controlRef = useRef<FocusHandle>(null);
  const [earlierDestinations, setEarlierDestinations] = useState<TripDestination[]>([]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const country = countryCode === '' ? undefined : getCountry(countryCode);

  function selectDestination(choice: TripDestination): void {
    const current = pick(getValues(), ['countryCode', 'location', 'lat', 'lng']);
    setFields(
      applyDestination({ ...current, title: getValues('title') }, choice, earlierDestinations),
    );
    setEarlierDestinations([...earlierDestinations, current]);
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
