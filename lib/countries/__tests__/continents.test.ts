import { CONTINENTS, getContinent } from '../continents';
import { COUNTRIES } from '../countries';

describe('getContinent', () => {
  it.each([
    ['MX', 'North America'],
    ['CR', 'North America'],
    ['JM', 'North America'],
    ['BR', 'South America'],
    ['XK', 'Europe'],
    ['AQ', 'Antarctica'],
    ['KE', 'Africa'],
    ['JP', 'Asia'],
    ['FJ', 'Oceania'],
  ])('maps %s to %s', (code, expectedContinent) => {
    expect(getContinent(code)).toBe(expectedContinent);
  });

  it('maps MX, BR, XK and AQ to 4 continents', () => {
    expect(new Set(['MX', 'BR', 'XK', 'AQ'].map(getContinent)).size).toBe(4);
  });

  it('maps all countries onto CONTINENTS', () => {
    expect(new Set(COUNTRIES.map(({ code }) => getContinent(code)))).toEqual(new Set(CONTINENTS));
  });
});
