import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { useToday, useTrips } from '@/store/hooks';

/**
 * Returns the trips and the date as they were when the screen last had focus, so that a hidden
 * screen recomputes nothing.
 */
export function useFocusedTrips(): { trips: readonly Trip[]; today: CalendarDate } {
  const isFocused = useIsFocused();
  const trips = useTrips();
  const today = useToday();
  const [snapshot, setSnapshot] = useState({ trips, today });
  const isStale = snapshot.trips !== trips || snapshot.today !== today;
  if (isFocused && isStale) setSnapshot({ trips, today });
  return snapshot;
}
