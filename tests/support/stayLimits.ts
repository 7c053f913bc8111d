import { range } from 'es-toolkit';

import { SCHENGEN_LIMIT } from '@/lib/stayLimits/presets';

import { createTestTrip } from './trips';

/** On `TODAY`, these two have used 55 Schengen days. */
export const ALPS_TRIP = createTestTrip({
  title: 'Christmas in the Alps',
  countryCode: 'FR',
  startDate: '2026-12-10',
  endDate: '2027-01-03',
});
export const LISBON_TRIP = createTestTrip({
  title: 'Working from Lisbon',
  countryCode: 'PT',
  startDate: '2027-02-01',
  endDate: '2027-03-02',
});

/** After `ALPS_TRIP` and `LISBON_TRIP`, its last permitted day is 5 May. */
export const SPAIN_TRIP = createTestTrip({
  title: 'Spring in Spain',
  countryCode: 'ES',
  startDate: '2027-04-01',
  endDate: '2027-05-13',
});

export const OVERSTAY_TRIPS = [ALPS_TRIP, LISBON_TRIP, SPAIN_TRIP];

function createThailandLimit(maxDayCount, window) {
  return { name: 'Thailand', countries: { TH: null }, maxDayCount, window, excludedTripIds: [] };
}

export function createRollingLimit(maxDayCount, dayCount) {
  return createThailandLimit(maxDayCount, { type: 'rolling', dayCount });
}

export function createYearlyLimit(maxDayCount, startMonthDay = '01-01') {
  return createThailandLimit(maxDayCount, { type: 'yearly', startMonthDay });
}

export function createLimitsById(limitCount) {
  return Object.fromEntries(range(limitCount).map((index) => [`limit-${index}`, SCHENGEN_LIMIT]));
}
