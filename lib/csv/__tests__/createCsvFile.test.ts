import fc from 'fast-check';
import { parse } from 'papaparse';

import { COUNTRIES } from '@/lib/countries/countries';
import { addDays } from '@/lib/dates/calendarDate';
import { TRIP_COLORS } from '@/lib/theme/tripColors';
import { tripContentSchema } from '@/lib/trips/trip';
import { calendarDateArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import { createCsvFile } from '../createCsvFile';
import { parseTripCsv } from '../parseTripCsv';

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...'=+-@\'",;|\\\t\r\n a1e') },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 2 }) },
    ),
  })
  .map((text) => text.trim());
const nonEmptyTextArbitrary = textArbitrary.filter((text) => text !== '');

function createCoordinateArbitrary(limit) {
  return fc
    .double({ min: -limit, max: limit, noNaN: true })
    .filter((value) => !Object.is(value, -0));
}

const tripArbitrary = fc
  .record({
    title: nonEmptyTextArbitrary,
    countryCode: fc.constantFrom(...COUNTRIES.map(({ code }) => code)),
    location: textArbitrary,
    emoji: fc.constantFrom('✈️', '🇦🇷', '👨‍👩‍👧‍👦', '#️⃣'),
    color: fc.constantFrom(...TRIP_COLORS.map(({ hex }) => hex)),
    startDate: calendarDateArbitrary,
    notes: textArbitrary,
    highlights: fc.array(nonEmptyTextArbitrary),
    nightCount: fc.nat(400),
    pin: fc.option(
      fc.record({ lat: createCoordinateArbitrary(90), lng: createCoordinateArbitrary(180) }),
    ),
  })
  .map(({ nightCount, pin, ...fields }) =>
    createTestTrip({ ...fields, ...pin, endDate: addDays(fields.startDate, nightCount) }),
  );

function exportRow(fields) {
  const { text } = createCsvFile([createTestTrip(fields)], TODAY);
  return parse(text, { header: true }).data[0];
}

it('imports back to the same trips', () => {
  const property = fc.property(fc.array(tripArbitrary, { minLength: 1 }), (trips) => {
    const expectedTrips = [...trips]
      .sort((first, second) => first.startDate.localeCompare(second.startDate))
      .map((trip) => tripContentSchema.parse(trip));

    const { text } = createCsvFile(trips, TODAY);

    expect(parseTripCsv(text).trips).toEqual(expectedTrips);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('starts with a byte-order mark', () => {
  const { text } = createCsvFile([createTestTrip()], TODAY);

  expect(text).toMatch(/^\uFEFFTitle,Country,/);
});

it.each(['=1+1', '+44 20', '-5 degrees', '@home', '- Boots\n- Hat', "'=1+1"])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    const row = exportRow({ title: text, location: text, notes: text });

    expect(row).toMatchObject({ Title: `'${text}`, Location: `'${text}`, Notes: `'${text}` });
  },
);

it.each(['March 2024', '007', '1/2', '12:30 pm', '1e5', '(5)'])(
  'prefixes %j, which a spreadsheet would convert to a number or date',
  (title) => {
    expect(exportRow({ title }).Title).toBe(`'${title}`);
  },
);

it.each(['Japan 2024', 'May', '東京 2024', "'98 reunion"])('writes %j unchanged', (title) => {
  expect(exportRow({ title }).Title).toBe(title);
});

it.each(['Tea;=1+1', 'Tea\t=1+1'])('quotes %j, which holds another delimiter', (notes) => {
  expect(createCsvFile([createTestTrip({ notes })], TODAY).text).toContain(`,"${notes}",`);
});

it('prefixes highlights that start with a formula', () => {
  expect(exportRow({ highlights: ['=A1', '=B1'] }).Highlights).toBe("'=A1 | =B1");
});

it('escapes a separator inside a highlight', () => {
  const row = exportRow({ highlights: ['Tea | cake', 'Nara'] });

  expect(row.Highlights).toBe('Tea \\| cake | Nara');
});

it('writes negative coordinates as plain numbers', () => {
  const row = exportRow({ lat: -23.55, lng: -46.63 });

  expect(row).toMatchObject({ Latitude: '-23.55', Longitude: '-46.63' });
});
