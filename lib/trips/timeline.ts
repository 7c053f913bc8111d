import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { Trip } from './trip';
import { getTripStatus, TRIP_STATUSES, type TripStatus } from './tripStatus';

export type TimelineRow =
  | { type: 'section'; key: string; status: TripStatus; tripCount: number }
  | { type: 'trip'; key: string; trip: Trip };

/** Groups `trips` by status into a flat row list, keeping their order and omitting empty sections. */
export function buildTimelineRows(trips: readonly Trip[], today: CalendarDate): TimelineRow[] {
  const tripRows: Record<TripStatus, TimelineRow[]> = { ongoing: [], upcoming: [], completed: [] };
  for (const trip of trips) {
    tripRows[getTripStatus(trip, today)].push({ type: 'trip', key: trip.id, trip });
  }
  // This runs on each keystroke, and `concat` copies long arrays much faster than `flatMap`.
  let rows: TimelineRow[] = [];
  for (const status of TRIP_STATUSES) {
    const tripCount = tripRows[status].length;
    if (tripCount === 0) continue;
    rows = rows.concat({ type: 'section', key: status, status, tripCount }, tripRows[status]);
  }
  return rows;
}
