import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { StayLimit } from '@/lib/settings/stayLimit';
import type { LimitFormValues } from '@/lib/stayLimits/limitForm';
import { formatLimitCountries } from '@/lib/stayLimits/limitText';

import { LimitCountryPicker } from './LimitCountryPicker';
import { useLimitField } from './useLimitField';

/** Also names the limit after its countries, until the user types another name. */
export function CountriesField(): ReactNode {
  const { formState, getValues, setValue } = useFormContext<LimitFormValues>();
  const { field, fieldState } = useLimitField('countries');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const countriesText = formatLimitCountries(field.value);

  function changeCountries(countries: StayLimit['countries']): void {
    field.onChange(countries);
    if (['', countriesText].includes(getValues('name'))) {
      setValue('name', formatLimitCountries(countries), { shouldValidate: formState.isSubmitted });
    }
  }

  return (
    <>
      <SelectField
        label="Countries"
        value={countriesText || undefined}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title="Countries"
        isFullHeight
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <LimitCountryPicker
          countries={field.value}
          onChange={changeCountries}
          onDone={() => setIsSheetVisible(false)}
        />
      </Sheet>
    </>
  );
}
