import { resolveLocation } from '@/lib/destinations/resolveLocation';

import { convertResolution } from '../locationFields';

describe('convertResolution', () => {
  it('returns the country and pin of a known city', () => {
    expect(convertResolution(resolveLocation({ location: 'Florence' }))).toEqual({
      fields: { countryCode: 'IT', lat: 43.78, lng: 11.25 },
      issues: [],
    });
  });

  it('returns no pin fields for a country alone', () => {
    expect(convertResolution(resolveLocation({ country: 'Peru' })).fields).toStrictEqual({
      countryCode: 'PE',
    });
  });

  it.each([
    [{ location: 'Granada' }, 'Spain or Nicaragua?'],
    [{ title: 'Berlin Marathon' }, 'Is the country Germany?'],
    [{ location: 'Durban', country: 'SA' }, 'Durban isn’t in Saudi Arabia'],
  ])('returns an error and no country for %j', (query, message) => {
    expect(convertResolution(resolveLocation(query))).toEqual({
      fields: {},
      issues: [{ subject: 'country', severity: 'error', message, choices: expect.any(Array) }],
    });
  });
});
