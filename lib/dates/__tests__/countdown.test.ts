import { setTimeZone } from '@/tests/support/timeZone';

import { createCountdown, formatCountdown } from '../countdown';
import { getDeviceTimeZone } from '../timeZone';

describe('formatCountdown', () => {
  it.each([
    ['UTC', '2027-07-24T12:00:00Z', '2027-09-10', '47d 12h 00m 00s'],
    ['UTC', '2027-03-20T19:26:00Z', '2027-04-02', '12d 04h 34m 00s'],
    ['Asia/Tokyo', '2027-04-01T14:00:00Z', '2027-04-02', '0d 01h 00m 00s'],
  ])('in %s at %s counts to local midnight of %s', (timeZone, now, startDate, expected) => {
    setTimeZone(timeZone);

    expect(formatCountdown(startDate, new Date(now))).toBe(expected);
  });

  it.each([
    ['calendar days across a clock change', '2027-02-19T23:30', '2027-03-31', '39d 00h 30m 00s'],
    ['real time in a 23-hour day', '2027-03-28T00:30', '2027-03-29', '0d 22h 30m 00s'],
    ['real time in a 25-hour day', '2027-10-31T00:30', '2027-11-01', '0d 24h 30m 00s'],
    ['a whole 23-hour day as one day', '2027-03-28T00:00', '2027-03-29', '1d 00h 00m 00s'],
  ])('counts %s', (_, localNow, startDate, expected) => {
    setTimeZone('Europe/London');

    expect(formatCountdown(startDate, new Date(localNow))).toBe(expected);
  });

  it.each([
    ['2027-04-01T22:00', '2027-04-02', '06:40', '0d 08h 40m 00s'],
    ['2027-04-02T00:30', '2027-04-02', '06:40', '0d 06h 10m 00s'],
    ['2027-04-02T06:41', '2027-04-02', '06:40', '0d 00h 00m 00s'],
    ['2027-03-20T06:00', '2027-04-02', '06:40', '13d 00h 40m 00s'],
  ])('at %s counts to %s %s', (localNow, startDate, departureTime, expected) => {
    setTimeZone('Europe/London');

    expect(formatCountdown(startDate, new Date(localNow), departureTime)).toBe(expected);
  });

  it.each([
    ['skips', '2027-03-28', '0d 00h 30m 00s'],
    ['repeats', '2027-10-31', '0d 01h 00m 00s'],
  ])('counts to the first instant at or after a time that the clock %s', (_, date, expected) => {
    setTimeZone('Europe/London');

    expect(formatCountdown(date, new Date(`${date}T00:30`), '01:30')).toBe(expected);
  });

  it('rounds down to the second', () => {
    const now = new Date('2027-04-01T23:59:58.001Z');

    expect(formatCountdown('2027-04-02', now)).toBe('0d 00h 00m 01s');
  });

  it('stops at zero', () => {
    expect(formatCountdown('2027-04-02', new Date('2027-04-02T08:00Z'))).toBe('0d 00h 00m 00s');
  });
});

describe('createCountdown', () => {
  it('does not query the time zone again within a day', () => {
    const timeZone = getDeviceTimeZone();
    const getParts = createCountdown(timeZone, '2027-04-02', null);
    getParts(new Date('2027-03-20T00:00:01Z'));
    const getInstant = jest.spyOn(timeZone, 'getInstant');

    getParts(new Date('2027-03-20T23:59:59Z'));

    expect(getInstant).not.toHaveBeenCalled();
  });

  it.each([
    ['forward', '2027-03-21T00:00:01Z', '11'],
    ['back', '2027-03-19T23:59:59Z', '13'],
  ])('recounts the days when the clock moves %s past midnight', (_, now, expectedValueText) => {
    const getParts = createCountdown(getDeviceTimeZone(), '2027-04-02', null);
    getParts(new Date('2027-03-20T12:00Z'));

    expect(getParts(new Date(now))[0]).toEqual({ valueText: expectedValueText, unit: 'd' });
  });
});
