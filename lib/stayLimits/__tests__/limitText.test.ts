import { createRollingLimit, createYearlyLimit } from '@/tests/support/stayLimits';
import { TODAY } from '@/tests/support/trips';

import { describeCurrentAllowance, describeNextReset, formatLimitCountries } from '../limitText';

describe('describeCurrentAllowance', () => {
  it.each([
    [35, false, 'Enter today and you can stay until 23\u00A0Apr.'],
    [35, true, 'You can stay until 23\u00A0Apr.'],
    [364, true, 'You can stay until 17\u00A0Mar 2028.'],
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

describe('describeNextReset', () => {
  it.each([
    ['2027-04-05', 'The count starts again on 6\u00A0Apr.'],
    ['2027-04-06', 'The count starts again on 6\u00A0Apr 2028.'],
  ])('on %s is "%s"', (today, expectedText) => {
    expect(describeNextReset(createYearlyLimit(182, '04-06'), today)).toBe(expectedText);
  });

  it('is null for a rolling window', () => {
    expect(describeNextReset(createRollingLimit(90, 180), TODAY)).toBeNull();
  });
});

describe('formatLimitCountries', () => {
  it.each([
    [{ ES: null, PT: null }, 'Portugal and Spain'],
    [{ ES: null, PT: null, FR: null }, '3 countries'],
  ])('formats %j as "%s"', (countries, expectedText) => {
    expect(formatLimitCountries(countries)).toBe(expectedText);
  });
});
