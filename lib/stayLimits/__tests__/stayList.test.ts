import { createCountryTrip, createTripWithStops } from '@/tests/support/statisticsCases';
import { ALPS_TRIP, LISBON_TRIP, OVERSTAY_TRIPS, SPAIN_TRIP } from '@/tests/support/stayLimits';
import { TODAY } from '@/tests/support/trips';

import { SCHENGEN_LIMIT } from '../presets';
import { buildStayList } from '../stayList';

function getFirstStay(trips, today) {
  return buildStayList(trips, SCHENGEN_LIMIT, today).find(({ type }) => type === 'stay').stay;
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
      unexpiredDayCount: 2,
    });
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
