import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'papaparse';

import { tripContentSchema } from '@/lib/trips/trip';
import { tripInputSchema } from '@/lib/trips/tripInput';
import { createTripContentArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import { createCsvFile } from '../createCsvFile';
import { parseTripCsv } from '../parseTripCsv';

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...'=+-@\'",;|\\\t\r\n\0 a1e()') },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 2 }) },
    ),
  })
  .map((text) => text.trim());
const tripArbitrary = createTripContentArbitrary(textArbitrary).map(createTestTrip);

async function exportRow(fields) {
  const { text } = await createCsvFile([createTestTrip(fields)], TODAY);
  return parse(text, { header: true }).data[0];
}

it('imports back to the same trips', async () => {
  const property = fc.asyncProperty(fc.array(tripArbitrary, { minLength: 1 }), async (trips) => {
    const expectedTrips = [...trips]
      .sort((first, second) => first.startDate.localeCompare(second.startDate))
      .map((trip) => tripContentSchema.parse(trip));

    const { text } = await createCsvFile(trips, TODAY);

    expect((await parseTripCsv(text)).trips).toEqual(expectedTrips);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('yields only valid trips, and never throws, after its text is corrupted', async () => {
  const spliceArbitrary = fc.record({
    offset: fc.nat(2000),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(textArbitrary, fc.constantFrom(...'\n",9')),
  });
  const property = fc.asyncProperty(
    fc.array(tripArbitrary, { maxLength: 4 }),
    fc.array(spliceArbitrary, { maxLength: 4 }),
    async (trips, splices) => {
      let { text } = await createCsvFile(trips, TODAY);
      for (const { offset, deleteCount, insertion } of splices) {
        const index = offset % text.length;
        text = text.slice(0, index) + insertion + text.slice(index + deleteCount);
      }

      const csv = await parseTripCsv(text);

      expect(csv.trips.filter((trip) => !tripInputSchema.safeParse(trip).success)).toEqual([]);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['a NUL', 'a\0b'],
  ['lines that imitate ditto marks', ',\n,,,,,'],
])('imports a note that holds %s', async (_, notes) => {
  const { text } = await createCsvFile([createTestTrip({ notes })], TODAY);

  expect((await parseTripCsv(text)).trips).toMatchObject([{ notes }]);
});

it('imports an export from version 1.0 whole', async () => {
  const { trips } = await parseTripCsv(readFileSync('tests/fixtures/export-1.0.csv', 'utf8'));

  const defaults = {
    departureTime: null,
    additionalStops: [],
    lat: null,
    lng: null,
    notes: '',
    highlights: [],
  };
  expect(trips).toEqual([
    {
      ...defaults,
      title: '-20° in Tromsø',
      countryCode: 'NO',
      location: 'Tromsø',
      lat: 69.6492,
      lng: 18.9553,
      emoji: '🌌',
      color: '#5F5BD6',
      startDate: '2023-01-12',
      endDate: '2023-01-16',
      notes: 'Pack "layers", lots.\n=SUM(A1:A2)',
      highlights: ['Huskies | sledge', 'Aurora; twice'],
    },
    {
      ...defaults,
      title: 'March 2024',
      countryCode: 'JP',
      location: 'Kyoto',
      emoji: '🌸',
      color: '#C2377B',
      startDate: '2024-03-14',
      endDate: '2024-03-22',
    },
    {
      ...defaults,
      title: 'Two years away',
      countryCode: 'NA',
      location: 'Tokyo',
      emoji: '✈️',
      color: '#96660A',
      startDate: '2025-01-01',
      endDate: '2026-12-31',
      notes: '"',
    },
  ]);
});

it('starts with a byte-order mark', async () => {
  const { text } = await createCsvFile([createTestTrip()], TODAY);

  expect(text).toMatch(/^\uFEFFTitle,Country,/);
});

it.each(['=1+1', '+44 20', '-5 degrees', '@home', '- Boots\n- Hat', "'=1+1"])(
  'prefixes the text %j with an apostrophe',
  async (text) => {
    const row = await exportRow({ title: text, location: text, notes: text });

    expect(row).toMatchObject({ Title: `'${text}`, Location: `'${text}`, Notes: `'${text}` });
  },
);

it.each(['March 2024', '007', '1/2', '12:30 pm', '1e5', '(5)'])(
  'prefixes %j, which a spreadsheet would convert to a number or date',
  async (title) => {
    expect((await exportRow({ title })).Title).toBe(`'${title}`);
  },
);

it.each(['Japan 2024', 'May', '東京 2024', "'98 reunion"])('writes %j unchanged', async (title) => {
  expect((await exportRow({ title })).Title).toBe(title);
});

it.each(['Tea;=1+1', 'Tea\t=1+1'])('quotes %j, which holds another delimiter', async (notes) => {
  expect((await createCsvFile([createTestTrip({ notes })], TODAY)).text).toContain(`,"${notes}",`);
});

it('prefixes highlights that start with a formula', async () => {
  expect((await exportRow({ highlights: ['=A1', '=B1'] })).Highlights).toBe("'=A1 | =B1");
});

it('escapes a separator inside a highlight', async () => {
  const row = await exportRow({ highlights: ['Tea | cake', 'Nara'] });

  expect(row.Highlights).toBe('Tea \\| cake | Nara');
});

it('writes negative coordinates as plain numbers', async () => {
  const row = await exportRow({ lat: -23.55, lng: -46.63 });

  expect(row).toMatchObject({ Latitude: '-23.55', Longitude: '-46.63' });
});

it('yields to the event loop while it writes many trips', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await createCsvFile(Array(501).fill(createTestTrip()), TODAY);

  expect(onTimer).toHaveBeenCalled();
});
