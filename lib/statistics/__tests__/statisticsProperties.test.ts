import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { addDays } from '@/lib/dates/calendarDate';
import { calendarDateArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { computeReferenceStatistics } from '@/tests/support/referenceStatistics';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { computeStatistics } from '../computeStatistics';

const COUNTRY_CODES = ['AQ', 'AU', 'AX', 'BR', 'FR', 'JP', 'KE', 'MX', 'XK'];

/** A short window with New Year and 29 February, so that overlaps and ties are frequent. */
const denseDateArbitrary = fc.nat(80).map((dayOffset) => addDays('2023-12-20', dayOffset));

const countryCodeArbitrary = fc.constantFrom(...COUNTRY_CODES);
const visitedCountriesArbitrary = fc.dictionary(
  fc.constantFrom('FR', 'JP', 'GR', 'NZ'),
  fc.constantFrom(null, 2009, 2024),
);

/** A merge can leave arrival dates out of order or outside the trip, so both are generated. */
function createTripsArbitrary(dateArbitrary, maxDurationDays) {
  const stopArbitrary = fc.record({
    countryCode: fc.option(countryCodeArbitrary),
    offsetDays: fc.integer({ min: -2, max: maxDurationDays }),
  });
  const stopsArbitrary = fc.array(stopArbitrary, { maxLength: 5 });
  const tripArbitrary = fc
    .tuple(
      countryCodeArbitrary,
      dateArbitrary,
      fc.nat(maxDurationDays - 1),
      fc.oneof(
        stopsArbitrary,
        stopsArbitrary.map((stops) => sortBy(stops, ['offsetDays'])),
      ),
    )
    .map(([countryCode, startDate, endOffsetDays, stops]) =>
      createTripWithStops(
        [
          [countryCode, startDate],
          ...stops.map((stop) => [stop.countryCode, addDays(startDate, stop.offsetDays)]),
        ],
        addDays(startDate, endOffsetDays),
      ),
    );
  return fc.array(tripArbitrary, { maxLength: 20, size: 'max' });
}

describe('computeStatistics', () => {
  it.each([
    { name: 'dense short', dates: denseDateArbitrary, maxDurationDays: 8 },
    { name: 'sparse', dates: calendarDateArbitrary, maxDurationDays: 40 },
    { name: 'multi-year', dates: calendarDateArbitrary, maxDurationDays: 800 },
  ])('equals a day-by-day count for $name trips', ({ dates, maxDurationDays }) => {
    const optionsArbitrary = fc.record({
      today: dates,
      year: fc.constantFrom(null, 2023, 2024),
      visitedCountries: visitedCountriesArbitrary,
      hemisphere: fc.constantFrom('north', 'south'),
    });

    fc.assert(
      fc.property(
        createTripsArbitrary(dates, maxDurationDays),
        optionsArbitrary,
        (trips, options) => {
          expect(computeStatistics(trips, options)).toEqual(
            computeReferenceStatistics(trips, options),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
