import fc from 'fast-check';

import { COUNTRIES, isCountryCode } from '@/lib/countries/countries';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { findCountryByName, resolveLocation } from '../resolveLocation';

const PARIS_TEXAS = { lat: 33.66, lng: -95.56 };

function createClearResolution(countryCode, destinationName) {
  const destination = destinationName === null ? null : { name: destinationName };
  return { status: 'clear', match: { countryCode, destination } };
}

function createOpenResolution(status, countryCodes) {
  return { status, choices: countryCodes.map((countryCode) => ({ countryCode })) };
}

describe('findCountryByName', () => {
  it.each(['name', 'code', 'alpha3Code', 'flag'])('finds every country by its %s', (property) => {
    expect(COUNTRIES.map((country) => findCountryByName(country[property]))).toEqual(COUNTRIES);
  });

  it('finds every country by each of its alternative names', () => {
    const unmatchedNames = COUNTRIES.flatMap((country) =>
      country.alternativeNames.filter((name) => findCountryByName(name) !== country),
    );

    expect(unmatchedNames).toEqual([]);
  });

  it.each(['', 'N/A', 'Paris', 'Granada', 'Virgin Islands', 'constructor'])(
    'returns undefined for %p',
    (text) => {
      expect(findCountryByName(text)).toBeUndefined();
    },
  );
});

describe('a country field', () => {
  it.each([
    ['Korea', 'KR'],
    ['Korea, Republic of', 'KR'],
    ['Korea South', 'KR'],
    ['U.A.E.', 'AE'],
    ['Trinidad', 'TT'],
    ['Antigua', 'AG'],
    ['Turks and Caicos', 'TC'],
    ['Canary Islands', 'ES'],
    ['Alemania', 'DE'],
    ['Япония', 'JP'],
    ['Holy See', 'VA'],
    ['Georgia', 'GE'],
    ['Scotland', 'GB'],
    ['the Philippines', 'PH'],
    ['ca', 'CA'],
    ['🇯🇵 Japan', 'JP'],
    ['USA (Hawaii)', 'US'],
  ])('resolves %p to %s', (country, countryCode) => {
    expect(resolveLocation({ country })).toMatchObject({ status: 'clear', match: { countryCode } });
  });

  it.each([
    ['Granada', 'Spain', 'ES', 'Granada'],
    ['Paris', 'Canada', 'CA', 'Paris'],
    ['Smallville', 'FR', 'FR', null],
  ])('resolves the location %p within %p', (location, country, expectedCode, expectedName) => {
    expect(resolveLocation({ country, location })).toMatchObject(
      createClearResolution(expectedCode, expectedName),
    );
  });

  it('takes no pin from a homonym in another nation of the United Kingdom', () => {
    expect(resolveLocation({ country: 'Scotland', location: 'Bangor' })).toMatchObject(
      createClearResolution('GB', null),
    );
  });

  it.each([
    ['Durban', 'SA', ['SA', 'ZA']],
    ['Tokyo', 'Spain', ['ES', 'JP']],
  ])('reports that %s is not in %p', (location, country, expectedCodes) => {
    expect(resolveLocation({ country, location })).toMatchObject({
      ...createOpenResolution('contradictory', expectedCodes),
      destinationName: location,
    });
  });
});

