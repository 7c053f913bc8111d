import { addDays } from '@/lib/dates/calendarDate';

import { createTestTrip, TODAY } from './trips';

export function createStop(countryCode, location, arrivalDate) {
  return { countryCode, location, lat: null, lng: null, arrivalDate };
}

/** Returns an additional stop that is reached `dayOffset` days after `TODAY`. */
export function createRelativeStop(countryCode, dayOffset) {
  return createStop(countryCode, '', addDays(TODAY, dayOffset));
}

/** Each of `stops` is `[countryCode, arrivalDate]`. The first gives the trip's `startDate`. */
export function createTripWithStops([[countryCode, startDate], ...stops], endDate) {
  const additionalStops = stops.map(([code, arrivalDate]) => createStop(code, '', arrivalDate));
  return createTestTrip({ countryCode, startDate, endDate, additionalStops });
}

export function createRailTrip(fields = {}) {
  return createTestTrip({
    title: 'Interrail',
    countryCode: 'NL',
    location: 'Amsterdam',
    startDate: '2027-06-19',
    endDate: '2027-07-02',
    additionalStops: [
      createStop('DE', 'Berlin', '2027-06-22'),
      createStop('CZ', 'Prague', '2027-06-26'),
      createStop('AT', 'Vienna', '2027-06-29'),
    ],
    ...fields,
  });
}

export function createCruise() {
  return createTestTrip({
    title: 'Cruise',
    countryCode: 'ES',
    location: 'Barcelona',
    startDate: '2027-05-01',
    endDate: '2027-05-08',
    additionalStops: [createStop(null, '', '2027-05-02'), createStop('IT', '', '2027-05-05')],
  });
}
