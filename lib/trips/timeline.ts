import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';

import type { SortOrder } from './sortTrips';
import type { Trip } from './trip';
import { getTripStatus, TRIP_STATUSES, type TripStatus } from './tripStatus';

interface YearRow {
  type: 'year';
  key: string;
  year: number;
  tripCount: number;
}

export type TimelineRow =
  | { type: 'section'; key: string; status: TripStatus; tripCount: number }
  | YearRow
  | { type: 'trip'; key: string; trip: Trip };

function createTripRow(trip: Trip): TimelineRow {
  return { type: 'trip', key: trip.id, trip };
}

/** Adds a heading before the first trip of each start year. `trips` must be in a date order. */
function buildYearRows(trips: readonly Trip[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let yearRow: YearRow | undefined;
  for (const trip of trips) {
    const year = getYear(trip.startDate);
    if (yearRow?.year !== year) {
      yearRow = { type: 'year', key: String(year), year, tripCount: 0 };
      rows.push(yearRow);
    }
    yearRow.tripCount += 1;
    rows.push(createTripRow(trip));
  }
  return rows;
}

/** Groups `trips`, which are in `sortOrder`, by status into a flat list without empty sections. */
export function buildTimelineRows(
  trips: readonly Trip[],
  today: CalendarDate,
  sortOrder: SortOrder,
): TimelineRow[] {
  const tripsByStatus: Record<TripStatus, Trip[]> = { ongoing: [], upcoming: [], completed: [] };
  for (const trip of trips) tripsByStatus[getTripStatus(trip, today)].push(trip);

  // This runs on each keystroke, and `concat` copies long arrays much faster than `flatMap`.
  let rows: TimelineRow[] = [];
  for (const status of TRIP_STATUSES) {
    const sectionTrips = tripsByStatus[status];
    if (sectionTrips.length === 0) continue;
    const hasYearRows = status === 'completed' && sortOrder !== 'country';
    rows = rows.concat(
      { type: 'section', key: status, status, tripCount: sectionTrips.length },
      hasYearRows ? buildYearRows(sectionTrips) : sectionTrips.map(createTripRow),
    );
  }
  return rows;
}
