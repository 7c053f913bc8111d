import { COUNTRIES } from '../countries';
import { searchCountries } from '../searchCountries';

function searchCodes(query: string) {
  return searchCountries(query).map(({ code }) => code);
}

describe('searchCountries', () => {
  it.each(['', '  '])('returns all countries in order for the blank query %p', (query) => {
    expect(searchCountries(query)).toEqual(COUNTRIES);
  });

  it.each([
    [' JAPAN ', 'JP'],
    ['sao tome', 'ST'],
    ['Côte d’Ivoire', 'CI'],
    ['trinidad & tobago', 'TT'],
    ['guinea bissau', 'GW'],
    ['st. vincent', 'VC'],
  ])('normalizes the query %p to match %s', (query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });

  it('ranks an exact alternative name above a name prefix', () => {
    expect(searchCodes('uk').slice(0, 2)).toEqual(['GB', 'UA']);
  });

  it('ranks South Korea above North Korea for "Korea"', () => {
    expect(searchCodes('Korea')).toEqual(['KR', 'KP']);
  });

  it('ranks name prefixes above other name substrings', () => {
    expect(searchCodes('guinea')).toEqual(['GN', 'GW', 'GQ', 'PG']);
  });

  it('matches a prefix of an alternative name', () => {
    expect(searchCodes('scot')).toEqual(['GB']);
  });

  it('does not match an inner substring of an alternative name', () => {
    expect(searchCodes('cotland')).toEqual([]);
  });

  it.each([
    ['UK', 'GB'],
    [' england ', 'GB'],
    ['Wales', 'GB'],
    ['usa', 'US'],
    ['US', 'US'],
    ['UAE', 'AE'],
    ['Turkey', 'TR'],
    ['Czech Republic', 'CZ'],
    ['Bosnia', 'BA'],
    ['Holland', 'NL'],
    ['St Lucia', 'LC'],
    ['espana', 'ES'],
    ['日本', 'JP'],
  ])('ranks the country with the alternative name %p first', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });
});
