import { useController, useFormContext, type UseControllerReturn } from 'react-hook-form';

import type { TripContent } from '@/lib/trips/trip';
import { TRIP_FIELD_NAMES } from '@/lib/trips/tripFields';

/** Binds a control to one field of the editor's form. */
export function useTripField<Name extends keyof TripContent>(
  name: Name,
): UseControllerReturn<TripContent, Name> {
  return useController<TripContent, Name>({ name });
}

/** Returns a function that sets several fields and, after a refused Save, validates them together. */
export function useTripFieldsSetter(): (fields: Partial<TripContent>) => void {
  const { setValue, trigger, formState } = useFormContext<TripContent>();
  const { isSubmitted } = formState;
  return (fields) => {
    for (const name of TRIP_FIELD_NAMES) {
      const value = fields[name];
      if (value !== undefined) setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
  };
}
