import { createTestTrip } from '@/tests/support/trips';

import { getLocationNote } from '../locationNote';
import { SCHENGEN_LIMIT } from '../presets';

describe('getLocationNote', () => {
  it.each([
    [{ countryCode: 'FR', location: 'Le Marin, Martinique' }, 'Counted as France, not Martinique'],
    [{ countryCode: 'NO', location: 'svalbard' }, 'Counted as Norway, not Svalbard and Jan Mayen'],
    [{ countryCode: 'FR', lat: 14.6, lng: -61.07 }, 'Counted as France, but pinned far from it'],
    [{ countryCode: 'NO', lat: 78.22, lng: 15.65 }, 'Counted as Norway, but pinned far from it'],
  ])('returns a note for %j', (fields, expectedNote) => {
    expect(getLocationNote(createTestTrip(fields), SCHENGEN_LIMIT)).toBe(expectedNote);
  });

  it.each([
    { countryCode: 'ES', location: 'Canary Islands', lat: 28.3, lng: -16.5 },
    { countryCode: 'PT', location: 'Azores', lat: 37.74, lng: -25.67 },
    { countryCode: 'FI', location: 'Åland Islands' },
    { countryCode: 'MQ', location: 'Martinique' },
    { countryCode: 'FR', location: '' },
  ])('returns no note for %j', (fields) => {
    expect(getLocationNote(createTestTrip(fields), SCHENGEN_LIMIT)).toBeUndefined();
  });
});
