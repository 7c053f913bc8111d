import { COUNTRIES } from '../countries';
import { findCountryByAlternativeName, searchCountries } from '../searchCountries';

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
});

describe('findCountryByAlternativeName', () => {
  it('does not choose between the two Virgin Islands', () => {
    expect(findCountryByAlternativeName('Virgin Islands')).toBeUndefined();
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
  ])('resolves %p to %s', (query, expectedCode) => {
    expect(findCountryByAlternativeName(query)?.code).toBe(expectedCode);
  });

  it.each(['', 'Turk', 'UK trip'])('returns undefined for the inexact query %p', (query) => {
    expect(findCountryByAlternativeName(query)).toBeUndefined();
  });

  it.each(['in', 'it', 'no'])('returns undefined for the plain alpha-2 code %p', (query) => {
    expect(findCountryByAlternativeName(query)).toBeUndefined();
  });

  it('resolves every alternative name to its own country', () => {
    const ambiguousNames = COUNTRIES.flatMap((country) =>
      country.alternativeNames.filter((name) => findCountryByAlternativeName(name) !== country),
    );

    expect(ambiguousNames).toEqual([]);
  });
});
