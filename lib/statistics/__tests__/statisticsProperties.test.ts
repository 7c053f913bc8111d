import fc from 'fast-check';

import { addDays } from '@/lib/dates/calendarDate';
import { calendarDateArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { computeReferenceStatistics } from '@/tests/support/referenceStatistics';
import { createCountryTrip } from '@/tests/support/statisticsCases';

import { computeStatistics } from '../computeStatistics';

const COUNTRY_CODES = ['AQ', 'AU', 'AX', 'BR', 'FR', 'JP', 'KE', 'MX', 'XK'];

/** A short window with New Year and 29 February, so that overlaps and ties are frequent. */
const denseDateArbitrary = fc.nat(80).map((dayOffset) => addDays('2023-12-20', dayOffset));

function createTripsArbitrary(dateArbitrary, maxDurationDays) {
  const tripArbitrary = fc
    .tuple(fc.constantFrom(...COUNTRY_CODES), dateArbitrary, fc.nat(maxDurationDays - 1))
    .map(([countryCode, startDate, endOffsetDays]) =>
      createCountryTrip(countryCode, startDate, addDays(startDate, endOffsetDays)),
    );
  return fc.array(tripArbitrary, { maxLength: 20, size: 'max' });
}

describe('computeStatistics', () => {
  it.each([
    { name: 'dense short', dates: denseDateArbitrary, maxDurationDays: 8 },
    { name: 'sparse', dates: calendarDateArbitrary, maxDurationDays: 40 },
    { name: 'multi-year', dates: calendarDateArbitrary, maxDurationDays: 800 },
  ])('equals a day-by-day count for $name trips', ({ dates, maxDurationDays }) => {
    const periodArbitrary = fc.record({ today: dates, year: fc.constantFrom(null, 2023, 2024) });

    fc.assert(
      fc.property(
        createTripsArbitrary(dates, maxDurationDays),
        periodArbitrary,
        (trips, period) => {
          expect(computeStatistics(trips, period)).toEqual(
            computeReferenceStatistics(trips, period),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
