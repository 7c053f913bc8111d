import {
  ALPS_TRIP,
  createRollingLimit,
  createYearlyLimit,
  LISBON_TRIP,
} from '@/tests/support/stayLimits';
import { createCountryTrip, TODAY } from '@/tests/support/trips';

import { LIMIT_PRESETS, SCHENGEN_LIMIT } from '../presets';
import { computeStayAllowance, getMaxStayDays } from '../stayAllowance';

describe('getMaxStayDays', () => {
  it.each([
    [20, '2024-06-19'],
    [20, '2024-08-07'],
    [50, '2024-08-08'],
    [90, '2024-09-08'],
  ])('allows %i days from %s after three stays in 2024', (expectedDayCount, entryDate) => {
    const trips = [
      createCountryTrip('FR', '2024-01-01', '2024-01-10'),
      createCountryTrip('DE', '2024-03-01', '2024-03-30'),
      createCountryTrip('IT', '2024-05-01', '2024-06-09'),
    ];

    expect(getMaxStayDays(trips, SCHENGEN_LIMIT, entryDate)).toBe(expectedDayCount);
  });

  it('subtracts only the elapsed days of an ongoing stay', () => {
    const trips = [createCountryTrip('FR', '2027-03-10', '2027-03-31')];

    expect(getMaxStayDays(trips, SCHENGEN_LIMIT, '2027-03-20')).toBe(80);
  });

  it.each([
    ['the residence preset', LIMIT_PRESETS.residence, '2027-01-01', 182],
    ['a year that resets one day too late', createYearlyLimit(182), '2027-07-02', 182],
    ['a year that resets during the stay', createYearlyLimit(182), '2027-07-03', 364],
    ['365 days a year, before a leap year', createYearlyLimit(365), '2027-01-01', 730],
    ['365 days a year, across the common year 2100', createYearlyLimit(365), '2096-01-02', 3285],
    ['the longest rolling window', createRollingLimit(3649, 3650), TODAY, 3649],
    ['366 days a year', createYearlyLimit(366), TODAY, Infinity],
    ['a limit that equals its window', createRollingLimit(30, 30), TODAY, Infinity],
  ])('handles %s', (_, limit, entryDate, expectedDayCount) => {
    expect(getMaxStayDays([], limit, entryDate)).toBe(expectedDayCount);
  });
});

describe('computeStayAllowance', () => {
  it.each([
    ['90 days', '2027-03-31', '2027-06-30'],
    ['an overstay of 10 days', '2027-04-10', '2027-07-10'],
  ])('gives the next entry date after %s', (_, endDate, nextEntryDate) => {
    const trips = [createCountryTrip('FR', '2027-01-01', endDate)];

    expect(computeStayAllowance(trips, SCHENGEN_LIMIT, '2027-05-01')).toEqual({
      type: 'exhausted',
      nextEntryDate,
    });
  });

  it('reports the later trip that the longest stay causes to exceed the limit', () => {
    const laterTrip = createCountryTrip('IT', '2027-05-01', '2027-05-20');

    expect(
      computeStayAllowance([ALPS_TRIP, LISBON_TRIP, laterTrip], SCHENGEN_LIMIT, TODAY),
    ).toMatchObject({
      lastPermittedDate: '2027-04-23',
      laterBreach: { trip: laterTrip, dayCount: 20, safeEndDate: '2027-04-03' },
    });
  });

  it('is unlimited if the limit cannot be exceeded', () => {
    expect(computeStayAllowance([], createYearlyLimit(400), TODAY)).toEqual({ type: 'unlimited' });
  });
});
