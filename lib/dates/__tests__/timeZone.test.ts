import dayjs from 'dayjs';
import fc from 'fast-check';

import { calendarDateArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { setTimeZone, TEST_TIME_ZONES } from '@/tests/support/timeZone';

import { addDays, getDayDifference } from '../calendarDate';
import { getDeviceTimeZone } from '../timeZone';

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('getStartOfDay equals the local midnight of Date', () => {
    const property = fc.property(calendarDateArbitrary, (date) => {
      expect(getDeviceTimeZone().getStartOfDay(date)).toEqual(new Date(`${date}T00:00:00`));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('getDate equals the local date of dayjs', () => {
    const property = fc.property(fc.integer({ min: 1.6e12, max: 2e12 }), (timestamp) => {
      const expectedDate = dayjs(timestamp).format('YYYY-MM-DD');

      expect(getDeviceTimeZone().getDate(new Date(timestamp))).toBe(expectedDate);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('day arithmetic equals the calendar arithmetic of dayjs', () => {
    const dayCounts = fc.integer({ min: -4000, max: 4000 });
    const property = fc.property(calendarDateArbitrary, dayCounts, (date, dayCount) => {
      const expectedDate = dayjs(`${date}T12:00`).add(dayCount, 'day').format('YYYY-MM-DD');

      expect(addDays(date, dayCount)).toBe(expectedDate);
      expect(getDayDifference(date, expectedDate)).toBe(dayCount);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('starts the day at 01:00 where a clock change skips midnight', () => {
  setTimeZone('America/Santiago');

  expect(getDeviceTimeZone().getStartOfDay('2026-09-06')).toEqual(
    new Date('2026-09-06T01:00-03:00'),
  );
});

it.each([
  ['an ordinary time', 'Asia/Kathmandu', '2027-04-02', '06:40', '2027-04-02T06:40+05:45'],
  ['the hour after midnight', 'UTC', '2027-04-02', '00:30', '2027-04-02T00:30Z'],
  ['the hour after noon', 'UTC', '2027-04-02', '12:30', '2027-04-02T12:30Z'],
  ['a skipped time', 'Europe/London', '2027-03-28', '01:20', '2027-03-28T02:00+01:00'],
  ['a time before a gap', 'Europe/London', '2027-03-28', '00:59', '2027-03-28T00:59Z'],
  ['a repeated time', 'Europe/London', '2027-10-31', '01:20', '2027-10-31T01:20+01:00'],
  ['a time after an overlap', 'Europe/London', '2027-10-31', '02:00', '2027-10-31T02:00Z'],
  ['a 30-minute gap', 'Australia/Lord_Howe', '2027-10-03', '02:10', '2027-10-03T02:30+11:00'],
  ['a repeated late hour', 'America/Santiago', '2026-04-04', '23:30', '2026-04-04T23:30-03:00'],
  ['a skipped date', 'Pacific/Apia', '2011-12-30', '12:00', '2011-12-31T00:00+14:00'],
])('getInstant resolves %s in %s', (_, timeZone, date, time, expectedInstant) => {
  setTimeZone(timeZone);

  expect(getDeviceTimeZone().getInstant(date, time)).toEqual(new Date(expectedInstant));
});
