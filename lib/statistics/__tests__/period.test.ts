import { createCountryTrip, TODAY } from '@/tests/support/trips';

import { listCrossYearTrips } from '../period';

const newYearTrip = createCountryTrip('TH', '2025-12-31', '2026-01-14');
const trips = [newYearTrip, createCountryTrip('FR', '2025-01-01', '2025-12-31')];

describe('listCrossYearTrips', () => {
  it.each([2025, 2026])('returns the trip that crosses a boundary of %i', (year) => {
    expect(listCrossYearTrips(trips, { today: TODAY, year })).toEqual([newYearTrip]);
  });

  it.each([
    { today: TODAY, year: null },
    { today: TODAY, year: 2027 },
    { today: '2025-12-31', year: 2025 },
    { today: '2025-12-31', year: 2026 },
  ])('returns no trip on $today with year $year', (period) => {
    expect(listCrossYearTrips(trips, period)).toEqual([]);
  });
});
