import { findPinnedTrip } from '@/lib/trips/featuredTrip';
import type { Trip } from '@/lib/trips/trip';
import { useSettings, useToday, useTrips } from '@/store/hooks';

/** Returns undefined while the widgets choose their trip automatically. */
export function usePinnedTrip(): Trip | undefined {
  return findPinnedTrip(useTrips(), useSettings().widgetTripId, useToday());
}
