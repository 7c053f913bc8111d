import fc from 'fast-check';

import { COUNTRIES } from '@/lib/countries/countries';
import { addDays } from '@/lib/dates/calendarDate';
import { tripInputSchema } from '@/lib/trips/tripInput';

export const PROPERTY_OPTIONS = { seed: 20_270_320, numRuns: 200 };

/** Dates from 2020 to 2031. */
export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 4380 })
  .map((dayOffset) => addDays('2020-01-01', dayOffset));

const countryCodeArbitrary = fc.constantFrom(...COUNTRIES.map(({ code }) => code));

function createDegreesArbitrary(limit) {
  return fc
    .double({ min: -limit, max: limit, noNaN: true })
    .filter((value) => !Object.is(value, -0));
}

const pinArbitrary = fc.oneof(
  fc.constantFrom(
    { lat: null, lng: null },
    { lat: 0, lng: 1e-7 },
    { lat: -33.868819123, lng: 180 },
  ),
  fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) }),
);

/** Valid trip content with every field generated. `textArbitrary` supplies the free text. */
export function createTripContentArbitrary(textArbitrary) {
  const locationArbitrary = fc.oneof(
    textArbitrary,
    fc.constantFrom('Kyoto', 'Lima, Peru', 'At sea', 'Far from home (1, 2)'),
  );
  const stopArbitrary = fc
    .record({
      countryCode: fc.option(countryCodeArbitrary),
      location: locationArbitrary,
      arrivalDate: calendarDateArbitrary,
      pin: pinArbitrary,
    })
    .map(({ pin, ...stop }) => ({ ...stop, ...pin }));

  return fc
    .record({
      title: textArbitrary.filter((text) => text.trim() !== ''),
      countryCode: countryCodeArbitrary,
      location: locationArbitrary,
      pin: pinArbitrary,
      emoji: fc.constantFrom('✈️', '🇦🇷', '👨‍👩‍👧‍👦', '#️⃣', '🏳️‍🌈'),
      color: fc.constantFrom('#112233', '#ABCDEF'),
      startDate: calendarDateArbitrary,
      nightCount: fc.nat(400),
      departureTime: fc.constantFrom(null, '00:00', '06:40', '23:59'),
      additionalStops: fc.array(stopArbitrary, { maxLength: 3 }),
      notes: textArbitrary,
      highlights: fc.array(textArbitrary, { maxLength: 5 }),
    })
    .map(({ pin, nightCount, ...trip }) =>
      tripInputSchema.parse({ ...trip, ...pin, endDate: addDays(trip.startDate, nightCount) }),
    );
}
