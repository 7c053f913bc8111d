import { searchDestinations } from '@/lib/destinations/searchDestinations';
import { createTestTrip } from '@/tests/support/trips';

import { applyDestination, listRecentCountryCodes, renameDestination } from '../tripDestination';

const MALLORCA = { countryCode: 'ES', location: 'Mallorca', lat: 39.6, lng: 3 };
const BALI = { countryCode: 'ID', location: 'Bali', lat: -8.4, lng: 115.2 };
const SPAIN = { countryCode: 'ES', location: '', lat: null, lng: null };
const JAPAN = { ...SPAIN, countryCode: 'JP' };
const EMPTY_FIELDS = { ...SPAIN, countryCode: '', title: '' };

describe('applyDestination', () => {
  it.each([
    ['fills every field from a destination', {}, MALLORCA, { ...MALLORCA, title: 'Mallorca' }],
    ['fills the title from a country', {}, JAPAN, { ...JAPAN, title: 'Japan' }],
    ['keeps a typed title', { ...MALLORCA, title: 'Summer' }, BALI, { title: 'Summer' }],
    [
      'replaces the former location as a title',
      { ...BALI, title: 'Bali' },
      JAPAN,
      { title: 'Japan' },
    ],
    [
      'replaces the former country as a title',
      { ...SPAIN, title: 'Spain' },
      BALI,
      { title: 'Bali' },
    ],
    [
      'keeps the same country as a title',
      { ...SPAIN, title: 'Spain' },
      MALLORCA,
      { title: 'Spain' },
    ],
    ['keeps a location typed before any country', { location: 'Uji' }, JAPAN, { location: 'Uji' }],
    [
      'keeps an unknown location',
      { ...SPAIN, location: 'Villa Ana' },
      JAPAN,
      { location: 'Villa Ana' },
    ],
    ['clears a location of the former country', MALLORCA, JAPAN, JAPAN],
    ['keeps a destination when its country is chosen', MALLORCA, SPAIN, MALLORCA],
  ])('%s', (_name, fields, choice, expectedFields) => {
    expect(applyDestination({ ...EMPTY_FIELDS, ...fields }, choice, [])).toMatchObject(
      expectedFields,
    );
  });

  it('restores the last destination of an earlier country', () => {
    const fields = { ...JAPAN, title: 'Summer' };

    expect(applyDestination(fields, SPAIN, [SPAIN, MALLORCA, BALI])).toMatchObject(MALLORCA);
  });
});

describe('renameDestination', () => {
  function findDestination(query) {
    const [{ name, countryCode, lat, lng }] = searchDestinations(query);
    return { countryCode, location: name, lat, lng };
  }

  it('moves a bundled pin to the destination that is typed', () => {
    expect(renameDestination(findDestination('Kos'), 'Rhodes')).toEqual(findDestination('Rhodes'));
  });

  it.each([
    ['a bundled pin for unknown text', findDestination('Kos'), 'Villa Ana'],
    ['a bundled pin for a destination abroad', findDestination('Kos'), 'Bodrum'],
    ['the pin of a lesser homonym', findDestination('Portland, Maine'), 'portland'],
    ['a pin that the user placed', { ...MALLORCA, lat: 39.9076, lng: 3.0834 }, 'Menorca'],
    ['a missing pin', SPAIN, 'Menorca'],
  ])('keeps %s', (_name, destination, location) => {
    expect(renameDestination(destination, location)).toEqual({ ...destination, location });
  });
});

it('lists five distinct countries, latest save first', () => {
  const trips = ['AT', 'BE', 'CH', 'DE', 'ES', 'FR', 'ES'].map((countryCode, updatedAt) =>
    createTestTrip({ countryCode, updatedAt }),
  );

  expect(listRecentCountryCodes(trips)).toEqual(['ES', 'FR', 'DE', 'CH', 'BE']);
});
