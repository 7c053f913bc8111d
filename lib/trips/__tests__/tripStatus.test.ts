import { setTimeZone } from '@/tests/support/timeZone';

import { getDaysUntil, getDurationDays, getTripStatus } from '../tripStatus';
import { formatTripStatus } from '../tripText';

const trip = { startDate: '2026-01-25', endDate: '2026-01-31' };

it.each([
  ['2026-01-24', 'upcoming'],
  ['2026-01-25', 'ongoing'],
  ['2026-01-31', 'ongoing'],
  ['2026-02-01', 'completed'],
])('getTripStatus on %s is %s', (today, expected) => {
  expect(getTripStatus(trip, today)).toBe(expected);
});

it.each([
  ['2026-01-12', '13 days to go'],
  ['2026-01-24', '1 day to go'],
  ['2026-01-27', 'Day 3 of 7'],
  ['2026-02-01', '1 day ago'],
  ['2026-02-24', '24 days ago'],
])('formatTripStatus on %s is "%s"', (today, expected) => {
  expect(formatTripStatus(trip, today)).toBe(expected);
});

describe('in Europe/Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it.each([
    ['2027-03-28', '2027-03-28', 1],
    ['2027-03-28', '2027-03-29', 2],
    ['2025-01-26', '2026-01-28', 368],
  ])('getDurationDays from %s to %s is %i', (startDate, endDate, expected) => {
    expect(getDurationDays({ startDate, endDate })).toBe(expected);
  });

  it('getDaysUntil counts a 25-hour day as one day', () => {
    expect(getDaysUntil({ startDate: '2027-11-01', endDate: '2027-11-02' }, '2027-10-28')).toBe(4);
  });
});
