import { TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { computeStatistics } from '../computeStatistics';

const ALL_YEARS = { today: TODAY, year: null };

const railTrip = createTripWithStops(
  [
    ['NL', '2026-06-19'],
    ['DE', '2026-06-22'],
    ['CZ', '2026-06-26'],
    ['AT', '2026-06-29'],
  ],
  '2026-07-02',
);
const cruiseTrip = createTripWithStops(
  [
    ['ES', '2026-05-01'],
    [null, '2026-05-02'],
    ['IT', '2026-05-05'],
  ],
  '2026-05-08',
);
const newYearTrip = createTripWithStops(
  [
    ['TH', '2025-12-28'],
    ['KH', '2026-01-02'],
  ],
  '2026-01-05',
);

function getDaysByCountry(trip, options) {
  const { countries } = computeStatistics([trip], { ...ALL_YEARS, ...options });
  return Object.fromEntries(countries.map(({ countryCode, dayCount }) => [countryCode, dayCount]));
}

describe('a trip with stops', () => {
  it('counts as one trip', () => {
    expect(computeStatistics([railTrip], ALL_YEARS)).toMatchObject({
      tripCount: 1,
      travelDayCount: 14,
      longestTripDays: 14,
      countryCount: 4,
    });
  });

  it('counts an arrival day for both countries', () => {
    expect(getDaysByCountry(railTrip)).toEqual({ NL: 4, DE: 5, CZ: 4, AT: 4 });
  });

  it('counts only the stops reached by today', () => {
    expect(computeStatistics([railTrip], { today: '2026-06-24', year: null })).toMatchObject({
      travelDayCount: 6,
      countryCount: 2,
    });
  });

  it('counts days at sea in the total', () => {
    expect(computeStatistics([cruiseTrip], ALL_YEARS).travelDayCount).toBe(8);
  });

  it('counts days at sea for no country', () => {
    expect(getDaysByCountry(cruiseTrip)).toEqual({ ES: 2, IT: 4 });
  });

  it('counts once for a country that it returns to', () => {
    const trip = createTripWithStops(
      [
        ['FR', '2026-05-01'],
        ['CH', '2026-05-03'],
        ['FR', '2026-05-05'],
      ],
      '2026-05-08',
    );

    expect(computeStatistics([trip], ALL_YEARS).countries[0]).toMatchObject({
      countryCode: 'FR',
      tripCount: 1,
    });
  });

  it.each([
    [2025, { TH: 4 }],
    [2026, { TH: 2, KH: 4 }],
  ])('counts only the stops with a day in %i', (year, expectedDays) => {
    expect(getDaysByCountry(newYearTrip, { year })).toEqual(expectedDays);
  });
});
