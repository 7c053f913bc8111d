import { useMemo, type ReactNode } from 'react';

import { listLimits } from '@/lib/stayLimits/limitEdits';
import { describeTripBreaches } from '@/lib/stayLimits/breachText';
import { findTripBreaches, type TripDraft } from '@/lib/stayLimits/tripBreaches';
import { useSettings, useToday, useTrips } from '@/store/hooks';

import { LimitWarning } from './LimitWarning';

interface TripLimitWarningsProps {
  trip: TripDraft;
  onOpenLimit?: (limitId: string) => void;
}

/** One warning for each limit that `trip` exceeds or causes a later trip to exceed. */
export function TripLimitWarnings({ trip, onOpenLimit }: TripLimitWarningsProps): ReactNode {
  const settings = useSettings();
  const trips = useTrips();
  const today = useToday();
  const warnings = useMemo(
    () =>
      listLimits(settings).flatMap(({ id, limit }) => {
        const breaches = findTripBreaches(trip, trips, limit, today);
        const text = describeTripBreaches('This trip', breaches, today);
        return text ? { limitId: id, limitName: limit.name, ...text } : [];
      }),
    [settings, trip, trips, today],
  );
  return warnings.map(({ limitId, ...warning }) => (
    <LimitWarning
      key={limitId}
      onPress={onOpenLimit && (() => onOpenLimit(limitId))}
      {...warning}
    />
  ));
}
