import { searchCountries } from '@/lib/countries/searchCountries';

import { listOptionSections } from '../destinationOptions';

function listOptions(query, isCountryOnly) {
  return listOptionSections(query, [], isCountryOnly).flatMap(({ options }) => options);
}

it.each([
  ['Mallorca', 'ES'],
  ['Bali', 'ID'],
  ['Dubai', 'AE'],
  ['Tenerife', 'ES'],
  ['München', 'DE'],
  ['Edinburgh', 'GB'],
  ['Korea', 'KR'],
  ['trinidad & tobago', 'TT'],
])('lists %s first in %s', (query, countryCode) => {
  expect(listOptions(query)[0].destination.countryCode).toBe(countryCode);
});

it('pins Edinburgh in Scotland', () => {
  expect(listOptions('Edinburgh')[0].destination.lat).toBeCloseTo(55.95, 1);
});

it('describes a repeated name by its region', () => {
  expect(listOptions('Portland').map(({ description }) => description)).toContain(
    'Oregon, United States',
  );
});

it('lists a city state once', () => {
  expect(listOptions('Singapore').filter(({ name }) => name === 'Singapore')).toHaveLength(1);
});

it('lists every matching country around the destinations', () => {
  const countryOptions = listOptions('ma').filter(({ description }) => !description);

  expect(countryOptions.map(({ name }) => name)).toEqual(
    searchCountries('ma').map(({ name }) => name),
  );
});

it('lists no destination when isCountryOnly is true', () => {
  expect(listOptions('Edinburgh', true)).toEqual([]);
});
