import { useFocusedValue } from '@/components/ui/useFocusedValue';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';
import { useToday, useTrips } from '@/store/hooks';

/** Returns the trips and the date as they were when the screen last had focus. */
export function useFocusedTrips(): { trips: readonly Trip[]; today: CalendarDate } {
  return { trips: useFocusedValue(useTrips()), today: useFocusedValue(useToday()) };
}
