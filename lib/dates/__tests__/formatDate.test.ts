import { setTimeZone, TEST_TIME_ZONES } from '@/tests/support/timeZone';

import { formatDate, formatDateRange, formatSpokenDateRange } from '../formatDate';

it.each(TEST_TIME_ZONES)('formatDate shows the same date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2026-06-15')).toBe('15 Jun 2026');
});

it.each([
  ['2027-04-02', '2027-04-02', '2 Apr'],
  ['2027-04-02', '2027-04-11', '2 – 11 Apr'],
  ['2027-03-30', '2027-04-03', '30 Mar – 3 Apr'],
  ['2026-08-06', '2026-08-18', '6 – 18 Aug 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formatDateRange formats %s to %s as "%s" in 2027', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, '2027-03-20')).toBe(expected);
});

it.each([
  ['2027-04-02', '2027-04-02', '2 Apr'],
  ['2027-04-02', '2027-04-11', '2 to 11 Apr'],
])('formatSpokenDateRange formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatSpokenDateRange({ startDate, endDate }, '2027-03-20')).toBe(expected);
});
