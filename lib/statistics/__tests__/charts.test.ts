import { createCountryTrip, TODAY } from '@/tests/support/trips';

import {
  buildCountryChart,
  buildDurationChart,
  buildMonthChart,
  buildRunningTotalChart,
  buildSeasonChart,
  buildYearChart,
  describeChart,
} from '../charts';
import { computeStatistics } from '../computeStatistics';

const portugalTrip = createCountryTrip('PT', '2025-08-01', '2025-08-10');
const franceTrip = createCountryTrip('FR', '2026-04-01', '2026-04-02');
const peruTrip = createCountryTrip('PE', '2027-02-01', '2027-02-02');
const kenyaTrip = createCountryTrip('KE', '2024-10-01', '2024-10-02');

function buildTestChart(buildChart, trips, overrides = {}) {
  const options = { today: TODAY, year: null, hemisphere: 'north', ...overrides };
  return buildChart(computeStatistics(trips, options), options);
}

describe('summaryText', () => {
  it.each([
    ['Portugal leads with 10 days', buildCountryChart, [portugalTrip, franceTrip]],
    ['10 days in Portugal', buildCountryChart, [portugalTrip]],
    ['France and Peru tie at 2 days', buildCountryChart, [peruTrip, franceTrip]],
    ['You travel most in August', buildMonthChart, [portugalTrip, franceTrip]],
    ['3 months tie at 2 days', buildMonthChart, [franceTrip, peruTrip, kenyaTrip]],
    ['2025 is your biggest year, with 10 days', buildYearChart, [portugalTrip, franceTrip]],
    ['2 days so far in your first year', buildYearChart, [peruTrip]],
    ['One trip of 8 to 14 days', buildDurationChart, [portugalTrip]],
    ['Every trip lasts 1 to 3 days', buildDurationChart, [franceTrip, peruTrip]],
    ['2 of 3 trips last 1 to 3 days', buildDurationChart, [portugalTrip, franceTrip, peruTrip]],
    ['You like a mix of trip lengths', buildDurationChart, [portugalTrip, franceTrip]],
    ['Summer is your favourite season', buildSeasonChart, [portugalTrip, franceTrip]],
  ])('reads "%s"', (expectedText, buildChart, trips) => {
    expect(buildTestChart(buildChart, trips).summaryText).toBe(expectedText);
  });
});

describe('buildCountryChart', () => {
  const tiedTrips = ['AT', 'BE', 'CH', 'DE', 'ES', 'FR'].map((code) =>
    createCountryTrip(code, '2026-01-01'),
  );

  it('limits the points to five countries', () => {
    expect(buildTestChart(buildCountryChart, tiedTrips).points).toHaveLength(5);
  });

  it('counts tied countries beyond the limit in the summaryText', () => {
    expect(buildTestChart(buildCountryChart, tiedTrips).summaryText).toBe(
      '6 countries tie at 1 day',
    );
  });

  it('omits a country that is only marked as visited', () => {
    const chart = buildTestChart(buildCountryChart, [peruTrip], { visitedCountries: { GR: null } });

    expect(chart.points.map(({ name }) => name)).toEqual(['Peru']);
  });
});

describe('buildSeasonChart', () => {
  it.each([
    ['north', 'Summer'],
    ['south', 'Winter'],
  ])('in hemisphere %s, assigns August to %s', (hemisphere, name) => {
    const { points } = buildTestChart(buildSeasonChart, [portugalTrip], { hemisphere });

    expect(points).toContainEqual({ name, label: name, caption: 'Jun – Aug', value: 10 });
  });
});

describe('buildRunningTotalChart', () => {
  it('accumulates all twelve months of a past year', () => {
    const { points } = buildTestChart(buildRunningTotalChart, [franceTrip], { year: 2026 });

    expect(points.map((point) => point.value)).toEqual([0, 0, 0, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
  });

  it('ends at the current month in the current year', () => {
    const { points } = buildTestChart(buildRunningTotalChart, [peruTrip], { year: 2027 });

    expect(points.map((point) => point.label)).toEqual(['Jan', 'Feb', 'Mar']);
  });
});

describe('describeChart', () => {
  it('lists every point with its unit', () => {
    expect(describeChart(buildTestChart(buildDurationChart, [franceTrip]))).toBe(
      'Trip lengths: 1 to 3 days, 1 trip; 4 to 7 days, 0 trips; 8 to 14 days, 0 trips; ' +
        '15 to 30 days, 0 trips; 31+ days, 0 trips',
    );
  });
});
