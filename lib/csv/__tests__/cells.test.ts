import { range } from 'es-toolkit';

import { COUNTRIES } from '@/lib/countries/countries';
import { listMessages, parseLines, parseRow, previewLines } from '@/tests/support/csv';

describe('the country', () => {
  it.each([
    ['JAPAN', 'JP'],
    ['jp', 'JP'],
    ['NA', 'NA'],
    ['UK', 'GB'],
    ['Scotland', 'GB'],
    ['U.S.A.', 'US'],
    ['Turkey', 'TR'],
    ['Deutschland', 'DE'],
    ['Cote d’Ivoire', 'CI'],
    ['the Philippines', 'PH'],
    ['Trinidad & Tobago', 'TT'],
    ['New\u00A0Zealand', 'NZ'],
    ['🇯🇵 Japan', 'JP'],
    ['Korea', 'KR'],
    ['U.A.E.', 'AE'],
    ['Trinidad', 'TT'],
    ['Antigua', 'AG'],
    ['Turks and Caicos', 'TC'],
    ['Canary Islands', 'ES'],
    ['Alemania', 'DE'],
    ['Holy See', 'VA'],
  ])('"%s" is %s', async (text, countryCode) => {
    expect((await parseRow({ Country: text })).trips).toMatchObject([{ countryCode }]);
  });

  it.each(['name', 'code', 'alpha3Code'])(
    'is found by its %s, for all countries',
    async (property) => {
      const rows = COUNTRIES.map((country) => `"${country[property]}",2026-03-14`);

      const { trips } = await parseLines(['Country,Date', ...rows]);

      expect(trips.map((trip) => trip.countryCode)).toEqual(COUNTRIES.map(({ code }) => code));
    },
  );

  it.each([
    ['Atlantis', 'Which country is “Atlantis”?'],
    ['France, Spain', expect.stringMatching(/^(France or Spain|Spain or France)\?$/)],
  ])('"%s" is asked about', async (text, message) => {
    expect(listMessages(await parseRow({ Country: text }))).toEqual([message]);
  });

  it('"N/A" is not Namibia', async () => {
    expect((await parseRow({ Country: 'N/A' })).trips).toEqual([]);
  });

  it.each(['Peru', '"Lima, Peru"'])('comes from the location %s', async (location) => {
    const { trips } = await parseLines([
      'depart,return,destination',
      `20/05/24,27/05/24,${location}`,
    ]);

    expect(trips).toMatchObject([
      { countryCode: 'PE', startDate: '2024-05-20', endDate: '2024-05-27' },
    ]);
  });

  it('comes from a known city, with its pin', async () => {
    const { trips } = await parseLines(['city,checkin,checkout', 'Florence,2026-07-19,2026-07-23']);

    expect(trips).toMatchObject([
      { countryCode: 'IT', lat: expect.closeTo(43.8, 0), lng: expect.closeTo(11.2, 0) },
    ]);
  });

  it('comes from the coordinates of an ambiguous city', async () => {
    const { trips } = await parseLines(['City,Date,Lat,Lng', 'Córdoba,2026-07-19,-31.4,-64.2']);

    expect(trips).toMatchObject([{ countryCode: 'AR', lat: -31.4, lng: -64.2 }]);
  });

  it.each(['Paris,TX', 'Sacramento,CA', 'Athens,Georgia'])(
    'comes from the city and state %s',
    async (cells) => {
      const { trips } = await parseLines(['City,State,Date', `${cells},2024-05-01`]);

      expect(trips).toMatchObject([{ countryCode: 'US' }]);
    },
  );

  it('that is named in full stays selected for review when its city is elsewhere', async () => {
    expect(await previewLines(['City,Country,Date', 'Hong Kong,China,2024-05-01'])).toMatchObject([
      { group: 'needsReview', isSelected: true, action: { content: { countryCode: 'CN' } } },
    ]);
  });

  it('can be chosen once for all rows', async () => {
    const { trips } = await parseLines(['Start,End', '2024-05-18,2024-06-04'], {
      countryCode: 'IE',
    });

    expect(trips).toMatchObject([{ countryCode: 'IE', title: 'Ireland', endDate: '2024-06-04' }]);
  });

  it('of a row wins over the choice for all rows', async () => {
    expect((await parseRow({}, { countryCode: 'IE' })).trips).toMatchObject([
      { countryCode: 'JP' },
    ]);
  });

  it.each(['Durban,SA', 'Córdoba,'])('of "%s" needs review', async (cells) => {
    const items = await previewLines(['City,Country,Date', `${cells},2024-05-01`]);

    expect(items).toMatchObject([{ group: 'needsReview', isSelected: false }]);
  });
});

