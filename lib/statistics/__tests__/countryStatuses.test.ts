import { createCountryTrip, TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { computeStatistics } from '../computeStatistics';
import { findNextArrivalDates, getCountryStatuses } from '../countryStatuses';

const cruiseTrip = createTripWithStops(
  [
    ['ES', '2026-12-28'],
    [null, '2027-01-02'],
    ['IT', '2027-01-05'],
  ],
  '2027-01-08',
);

function getStatuses(trips, overrides) {
  const options = { today: TODAY, year: null, ...overrides };
  return Object.fromEntries(getCountryStatuses(trips, computeStatistics(trips, options), options));
}

describe('getCountryStatuses', () => {
  it.each([
    ['2026-12-27', null, { ES: 'upcoming', IT: 'upcoming' }],
    ['2026-12-28', null, { ES: 'ongoing', IT: 'upcoming' }],
    ['2027-01-03', null, { ES: 'completed', IT: 'upcoming' }],
    ['2027-01-05', null, { ES: 'completed', IT: 'ongoing' }],
    ['2027-01-09', null, { ES: 'completed', IT: 'completed' }],
    ['2026-12-28', 2026, { ES: 'ongoing' }],
    ['2026-12-28', 2027, { ES: 'upcoming', IT: 'upcoming' }],
    ['2027-01-01', 2026, { ES: 'completed' }],
  ])('on %s with year %s, returns %j', (today, year, expectedStatuses) => {
    expect(getStatuses([cruiseTrip], { today, year })).toEqual(expectedStatuses);
  });

  it('returns completed for a marked country with an upcoming trip', () => {
    const trips = [createCountryTrip('GR', '2028-01-01')];

    expect(getStatuses(trips, { visitedCountries: { GR: null } })).toEqual({ GR: 'completed' });
  });
});

describe('findNextArrivalDates', () => {
  it('returns the earliest arrival after today', () => {
    const trips = ['2028-01-01', '2027-06-01', '2020-01-01'].map((date) =>
      createCountryTrip('GR', date),
    );

    expect(findNextArrivalDates(trips, { today: TODAY, year: null }).get('GR')).toBe('2027-06-01');
  });
});
