import { createCountryTrip, TODAY } from '@/tests/support/trips';

import { computeStatistics } from '../computeStatistics';
import { getFirstVisitYear } from '../countryStatistics';

const greeceTrip = createCountryTrip('GR', '2020-05-01');

function computeWithMarkedGreece(trips, { markedYear = null, year = null } = {}) {
  return computeStatistics(trips, { today: TODAY, year, visitedCountries: { GR: markedYear } });
}

describe('a country marked as visited', () => {
  it('adds a country and a continent', () => {
    expect(computeWithMarkedGreece([])).toMatchObject({ countryCount: 1, continents: ['Europe'] });
  });

  it('adds no day and no trip', () => {
    expect(computeWithMarkedGreece([])).toMatchObject({ travelDayCount: 0, tripCount: 0 });
  });

  it('counts once when it also has a trip', () => {
    expect(computeWithMarkedGreece([greeceTrip]).countryCount).toBe(1);
  });

  it('does not count in a selected year', () => {
    expect(computeWithMarkedGreece([], { markedYear: 2009, year: 2009 }).countryCount).toBe(0);
  });
});

describe('getFirstVisitYear', () => {
  it.each([
    { markedYear: null, trips: [], expectedYear: null },
    { markedYear: 2009, trips: [], expectedYear: 2009 },
    { markedYear: null, trips: [greeceTrip], expectedYear: 2020 },
    { markedYear: 2009, trips: [greeceTrip], expectedYear: 2009 },
    { markedYear: 2024, trips: [greeceTrip], expectedYear: 2020 },
  ])(
    'returns $expectedYear for markedYear $markedYear and $trips.length trips in 2020',
    ({ markedYear, trips, expectedYear }) => {
      const [greece] = computeWithMarkedGreece(trips, { markedYear }).countries;

      expect(getFirstVisitYear(greece)).toBe(expectedYear);
    },
  );
});
