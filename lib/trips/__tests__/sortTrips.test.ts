import { createTestTrip } from '@/tests/support/trips';

import { sortTrips } from '../sortTrips';

const trips = [
  createTestTrip({ title: 'Berlin', countryCode: 'DE', startDate: '2025-01-01' }),
  createTestTrip({ title: 'Mariehamn', countryCode: 'AX', startDate: '2026-01-01' }),
  createTestTrip({ title: 'Bern', countryCode: 'CH', startDate: '2023-01-01' }),
  createTestTrip({ title: 'Munich', countryCode: 'DE', startDate: '2024-01-01' }),
];

it.each([
  ['dateAsc', ['Bern', 'Munich', 'Berlin', 'Mariehamn']],
  ['dateDesc', ['Mariehamn', 'Berlin', 'Munich', 'Bern']],
  ['country', ['Mariehamn', 'Munich', 'Berlin', 'Bern']],
])('sortTrips by %s gives %j', (sortOrder, expectedTitles) => {
  expect(sortTrips(trips, sortOrder).map((trip) => trip.title)).toEqual(expectedTitles);
});
