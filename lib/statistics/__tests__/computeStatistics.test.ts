import { setTimeZone } from '@/tests/support/timeZone';
import {
  createCountryTrip,
  createRelativeDates,
  createTestTrip,
  TODAY,
} from '@/tests/support/trips';

import { computeStatistics } from '../computeStatistics';

const ALL_YEARS = { today: TODAY, year: null };

function listCountryCodes(trips) {
  return computeStatistics(trips, ALL_YEARS).countries.map((country) => country.countryCode);
}

describe('counted days', () => {
  it('counts an overlapping day once in the total and for each trip in the average', () => {
    const trips = [
      createCountryTrip('FR', '2026-05-01', '2026-05-10'),
      createCountryTrip('IT', '2026-05-08', '2026-05-12'),
    ];

    expect(computeStatistics(trips, ALL_YEARS)).toMatchObject({
      travelDayCount: 12,
      longestTripDays: 10,
      averageTripDays: 7.5,
    });
  });

  it.each([
    [null, 368],
    [2025, 340],
    [2026, 28],
  ])('splits a trip across New Year: year %s has %i days', (year, expectedDayCount) => {
    const trips = [createCountryTrip('TH', '2025-01-26', '2026-01-28')];

    expect(computeStatistics(trips, { today: TODAY, year })).toMatchObject({
      travelDayCount: expectedDayCount,
      longestTripDays: expectedDayCount,
      averageTripDays: expectedDayCount,
    });
  });

  it('returns zeros when the only trip starts tomorrow', () => {
    expect(computeStatistics([createTestTrip(createRelativeDates(1, 5))], ALL_YEARS)).toMatchObject(
      {
        travelDayCount: 0,
        longestTrip: null,
        longestTripDays: 0,
        averageTripDays: 0,
        tripCount: 0,
        countryCount: 0,
        continentCount: 0,
      },
    );
  });

  it('counts an ongoing trip up to and including today', () => {
    const trips = [createTestTrip(createRelativeDates(-2, 4))];

    expect(computeStatistics(trips, ALL_YEARS)).toMatchObject({
      travelDayCount: 3,
      longestTripDays: 3,
      isTodayCounted: true,
    });
  });

  it.each([
    [2024, 2],
    [2025, 1],
  ])('counts the February days from 28 February %i as %i', (year, expectedDayCount) => {
    const trips = [createCountryTrip('PT', `${year}-02-28`, `${year}-03-01`)];

    expect(computeStatistics(trips, ALL_YEARS).daysByMonth[1]).toBe(expectedDayCount);
  });

  it('counts every day of a 3,650-day trip', () => {
    const trips = [createTestTrip(createRelativeDates(-3650, -1))];

    expect(computeStatistics(trips, ALL_YEARS).travelDayCount).toBe(3650);
  });

  it.each(['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati'])(
    'assigns days to the same months in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const trips = [createCountryTrip('DE', '2026-03-01', '2026-04-01')];

      expect(computeStatistics(trips, ALL_YEARS).daysByMonth.slice(1, 5)).toEqual([0, 31, 1, 0]);
    },
  );
});

describe('countries', () => {
  it('assigns MX, BR, XK and AQ to four continents', () => {
    const trips = ['MX', 'BR', 'XK', 'AQ'].map((code) => createCountryTrip(code, '2026-01-01'));

    expect(computeStatistics(trips, ALL_YEARS)).toMatchObject({
      countryCount: 4,
      continentCount: 4,
    });
  });

  it('counts only the countries of the selected year', () => {
    const trips = [createCountryTrip('FR', '2023-06-01'), createCountryTrip('PE', '2024-06-01')];

    expect(computeStatistics(trips, { today: TODAY, year: 2023 }).countryCount).toBe(1);
  });

  it('ranks by distinct days', () => {
    const trips = [
      createCountryTrip('FR', '2026-01-01', '2026-01-03'),
      createCountryTrip('FR', '2026-01-01', '2026-01-03'),
      createCountryTrip('PE', '2026-02-01', '2026-02-04'),
    ];

    expect(listCountryCodes(trips)).toEqual(['PE', 'FR']);
  });

  it('ranks equal day counts by trip count, then by name', () => {
    const trips = ['CH', 'DE', 'ZW', 'ZW'].map((code) => createCountryTrip(code, '2026-01-01'));

    expect(listCountryCodes(trips)).toEqual(['ZW', 'DE', 'CH']);
  });
});

describe('distributions', () => {
  it('lists every year from the first to the current one, zeros included', () => {
    const trips = [createCountryTrip('FR', '2025-06-01', '2025-06-02')];

    expect(computeStatistics(trips, ALL_YEARS).daysByYear).toEqual([
      { year: 2025, dayCount: 2 },
      { year: 2026, dayCount: 0 },
      { year: 2027, dayCount: 0 },
    ]);
  });

  it('assigns November to autumn and December to winter', () => {
    const trips = [createCountryTrip('FR', '2026-11-30', '2026-12-02')];

    expect(computeStatistics(trips, ALL_YEARS).daysBySeason).toEqual([2, 0, 0, 1]);
  });

  it('assigns both bounds of each duration bucket to that bucket', () => {
    const trips = [1, 3, 4, 7, 8, 14, 15, 30, 31, 3650].map((durationDays) =>
      createTestTrip(createRelativeDates(-durationDays, -1)),
    );

    expect(computeStatistics(trips, ALL_YEARS).tripsByDuration).toEqual([2, 2, 2, 2, 2]);
  });
});
