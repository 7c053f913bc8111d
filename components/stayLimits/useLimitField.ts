import { useController, type FieldPath, type UseControllerReturn } from 'react-hook-form';

import type { LimitFormValues } from '@/lib/stayLimits/limitForm';

/** A change also revalidates `maxDayCount`, whose error depends on the window. */
export function useLimitField<Name extends FieldPath<LimitFormValues>>(
  name: Name,
): UseControllerReturn<LimitFormValues, Name> {
  return useController<LimitFormValues, Name>({ name, rules: { deps: 'quota.maxDayCount' } });
}
