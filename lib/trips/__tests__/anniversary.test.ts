import { createTestTrip } from '@/tests/support/trips';
import { createCruise } from '@/tests/support/tripsWithStops';

import { findAnniversary, formatAnniversary } from '../anniversary';

describe('findAnniversary', () => {
  it.each([
    ['a trip that covered the date', '2025-03-18', '2025-03-22', '2027-03-20', 2],
    ['a trip across New Year', '2025-12-28', '2026-01-03', '2027-01-02', 1],
    ['a trip that ended the day before', '2025-03-10', '2025-03-19', '2027-03-20', undefined],
    ['an ongoing trip', '2026-01-01', '2027-12-31', '2027-03-20', undefined],
    ['29 February of a leap year', '2024-02-27', '2024-03-02', '2028-02-29', 4],
    ['29 February of a common year', '2025-02-27', '2025-03-02', '2028-02-29', undefined],
  ])('handles %s', (_, startDate, endDate, today, expectedYearCount) => {
    const trips = [createTestTrip({ startDate, endDate })];

    expect(findAnniversary(trips, today)?.yearCount).toBe(expectedYearCount);
  });

  it('prefers the most recent trip', () => {
    const trips = ['2020', '2025', '2022'].map((year) =>
      createTestTrip({ startDate: `${year}-03-20` }),
    );

    expect(findAnniversary(trips, '2027-03-20').trip).toBe(trips[1]);
  });
});

it.each([
  ['2028-05-01', '1 year ago you were in Barcelona'],
  ['2028-05-03', '1 year ago you were at sea'],
  ['2029-05-05', '2 years ago you were in Italy'],
])('the anniversary of a cruise on %s reads "%s"', (today, expected) => {
  expect(formatAnniversary(findAnniversary([createCruise()], today))).toBe(expected);
});
