import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TripLimitWarnings } from '@/components/stayLimits/TripLimitWarnings';
import type { TripContent } from '@/lib/trips/trip';

/** Watches only the fields that affect a stay limit, so that typing recomputes nothing. */
export function DraftLimitWarnings({ tripId }: { tripId: string }): ReactNode {
  const { control, getValues } = useFormContext<TripContent>();
  const [countryCode, startDate, endDate, additionalStops] = useWatch({
    control,
    name: ['countryCode', 'startDate', 'endDate', 'additionalStops'],
  });
  const trip = { ...getValues(), id: tripId, countryCode, startDate, endDate, additionalStops };
  return <TripLimitWarnings trip={trip} />;
}
