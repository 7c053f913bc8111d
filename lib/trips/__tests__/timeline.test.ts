import { createTestTrip, TODAY } from '@/tests/support/trips';

import { sortTimelineTrips } from '../sortTrips';
import { buildTimelineRows } from '../timeline';

const trips = [
  createTestTrip({ startDate: '2026-08-06' }),
  createTestTrip({ startDate: '2028-01-10' }),
  createTestTrip({ startDate: '2025-12-28', endDate: '2026-01-03' }),
  createTestTrip({ startDate: '2026-02-01' }),
];

function describeRow(row) {
  return row.type === 'trip' ? row.trip.startDate : `${row.key}: ${row.tripCount}`;
}

it.each([
  ['nearest', ['2026: 2', '2026-08-06', '2026-02-01', '2025: 1', '2025-12-28']],
  ['dateDesc', ['2026: 2', '2026-08-06', '2026-02-01', '2025: 1', '2025-12-28']],
  ['dateAsc', ['2025: 1', '2025-12-28', '2026: 2', '2026-02-01', '2026-08-06']],
  ['country', ['2025-12-28', '2026-02-01', '2026-08-06']],
])('in the %s order, the completed section has the rows %j', (sortOrder, expectedRows) => {
  const rows = buildTimelineRows(sortTimelineTrips(trips, sortOrder, TODAY), TODAY, sortOrder);

  expect(rows.map(describeRow)).toEqual([
    'upcoming: 1',
    '2028-01-10',
    'completed: 3',
    ...expectedRows,
  ]);
});
