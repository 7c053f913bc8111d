import { searchCountries } from '@/lib/countries/searchCountries';

import { listOptionSections } from '../destinationOptions';

function listOptions(query, isCountryOnly) {
  return listOptionSections(query, [], isCountryOnly).flatMap(({ options }) => options);
}

it.each([
  ['Mallorca', 'ES'],
  ['Korea', 'KR'],
  ['Georgia', 'GE'],
  ['trinidad & tobago', 'TT'],
])('lists %s first in %s', (query, countryCode) => {
  expect(listOptions(query)[0].destination.countryCode).toBe(countryCode);
});

it.each([
  ['an exact destination above a country that it begins', 'Kos', 'Kos'],
  ['an exact local spelling above a country that it begins', 'Roma', 'Rome'],
  ['an exact destination above a native country name that it begins', 'Ella', 'Ella'],
  ['a part of a country above that country', 'Scotland', 'Scotland'],
  ['a country above a foreign destination with its other name', 'Holland', 'Netherlands'],
  ['a country above a destination when both are incomplete', 'mal', 'Malawi'],
])('lists %s', (_name, query, expectedName) => {
  expect(listOptions(query)[0].name).toBe(expectedName);
});

it('lists a match inside a country name below the destinations', () => {
  expect(listOptions('ber').slice(0, 2)).toMatchObject([{ name: 'Bermuda' }, { name: 'Berlin' }]);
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
