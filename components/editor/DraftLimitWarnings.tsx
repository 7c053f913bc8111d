import { pick } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TripLimitWarnings } from '@/components/stayLimits/TripLimitWarnings';
import type { TripContent } from '@/lib/trips/trip';

/** Watches only the fields that affect a stay limit, so that typing recomputes nothing. */
export function DraftLimitWarnings({ tripId }: { tripId: string }): ReactNode {
  const { control, getValues } = useFormContext<TripContent>();
  // The form clones `additionalStops` on each `setValue`. A `compute` result is compared by value.
  const itinerary = useWatch({
    control,
    compute: (values) => pick(values, ['countryCode', 'startDate', 'endDate', 'additionalStops']),
  });
  const trip = useMemo(
    () => ({ ...getValues(), ...itinerary, id: tripId }),
    [getValues, itinerary, tripId],
  );
  return <TripLimitWarnings trip={trip} />;
}
