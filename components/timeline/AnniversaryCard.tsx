import { useMemo, type ReactNode } from 'react';

import { LinkCard } from '@/components/ui/LinkCard';
import { openTripDetail } from '@/components/ui/navigation';
import { findAnniversary, formatAnniversary } from '@/lib/trips/anniversary';
import { useToday, useTrips } from '@/store/hooks';

export function AnniversaryCard(): ReactNode {
  const trips = useTrips();
  const today = useToday();
  const anniversary = useMemo(() => findAnniversary(trips, today), [trips, today]);
  if (!anniversary) return null;
  return (
    <LinkCard
      icon="time-outline"
      title="On this day"
      description={formatAnniversary(anniversary)}
      onPress={() => openTripDetail(anniversary.trip.id)}
    />
  );
}
