import { isEqual } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DraftSheet } from '@/components/ui/DraftSheet';
import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { SelectField } from '@/components/ui/SelectField';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import type { StayLimit } from '@/lib/settings/stayLimit';
import type { LimitFormValues } from '@/lib/stayLimits/limitForm';
import { formatLimitCountries } from '@/lib/stayLimits/limitText';

import { LimitCountryPicker } from './LimitCountryPicker';
import { useLimitField } from './useLimitField';

/** Also names the limit after its countries, until the user types another name. */
export function CountriesField(): ReactNode {
  const { formState, getValues, setValue } = useFormContext<LimitFormValues>();
  const {
    field: { ref: anchorRef, value, onChange },
    fieldState,
  } = useLimitField('countries');
  const controlRef = useRef<FocusHandle>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState<StayLimit['countries'] | null>(null);
  const countries = draft ?? value;
  const countriesText = formatLimitCountries(value);

  function applyAndClose(): void {
    onChange(countries);
    if (['', countriesText].includes(getValues('name'))) {
      setValue('name', formatLimitCountries(countries), { shouldValidate: formState.isSubmitted });
    }
    setIsSheetVisible(false);
  }

  return (
    <>
      <FieldAnchor ref={anchorRef} controlRef={controlRef}>
        <SelectField
          ref={controlRef}
          label="Countries"
          value={countriesText || undefined}
          error={fieldState.error?.message}
          onPress={() => setIsSheetVisible(true)}
        />
      </FieldAnchor>
      <DraftSheet
        title="Countries"
        isFullHeight
        isVisible={isSheetVisible}
        hasChanges={!isEqual(countries, value)}
        onClose={() => setIsSheetVisible(false)}
        onClosed={() => setDraft(null)}
      >
        <LimitCountryPicker countries={countries} onChange={setDraft} onDone={applyAndClose} />
      </DraftSheet>
    </>
  );
}
