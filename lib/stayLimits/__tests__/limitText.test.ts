import { TODAY } from '@/tests/support/trips';

import { describeCurrentAllowance, formatLimitCountries } from '../limitText';

describe('describeCurrentAllowance', () => {
  it.each([
    [35, false, 'Enter today and you can stay until 23 Apr.'],
    [35, true, 'You can stay until 23 Apr.'],
    [364, true, 'You can stay until 17 Mar 2028.'],
    [1, false, 'Enter today and you must leave today.'],
    [1, true, 'Today is your last permitted day.'],
    [0, false, 'No days are left today.'],
    [0, true, 'You’re over the limit today.'],
    [Infinity, true, 'No stay can go over this limit.'],
  ])(
    'describes maxStayDays %d with isTodayCounted %s',
    (maxStayDays, isTodayCounted, expectedText) => {
      expect(describeCurrentAllowance({ maxStayDays, isTodayCounted }, TODAY)).toBe(expectedText);
    },
  );
});

describe('formatLimitCountries', () => {
  it.each([
    [{ ES: null, PT: null }, 'Portugal and Spain'],
    [{ ES: null, PT: null, FR: null }, '3 countries'],
  ])('formats %j as "%s"', (countries, expectedText) => {
    expect(formatLimitCountries(countries)).toBe(expectedText);
  });
});
