import { createTestTrip } from '@/tests/support/trips';

import {
  applyDestination,
  EMPTY_DESTINATION_HISTORY,
  listRecentCountryCodes,
} from '../tripDestination';

const MALLORCA = { countryCode: 'ES', location: 'Mallorca', lat: 39.6, lng: 3 };
const BALI = { countryCode: 'ID', location: 'Bali', lat: -8.4, lng: 115.2 };
const SPAIN = { countryCode: 'ES', location: '', lat: null, lng: null };
const JAPAN = { ...SPAIN, countryCode: 'JP' };
const EMPTY_FIELDS = { ...SPAIN, countryCode: '', title: '' };

function applyChoices(initialFields, choices) {
  return choices.reduce(
    ({ fields, history }, choice) => applyDestination(fields, choice, history),
    {
      fields: { ...EMPTY_FIELDS, ...initialFields },
      history: EMPTY_DESTINATION_HISTORY,
    },
  ).fields;
}

describe('applyDestination', () => {
  it.each([
    ['fills every field from a destination', {}, [MALLORCA], { ...MALLORCA, title: 'Mallorca' }],
    ['fills the title from a country', {}, [JAPAN], { ...JAPAN, title: 'Japan' }],
    ['keeps a typed title', { title: 'Summer' }, [MALLORCA, BALI], { title: 'Summer' }],
    ['replaces a filled title', {}, [MALLORCA, BALI], { title: 'Bali' }],
    ['keeps a typed location for a country', { location: 'Uji' }, [JAPAN], { location: 'Uji' }],
    ['clears a filled location for another country', {}, [MALLORCA, JAPAN], JAPAN],
    ['keeps a destination when its country is chosen', {}, [MALLORCA, SPAIN], MALLORCA],
    ['restores a destination with its country', {}, [MALLORCA, BALI, JAPAN, SPAIN], MALLORCA],
  ])('%s', (_name, initialFields, choices, expectedFields) => {
    expect(applyChoices(initialFields, choices)).toMatchObject(expectedFields);
  });
});

it('lists five distinct countries, latest save first', () => {
  const trips = ['AT', 'BE', 'CH', 'DE', 'ES', 'FR', 'ES'].map((countryCode, updatedAt) =>
    createTestTrip({ countryCode, updatedAt }),
  );

  expect(listRecentCountryCodes(trips)).toEqual(['ES', 'FR', 'DE', 'CH', 'BE']);
});
