import { setTimeZone } from '@/tests/support/timeZone';

import { formatCountdown } from '../countdown';

describe('formatCountdown', () => {
  it.each([
    ['UTC', '2027-07-24T12:00:00Z', '2027-09-10', '47d 12h 00m 00s'],
    ['UTC', '2027-03-20T19:26:00Z', '2027-04-02', '12d 04h 34m 00s'],
    ['Asia/Tokyo', '2027-04-01T14:00:00Z', '2027-04-02', '0d 01h 00m 00s'],
  ])('in %s at %s counts to local midnight of %s', (timeZone, now, startDate, expected) => {
    setTimeZone(timeZone);

    expect(formatCountdown(startDate, new Date(now))).toBe(expected);
  });

  it('counts real time across a 23-hour day', () => {
    setTimeZone('Europe/Berlin');

    expect(formatCountdown('2027-03-29', new Date('2027-03-28T00:00'))).toBe('0d 23h 00m 00s');
  });

  it('rounds down to the second', () => {
    const now = new Date('2027-04-01T23:59:58.001Z');

    expect(formatCountdown('2027-04-02', now)).toBe('0d 00h 00m 01s');
  });

  it('stops at zero', () => {
    expect(formatCountdown('2027-04-02', new Date('2027-04-02T08:00Z'))).toBe('0d 00h 00m 00s');
  });
});
