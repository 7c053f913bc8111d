import {
  ALPS_TRIP,
  createYearlyLimit,
  LISBON_TRIP,
  OVERSTAY_TRIPS,
  SPAIN_TRIP,
} from '@/tests/support/stayLimits';
import { createCountryTrip, TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { SCHENGEN_LIMIT } from '../presets';
import { buildStayList } from '../stayList';

function getFirstStay(trips, today, limit = SCHENGEN_LIMIT) {
  return buildStayList(trips, limit, today).find(({ type }) => type === 'stay').stay;
}

describe('buildStayList', () => {
  it('groups the trips to the limit’s countries by section, latest first', () => {
    const oldTrip = createCountryTrip('IT', '2020-01-01');
    const trips = [oldTrip, createCountryTrip('JP', TODAY), ...OVERSTAY_TRIPS];
    const limit = { ...SCHENGEN_LIMIT, excludedTripIds: [LISBON_TRIP.id] };

    expect(buildStayList(trips, limit, TODAY).map(({ key }) => key)).toEqual([
      'counted',
      SPAIN_TRIP.id,
      ALPS_TRIP.id,
      'excluded',
      LISBON_TRIP.id,
      'expired',
      oldTrip.id,
    ]);
  });

  it('counts the days of a stay that are still in the window', () => {
    expect(getFirstStay([ALPS_TRIP], '2027-06-30')).toMatchObject({
      dayCount: 25,
      currentDayCount: 2,
    });
  });

  it('counts the days of a stay only until a yearly reset', () => {
    const trips = [createCountryTrip('TH', '2027-03-01', '2027-04-20')];

    expect(getFirstStay(trips, TODAY, createYearlyLimit(182, '04-06'))).toMatchObject({
      dayCount: 51,
      currentDayCount: 36,
    });
  });

  it.each([
    ['2026-04-05', 'expired'],
    ['2026-04-06', 'counted'],
    ['2027-04-05', 'counted'],
    ['2027-04-06', 'future'],
  ])('lists a stay on %s as %s in a year from 6 April', (date, expectedSection) => {
    const trips = [createCountryTrip('TH', date)];

    expect(getFirstStay(trips, TODAY, createYearlyLimit(182, '04-06')).section).toBe(
      expectedSection,
    );
  });

  it('reports an overstay before the current window', () => {
    expect(getFirstStay(OVERSTAY_TRIPS, '2030-01-01').breachDayCount).toBe(8);
  });

  it('describes only the stops that count', () => {
    const trip = createTripWithStops(
      [
        ['GB', '2027-03-01'],
        ['FR', '2027-03-04'],
      ],
      '2027-03-10',
    );

    expect(getFirstStay([trip], TODAY)).toMatchObject({
      firstCountryCode: 'FR',
      startDate: '2027-03-04',
      dayCount: 7,
    });
  });
});
