import { createTestTrip } from '@/tests/support/trips';

import { buildSearchIndex, searchTrips } from '../searchTrips';

const index = buildSearchIndex([
  createTestTrip({ title: 'Carnival', countryCode: 'BR', location: 'São Paulo' }),
  createTestTrip({ title: 'Aurora', countryCode: 'NO', location: 'Tromsø' }),
  createTestTrip({ title: 'Theatre', countryCode: 'GB', notes: 'Mum’s birthday (50th)' }),
]);

it.each([
  ['sao', ['Carnival']],
  ['tromso', ['Aurora']],
  ['  NORWAY ', ['Aurora']],
  ['brazil carn', ['Carnival']],
  ['brazil aurora', []],
  ["mum's", ['Theatre']],
  ['(50', ['Theatre']],
  ['UK', ['Theatre']],
  ['UK theatre', []],
  ['', ['Carnival', 'Aurora', 'Theatre']],
])('searchTrips for "%s" finds %j', (query, expectedTitles) => {
  expect(searchTrips(index, query).map((trip) => trip.title)).toEqual(expectedTitles);
});