describe('a location', () => {
  it.each([
    ['Lima, Peru', 'PE', 'Lima'],
    ['Florence', 'IT', 'Florence'],
    ['Sacramento, CA', 'US', 'Sacramento'],
    ['Toronto, CA', 'CA', 'Toronto'],
    ['Paris, Texas', 'US', 'Paris'],
    ['Korea, North', 'KP', null],
    ['Barcelona (BCN)', 'ES', 'Barcelona'],
    ['Spain, Granada', 'ES', 'Granada'],
    ['Sydney NSW 2000', 'AU', 'Sydney'],
    ['10 Downing Street, London SW1A 2AA', 'GB', 'London'],
    ['1 Main St Sacramento CA 95814', 'US', 'Sacramento'],
    ['Hotel Aurora\nExample Street 1\n99999 Smallville\nFinland', 'FI', null],
    ['Japan, Sapporo, Higashi 3-chōme', 'JP', 'Sapporo'],
    ['Smallville, TX', 'US', null],
    ['Smallville, CA 95814', 'US', null],
    ['Springfield', 'US', null],
  ])('resolves %p to %s', (location, expectedCode, expectedName) => {
    expect(resolveLocation({ location })).toMatchObject(
      createClearResolution(expectedCode, expectedName),
    );
  });

  it('selects the homonym in the stated region', () => {
    const { match } = resolveLocation({ location: 'Portland, ME, USA' });

    expect(match.destination.region).toBe('Maine');
  });

  it.each([
    ['Granada', ['ES', 'NI']],
    ['Georgia', ['US', 'GE']],
    ['France, Spain', ['FR', 'ES']],
    ['Spain & Portugal', ['ES', 'PT']],
    ['Paris, Rome', ['FR', 'IT']],
    ['Smallville, CA', ['CA', 'US']],
    ['Center', ['US']],
    ['Hotel Portugal', ['PT']],
    ['Room 4, HR', ['HR']],
  ])('reports %p as ambiguous', (location, expectedCodes) => {
    expect(resolveLocation({ location })).toMatchObject(
      createOpenResolution('ambiguous', expectedCodes),
    );
  });

  it('offers the lower-ranked homonyms when the last part is unknown', () => {
    const { choices } = resolveLocation({ location: 'Boston, Exampleshire' });

    expect(choices).toContainEqual(expect.objectContaining({ countryCode: 'GB' }));
  });

  it('reports "Durban,SA" as contradictory', () => {
    expect(resolveLocation({ location: 'Durban,SA' }).status).toBe('contradictory');
  });

  it.each(['', 'N/A', 'Home', 'Microsoft Teams Meeting', '12345'])(
    'reports %p as unknown',
    (location) => {
      expect(resolveLocation({ location })).toEqual({ status: 'unknown' });
    },
  );
});

describe('a title', () => {
  it.each([
    ['Holiday in Portugal', 'PT', null],
    ['Urlaub in Spanien', 'ES', null],
    ['Trip to the US', 'US', null],
    ['Trip to Jordan', 'JO', null],
    ['Japan 2024 🇯🇵', 'JP', null],
    ['Rome weekend with Sam', 'IT', 'Rome'],
    ['Mexico City trip', 'MX', 'Mexico City'],
    ['A week in Paris in May', 'FR', 'Paris'],
    ['Lisbon, Portugal, March 2024', 'PT', 'Lisbon'],
  ])('resolves %p to %s', (title, expectedCode, expectedName) => {
    expect(resolveLocation({ title })).toMatchObject(
      createClearResolution(expectedCode, expectedName),
    );
  });

  it.each([
    ['Turkey dinner', 'TR'],
    ['Family reunion', 'RE'],
    ['Jordan away', 'JO'],
    ['Berlin Marathon', 'DE'],
  ])('only suggests a country for %p', (title, expectedCode) => {
    expect(resolveLocation({ title })).toMatchObject(
      createOpenResolution('ambiguous', [expectedCode]),
    );
  });

  it.each([
    'Decorators',
    'Not available',
    'Jordan’s birthday',
    'Mum to us',
    'Island hopping',
    'Island work weekend',
    'Sale',
  ])('reports %p as unknown', (title) => {
    expect(resolveLocation({ title })).toEqual({ status: 'unknown' });
  });

  it('makes a location in another country ambiguous', () => {
    expect(
      resolveLocation({ location: 'Southampton, UK', title: 'Cruise to Norway' }),
    ).toMatchObject(createOpenResolution('ambiguous', ['NO', 'GB']));
  });

  it('decides an ambiguous location', () => {
    expect(resolveLocation({ location: 'Granada', title: 'Nicaragua trip' })).toMatchObject(
      createClearResolution('NI', 'Granada'),
    );
  });
});

describe('a point', () => {
  it('gives the country when the text is unknown', () => {
    expect(resolveLocation({ location: 'The cabin', point: PARIS_TEXAS })).toMatchObject(
      createClearResolution('US', null),
    );
  });

  it('decides an ambiguous location', () => {
    expect(
      resolveLocation({ location: 'Granada', point: { lat: 11.93, lng: -85.96 } }),
    ).toMatchObject(createClearResolution('NI', 'Granada'));
  });

  it('makes a location in another country ambiguous', () => {
    expect(resolveLocation({ location: 'Paris', point: PARIS_TEXAS })).toMatchObject(
      createOpenResolution('ambiguous', ['US', 'FR']),
    );
  });

  it('is ambiguous near a border', () => {
    expect(resolveLocation({ point: { lat: 47.56, lng: 7.59 } }).status).toBe('ambiguous');
  });
});

it('returns only known country codes for arbitrary text', () => {
  const text = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(fc.record({ country: text, location: text, title: text }), (query) => {
      const { match, choices = match ? [match] : [] } = resolveLocation(query);

      expect(choices.filter(({ countryCode }) => !isCountryCode(countryCode))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
