import { addDays } from '@/lib/dates/calendarDate';

import { createRelativeDates, createTestTrip } from './trips';

export const AMSTERDAM = { countryCode: 'NL', location: 'Amsterdam', lat: 52.37, lng: 4.9 };
export const BERLIN = { countryCode: 'DE', location: 'Berlin', lat: 52.52, lng: 13.4 };
export const PRAGUE = { countryCode: 'CZ', location: 'Prague', lat: 50.08, lng: 14.44 };
export const SUVA = { countryCode: 'FJ', location: 'Suva', lat: -18.14, lng: 178.44 };
export const APIA = { countryCode: 'WS', location: 'Apia', lat: -13.83, lng: -171.77 };
export const AT_SEA = { countryCode: null, location: '', lat: null, lng: null };

const DAYS_PER_STOP = 3;

/** Returns a trip that starts `startOffsetDays` from today and reaches a stop every three days. */
export function createRouteTrip([firstStop, ...otherStops], startOffsetDays = 1) {
  const endOffsetDays = startOffsetDays + DAYS_PER_STOP * (otherStops.length + 1);
  const dates = createRelativeDates(startOffsetDays, endOffsetDays);
  const additionalStops = otherStops.map((stop, index) => ({
    ...stop,
    arrivalDate: addDays(dates.startDate, DAYS_PER_STOP * (index + 1)),
  }));
  return createTestTrip({ title: 'Grand tour', ...firstStop, ...dates, additionalStops });
}
