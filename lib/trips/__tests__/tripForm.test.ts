import { createTestTrip } from '@/tests/support/trips';

import { createTripFormSchema, getDateRangeError, getStopError } from '../tripForm';
import { tripInputSchema } from '../tripInput';

const DATES = { startDate: '2027-06-19', endDate: '2027-07-02' };
const STOP = { countryCode: 'DE', location: '', lat: null, lng: null, arrivalDate: '2027-06-22' };

const tripFormSchema = createTripFormSchema(null);

function listErrors(fields, schema = tripFormSchema) {
  const { error } = schema.safeParse(createTestTrip({ ...DATES, ...fields }));
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('invisible text', () => {
  it.each(['\u200B', ' \u2060\u200D ', '\u00AD', '\u3164', '\u2800', '\u200E\u0000'])(
    'is refused as the title %j',
    (title) => {
      expect(listErrors({ title })).toEqual(['Give your trip a title']);
    },
  );

  it('is cleared from the other fields', () => {
    const trip = createTestTrip({ location: '\u200B', notes: '\u200B', highlights: ['\u200B'] });

    expect(tripFormSchema.parse(trip)).toMatchObject({ location: '', notes: '', highlights: [] });
  });

  it.each(['👨‍👩‍👧', 'می\u200Cروم'])('is kept inside the title %s', (title) => {
    expect(tripFormSchema.parse(createTestTrip({ title })).title).toBe(title);
  });

  it('is still accepted as a stored title', () => {
    expect(tripInputSchema.safeParse(createTestTrip({ title: '\u200B' })).success).toBe(true);
  });
});

it.each([
  ['2027-06-18', ['Arrives before the trip starts on 19 Jun 2027']],
  ['2027-06-19', []],
  ['2027-07-02', []],
  ['2027-07-03', ['Arrives after the trip ends on 2 Jul 2027']],
])('validates an arrival on %s', (arrivalDate, expectedErrors) => {
  expect(listErrors({ additionalStops: [{ ...STOP, arrivalDate }] })).toEqual(expectedErrors);
});

describe('a stored trip with a stop outside its dates', () => {
  const lateStop = { ...STOP, arrivalDate: '2027-07-09' };
  const storedTrip = createTestTrip({ ...DATES, additionalStops: [lateStop] });

  it.each([
    ['accepts an edit of the notes', { notes: 'Pack light' }, 0],
    ['refuses an edit of the dates', { endDate: '2027-07-03' }, 1],
    ['refuses an edit of the stops', { additionalStops: [STOP, lateStop] }, 1],
  ])('%s', (_name, changes, expectedErrorCount) => {
    const errors = listErrors({ ...storedTrip, ...changes }, createTripFormSchema(storedTrip));

    expect(errors).toHaveLength(expectedErrorCount);
  });
});

it('reports a stop location over the limit', () => {
  expect(getStopError({ ...STOP, location: 'x'.repeat(81) }, DATES)).toBe(
    'Use 80 characters or fewer',
  );
});

it.each([
  ['2027-06-19', '2027-06-19', undefined],
  ['2027-06-19', '2027-06-18', 'End date must be on or after start date'],
  ['2027-06-19', '2040-01-01', 'A trip can last at most 3,650 days'],
  ['2199-12-30', '2200-01-08', 'Choose a date between 1900 and 2199'],
])('validates the range %s to %s', (startDate, endDate, expectedError) => {
  expect(getDateRangeError({ startDate, endDate })).toBe(expectedError);
});
