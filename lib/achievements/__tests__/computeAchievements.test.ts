import { COUNTRIES } from '@/lib/countries/countries';
import { computeStatistics } from '@/lib/statistics/computeStatistics';
import {
  createCountryTrip,
  createRelativeDates,
  createTestTrip,
  TODAY,
} from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { computeAchievements } from '../computeAchievements';

function computeTripAchievements(trips, options) {
  return computeAchievements(computeStatistics(trips, { today: TODAY, year: null, ...options }));
}

function listTitles(milestones) {
  return milestones.map((milestone) => milestone.title);
}

describe('badges', () => {
  it.each([
    { start: 'today', startOffsetDays: 0, expectedCount: 1 },
    { start: 'tomorrow', startOffsetDays: 1, expectedCount: 0 },
  ])('earns $expectedCount for a trip that starts $start', ({ startOffsetDays, expectedCount }) => {
    const trips = [createTestTrip(createRelativeDates(startOffsetDays, 5))];

    expect(computeTripAchievements(trips).earnedBadges).toHaveLength(expectedCount);
  });

  it('orders earned badges by country name', () => {
    const trips = ['CH', 'CH', 'DE', 'AX'].map((code) => createCountryTrip(code, '2026-01-01'));

    const { earnedBadges } = computeTripAchievements(trips);

    expect(earnedBadges.map((badge) => badge.country.code)).toEqual(['AX', 'DE', 'CH']);
  });

  it('records the first visit and the number of started trips', () => {
    const trips = ['2026-05-01', '2019-12-31', '2028-01-01'].map((date) =>
      createCountryTrip('FR', date),
    );

    expect(computeTripAchievements(trips).earnedBadges).toMatchObject([
      { visits: { firstDate: '2019-12-31', tripCount: 2 } },
    ]);
  });

  it('earns no badge for a stop that is not reached yet', () => {
    const trip = createTripWithStops(
      [
        ['NL', '2026-06-19'],
        ['DE', '2026-06-22'],
        ['CZ', '2026-06-26'],
      ],
      '2026-07-02',
    );

    const { earnedBadges } = computeTripAchievements([trip], { today: '2026-06-24' });

    expect(earnedBadges.map((badge) => badge.country.code)).toEqual(['DE', 'NL']);
  });

  it('earns a badge for a country marked as visited', () => {
    const { earnedBadges } = computeTripAchievements([], { visitedCountries: { GR: null } });

    expect(earnedBadges.map((badge) => badge.country.code)).toEqual(['GR']);
  });

  it('lists every other country as unearned', () => {
    const { unearnedBadges } = computeTripAchievements([createCountryTrip('FR', '2026-01-01')]);

    expect(unearnedBadges).toHaveLength(COUNTRIES.length - 1);
  });

  it('earns a badge for each of SC, MV and VA', () => {
    const trips = ['SC', 'MV', 'VA'].map((code) => createCountryTrip(code, '2026-01-01'));

    expect(computeTripAchievements(trips).earnedBadges).toHaveLength(3);
  });
});

describe('milestones', () => {
  it.each([
    [29, ['1 country']],
    [30, ['1 country', '30 travel days']],
  ])('on day %i of a trip, reaches %j', (currentDay, expectedTitles) => {
    const trips = [createTestTrip(createRelativeDates(1 - currentDay, 100))];

    expect(listTitles(computeTripAchievements(trips).reachedMilestones)).toEqual(expectedTitles);
  });

  it('reaches only country milestones with countries marked as visited', () => {
    const visitedCountries = Object.fromEntries(
      COUNTRIES.slice(0, 10).map(({ code }) => [code, null]),
    );

    const { reachedMilestones } = computeTripAchievements([], { visitedCountries });

    expect(listTitles(reachedMilestones)).toEqual(['1 country', '5 countries', '10 countries']);
  });

  it('orders pending milestones by progress', () => {
    const trips = [createCountryTrip('FR', '2026-01-01', '2026-01-25')];

    const { pendingMilestones } = computeTripAchievements(trips);

    expect(listTitles(pendingMilestones.slice(0, 3))).toEqual([
      '30 travel days',
      '100 travel days',
      '5 countries',
    ]);
  });

  it('reaches all ten with 50 countries, 50 trips and 365 days', () => {
    const trips = COUNTRIES.slice(0, 50).map(({ code }) =>
      createCountryTrip(code, '2026-01-01', '2026-12-31'),
    );

    expect(listTitles(computeTripAchievements(trips).reachedMilestones)).toEqual([
      '1 country',
      '5 countries',
      '10 countries',
      '25 countries',
      '50 countries',
      '30 travel days',
      '100 travel days',
      '365 travel days',
      '10 trips',
      '50 trips',
    ]);
  });
});