describe('defaults', () => {
  it.each([
    ['the location', 'Kyoto', 'Kyoto'],
    ['the country without a location', '', 'Japan'],
    ['the country if the location exceeds the title limit', 'x'.repeat(61), 'Japan'],
  ])('take the title from %s', async (_, location, title) => {
    expect((await parseRow({ Country: 'JP', Location: location })).trips).toMatchObject([
      { title },
    ]);
  });

  it('include an emoji', async () => {
    expect((await parseRow({})).trips).toMatchObject([{ emoji: '✈️' }]);
  });

  it('give 12 consecutive trips different colours', async () => {
    const { trips } = await parseLines([
      'Country,Date',
      ...range(2001, 2013).map((year) => `JP,${year}-03-14`),
    ]);

    expect(new Set(trips.map(({ color }) => color)).size).toBe(12);
  });
});

describe('coordinates', () => {
  it.each(['-23.55', '-23,55', '−23.55', '-23.55°', "'-23.55"])('accept %s', async (text) => {
    const { trips } = await parseRow({ Latitude: text, Longitude: '0' });

    expect(trips).toMatchObject([{ lat: -23.55, lng: 0 }]);
  });

  it('accept unquoted decimal commas between semicolons', async () => {
    const { trips } = await parseLines(['Country;Date;Lat;Lon', 'BR;14.03.2026;-23,55;-46,63']);

    expect(trips).toMatchObject([{ lat: -23.55, lng: -46.63 }]);
  });

  it('win over the pin of a known city', async () => {
    const { trips } = await parseRow({ City: 'Kyoto', Latitude: '35.1', Longitude: '135.9' });

    expect(trips).toMatchObject([{ lat: 35.1, lng: 135.9 }]);
  });
});

it.each(['Nara | Tea', 'Nara; Tea;', 'Nara\nTea'])('splits the highlights %j', async (text) => {
  expect((await parseRow({ Highlights: text })).trips).toMatchObject([
    { highlights: ['Nara', 'Tea'] },
  ]);
});

it('keeps a leading apostrophe that escapes no formula', async () => {
  const location = "'s-Hertogenbosch";

  expect((await parseRow({ City: location })).trips).toMatchObject([{ location }]);
});

it.each([
  ['06:40', '06:40'],
  ['6:40:00 AM', '06:40'],
  ['12:05 am', '00:05'],
  ['6pm', '18:00'],
  ['2026-03-14T21:15', '21:15'],
])('reads the departure time "%s" as %s', async (text, departureTime) => {
  expect((await parseRow({ 'Departure time': text })).trips).toMatchObject([{ departureTime }]);
});

it.each([
  ['Berlin, Germany from 22 Jun 2026', { countryCode: 'DE', location: 'Berlin' }],
  ['Berlin from 2026-06-22', { countryCode: 'DE', lat: expect.closeTo(52.5, 0) }],
  ['Czechia from 2026-06-22 (50.1, 14.4)', { countryCode: 'CZ', location: '', lng: 14.4 }],
  ['at sea from 22/06/2026', { countryCode: null }],
])('reads the stop "%s"', async (text, stop) => {
  expect((await parseRow({ 'End date': '2026-07-01', Stops: text })).trips).toMatchObject([
    { additionalStops: [{ ...stop, arrivalDate: '2026-06-22' }] },
  ]);
});

it('warns of a stop that is outside the dates of its trip', async () => {
  expect(listMessages(await parseRow({ Stops: 'Osaka from 2025-03-14' }))).toEqual([
    'A stop is out of order, or outside the trip’s dates',
  ]);
});

describe.each([
  ['a colour name', { color: 'steelblue' }, /^Colour left out/],
  ['text as the emoji', { Emoji: 'plane' }, /^Emoji left out/],
  ['a latitude with no longitude', { Latitude: '12.5' }, /^Pin left out/],
  ['a latitude out of range', { Latitude: '91', Longitude: '10' }, /^Pin left out/],
  ['a latitude with a letter', { Latitude: '23.55 S', Longitude: '10' }, /^Pin left out/],
  ['an invalid time', { 'Departure time': '25:00' }, /^Departure time left out/],
  ['a stop with no date', { Stops: 'Osaka' }, /^Stops left out: write “Osaka” like/],
  ['a long title', { Title: 'x'.repeat(61) }, /^Title left out: use 60 characters or fewer/],
  ['a long location', { Location: 'x'.repeat(81) }, /^Location left out/],
  ['long notes', { Notes: 'x'.repeat(2001) }, /^Notes left out/],
  ['a long highlight', { Highlights: 'x'.repeat(121) }, /^Highlights left out/],
])('a row with %s', (_, cells, message) => {
  it('is imported without that value', async () => {
    expect((await parseRow(cells)).trips).toEqual((await parseRow({})).trips);
  });

  it('has a note', async () => {
    expect(listMessages(await parseRow(cells))).toEqual([expect.stringMatching(message)]);
  });
});
