import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { sortTimelineTrips, sortTrips } from '../sortTrips';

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

it.each([
  ['upcoming trips soonest first', [30, 1, 200], [1, 30, 200]],
  ['completed trips latest first', [-30, -1, -200], [-1, -30, -200]],
])('the nearest order lists %s', (_, dayOffsets, expectedDayOffsets) => {
  const datedTrips = dayOffsets.map((offset) => createTestTrip(createRelativeDates(offset)));

  expect(sortTimelineTrips(datedTrips, 'nearest', TODAY)).toMatchObject(
    expectedDayOffsets.map((offset) => createRelativeDates(offset)),
  );
});
