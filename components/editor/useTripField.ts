import { useController, type UseControllerReturn } from 'react-hook-form';

import type { TripContent } from '@/lib/trips/trip';

/** Binds a control to one field of the editor's form. */
export function useTripField<Name extends keyof TripContent>(
  name: Name,
): UseControllerReturn<TripContent, Name> {
  return useController<TripContent, Name>({ name });
}
