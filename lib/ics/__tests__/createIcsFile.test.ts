import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { TRIP_FIELD_NAMES } from '@/lib/trips/tripFields';
import { createTripContentArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { createIcsFile } from '../createIcsFile';
import { parseTripIcs } from '../parseTripIcs';

const TRIP = createTestTrip({
  title: 'Cherry blossom',
  countryCode: 'JP',
  location: 'Kyoto',
  lat: 35.01,
  lng: 135.77,
  startDate: '2027-04-02',
  endDate: '2027-04-11',
  departureTime: '06:40',
  additionalStops: [
    { countryCode: 'KR', location: 'Seoul', lat: null, lng: null, arrivalDate: '2027-04-08' },
  ],
  notes: 'Rail pass',
  highlights: ['Temples'],
});

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'\\;,:"nN \t\r\n\0\u2028'),
  ),
  maxLength: 28,
  size: 'max',
});
const tripContentArbitrary = createTripContentArbitrary(textArbitrary);

function sortByDates(trips) {
  return sortBy(trips, ['startDate', 'endDate']);
}

async function exportEvent(trip) {
  const { text } = await createIcsFile([trip], TODAY);
  return ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
}

async function importEditedEvent(propertyName, value) {
  const event = await exportEvent(TRIP);
  event.updatePropertyWithValue(propertyName, value);
  const { candidates } = await parseTripIcs(event.parent.toString());
  return candidates[0];
}

describe('an exported event', () => {
  it.each([
    ['uid', `${TRIP.id}@daybound`],
    ['summary', 'Cherry blossom'],
    ['location', 'Kyoto, Japan'],
    ['dtstart', '2027-04-02'],
    ['dtend', '2027-04-12'],
    [
      'description',
      'Leaving at 06:40\n\n2 Apr 2027: Kyoto, Japan\n8 Apr 2027: Seoul, South Korea\n\nRail pass\n\n• Temples',
    ],
  ])('has the %s', async (name, expectedValue) => {
    const event = await exportEvent(TRIP);

    expect(String(event.getFirstPropertyValue(name))).toBe(expectedValue);
  });

  it('has a higher sequence number after an edit', async () => {
    const original = await exportEvent(TRIP);
    const edited = await exportEvent({ ...TRIP, updatedAt: TRIP.updatedAt + 5000 });

    expect(edited.getFirstPropertyValue('sequence')).toBeGreaterThan(
      original.getFirstPropertyValue('sequence'),
    );
  });

  it('has alerts at 09:00 a week and a day before an upcoming trip', async () => {
    const event = await exportEvent(TRIP);

    const alertTimes = event.getAllSubcomponents('valarm').map((alert) => {
      const time = ICAL.Time.fromDateTimeString('2027-04-02T00:00:00');
      time.addDuration(alert.getFirstPropertyValue('trigger'));
      return time.toString();
    });

    expect(alertTimes).toEqual(['2027-03-26T09:00:00', '2027-04-01T09:00:00']);
  });

  it.each([0, -30])('has no alert when the trip starts %d days from today', async (offsetDays) => {
    const event = await exportEvent(createTestTrip(createRelativeDates(offsetDays)));

    expect(event.getAllSubcomponents('valarm')).toEqual([]);
  });

  it.each(['\n', '\r', '\r\n'])(
    'starts no property at the line break %j in a title',
    async (lineBreak) => {
      const { text } = await createIcsFile(
        [{ ...TRIP, title: `A${lineBreak}STATUS:CANCELLED` }],
        TODAY,
      );

      expect(text).not.toMatch(/[\r\n]STATUS/);
    },
  );
});

describe('importing an export', () => {
  it('returns every field of every trip', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(tripContentArbitrary, { minLength: 1, maxLength: 5 }),
        async (contents) => {
          const { text } = await createIcsFile(
            contents.map((content) => createTestTrip(content)),
            TODAY,
          );

          const { trips } = await parseTripIcs(Buffer.from(text).toString());

          expect(sortByDates(trips)).toEqual(sortByDates(contents));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['Flight to Oslo', 'Cancelled: Rome', 'Holiday in Portugal'])(
    'does not interpret the title %p',
    async (title) => {
      const { text } = await createIcsFile([{ ...TRIP, title }], TODAY);

      expect((await parseTripIcs(text)).trips).toEqual([
        { ...pick(TRIP, TRIP_FIELD_NAMES), title },
      ]);
    },
  );

  it('keeps a one-day trip within another', async () => {
    const dayTrip = createTestTrip({
      countryCode: 'JP',
      startDate: '2027-04-04',
      endDate: '2027-04-04',
    });
    const { text } = await createIcsFile([TRIP, dayTrip], TODAY);

    expect((await parseTripIcs(text)).trips).toHaveLength(2);
  });

  it.each([
    ['summary', 'Hanami', { title: 'Hanami' }],
    ['dtend', ICAL.Time.fromDateString('2027-04-15'), { endDate: '2027-04-14' }],
    ['location', 'Taipei', { countryCode: 'TW', location: 'Taipei', lat: 25.05, lng: 121.53 }],
  ])('applies a %s that was edited in a calendar', async (name, value, expectedChanges) => {
    expect(await importEditedEvent(name, value)).toEqual({
      sourceId: TRIP.id,
      fields: { ...pick(TRIP, TRIP_FIELD_NAMES), ...expectedChanges },
      issues: [],
    });
  });

  it('falls back to the standard properties when the trip data is damaged', async () => {
    expect(await importEditedEvent('x-daybound-trip', '{"title":')).toMatchObject({
      fields: { countryCode: 'JP', location: 'Kyoto' },
      issues: [{ severity: 'warning' }],
    });
  });
});
