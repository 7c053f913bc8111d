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
