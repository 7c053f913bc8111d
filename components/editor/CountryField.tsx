import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { getCountry } from '@/lib/countries/countries';
import type { TripContent } from '@/lib/trips/trip';

import { CountryPicker } from './CountryPicker';
import { useTripField } from './useTripField';

export function CountryField(): ReactNode {
  const { setValue } = useFormContext<TripContent>();
  const { field, fieldState } = useTripField('countryCode');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const country = field.value === '' ? undefined : getCountry(field.value);

  function selectCountry(countryCode: string): void {
    setIsPickerVisible(false);
    if (countryCode === field.value) return;
    setValue('lat', null);
    setValue('lng', null);
    field.onChange(countryCode);
  }

  return (
    <>
      <SelectField
        label="Country"
        value={country?.name}
        emoji={country?.flag}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet
        title="Where to?"
        isFullHeight
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      >
        <CountryPicker selectedCode={field.value} onSelect={selectCountry} />
      </Sheet>
    </>
  );
}
