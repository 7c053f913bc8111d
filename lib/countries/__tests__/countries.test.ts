import { COUNTRIES, getCountry, getCountrySortIndex, isCountryCode } from '../countries';

describe('COUNTRIES', () => {
  it('contains 250 countries', () => {
    expect(COUNTRIES).toHaveLength(250);
  });

  it('contains no duplicate code', () => {
    expect(new Set(COUNTRIES.map(({ code }) => code)).size).toBe(COUNTRIES.length);
  });

  it('sorts Åland under A', () => {
    const firstNames = COUNTRIES.slice(0, 3).map(({ name }) => name);

    expect(firstNames).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
  });
});

describe('isCountryCode', () => {
  it.each(['JP', 'XK', 'AQ'])('returns true for %p', (code) => {
    expect(isCountryCode(code)).toBe(true);
  });

  it.each(['', 'jp', 'JPN', 'UK', 'constructor'])('returns false for %p', (code) => {
    expect(isCountryCode(code)).toBe(false);
  });
});

describe('getCountry', () => {
  it('returns the record for a code', () => {
    expect(getCountry('JP')).toMatchObject({ name: 'Japan', alpha3Code: 'JPN', flag: '🇯🇵' });
  });

  it.each([
    ['FJ', -18, 178],
    ['KI', 1.3, 173],
    ['MV', 4.2, 73.5],
  ])('returns a centroid for %s near %d, %d', (code, lat, lng) => {
    expect(getCountry(code)).toMatchObject({
      lat: expect.closeTo(lat, 0),
      lng: expect.closeTo(lng, 0),
    });
  });

  it('throws a RangeError for an unknown code', () => {
    expect(() => getCountry('ZZ')).toThrow(RangeError);
  });
});

describe('getCountrySortIndex', () => {
  it('returns the index in COUNTRIES', () => {
    expect(COUNTRIES[getCountrySortIndex('PE')]).toBe(getCountry('PE'));
  });
});
