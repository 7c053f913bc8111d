import { createCruise, createRailTrip } from '@/tests/support/tripsWithStops';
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
  ['UK theatre', ['Theatre']],
  ['', ['Carnival', 'Aurora', 'Theatre']],
])('searchTrips for "%s" finds %j', (query, expectedTitles) => {
  expect(searchTrips(index, query).map((trip) => trip.title)).toEqual(expectedTitles);
});

function isFound(trip, query) {
  return searchTrips(buildSearchIndex([trip]), query).includes(trip);
}

it.each([
  ['machu', { highlights: ['Machu Picchu'] }],
  ['turke', { countryCode: 'TR' }],
  ['turkey balloons', { countryCode: 'TR', title: 'Balloons' }],
  ['usa road', { countryCode: 'US', title: 'Road trip' }],
  ['cote', { countryCode: 'CI' }],
  ['Côte d’Ivoire', { countryCode: 'CI' }],
  ['ivoire', { countryCode: 'CI' }],
  ['αθηνα', { location: 'Αθήνα' }],
  ['ΘΕΣ', { location: 'Θεσσαλονίκη' }],
  ['елка', { title: 'Ёлка' }],
  ['lodz', { location: 'Łódź' }],
  ['istanbul', { location: 'İstanbul' }],
  ['서울', { notes: '서울역에서' }],
  ['اسوان', { location: 'أسوان' }],
])('"%s" finds a trip with %j', (query, fields) => {
  expect(isFound(createTestTrip(fields), query)).toBe(true);
});

it('finds Peru alone for "per"', () => {
  const trips = ['FR', 'PE', 'KE'].map((countryCode) => createTestTrip({ countryCode }));

  expect(searchTrips(buildSearchIndex(trips), 'per')).toEqual([trips[1]]);
});

it('does not match inside a word of an alternative name', () => {
  expect(isFound(createTestTrip({ countryCode: 'GB' }), 'land')).toBe(false);
});

it('does not match the name of one country in an alternative name of another', () => {
  expect(isFound(createTestTrip({ countryCode: 'MX' }), 'United States')).toBe(false);
});

it.each(['prague', 'austria', 'deutschland', 'amsterdam vienna'])(
  '"%s" finds a trip by its stops',
  (query) => {
    expect(isFound(createRailTrip(), query)).toBe(true);
  },
);

it('finds a stop at sea', () => {
  expect(isFound(createCruise(), 'at sea')).toBe(true);
});
