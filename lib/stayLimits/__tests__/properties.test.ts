import { difference } from 'es-toolkit';
import fc from 'fast-check';

import { addDays, toCalendarDate } from '@/lib/dates/calendarDate';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import {
  collectCountedDates,
  countUsedDates,
  listBreachDates,
  simulateLongestStay,
} from '@/tests/support/referenceStayLimits';
import { createRollingLimit, createYearlyLimit } from '@/tests/support/stayLimits';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { computeStayAllowance, getMaxStayDays } from '../stayAllowance';
import { computeStayUsage } from '../stayUsage';
import { findTripBreaches } from '../tripBreaches';
import { buildUsageSeries } from '../usageSeries';

/** Includes two New Years and 29 February 2024. */
const dateArbitrary = fc.noBias(fc.nat(500)).map((dayOffset) => addDays('2023-10-01', dayOffset));

const countryCodeArbitrary = fc.constantFrom('TH', 'TH', 'KH', 'JP');

const tripArbitrary = fc
  .tuple(
    countryCodeArbitrary,
    dateArbitrary,
    fc.nat(90),
    fc.array(fc.tuple(fc.option(countryCodeArbitrary), fc.nat(90)), { maxLength: 3 }),
  )
  .map(([countryCode, startDate, endOffsetDays, stops]) =>
    createTripWithStops(
      [
        [countryCode, startDate],
        ...stops.map(([code, offsetDays]) => [code, addDays(startDate, offsetDays)]),
      ],
      addDays(startDate, endOffsetDays),
    ),
  );

const dayCountArbitrary = fc.integer({ min: 1, max: 100 });
const rollingLimitArbitrary = fc
  .tuple(dayCountArbitrary, dayCountArbitrary)
  .map(([maxDayCount, extraDayCount]) =>
    createRollingLimit(maxDayCount, maxDayCount + extraDayCount),
  );
const yearlyLimitArbitrary = fc
  .tuple(dayCountArbitrary, fc.constantFrom('01-01', '02-28', '03-01', '04-06', '12-31'))
  .map(([maxDayCount, startMonthDay]) => createYearlyLimit(maxDayCount, startMonthDay));

function createScenarioArbitrary(limitArbitrary) {
  return fc
    .record({
      trips: fc.array(tripArbitrary, { minLength: 1, maxLength: 8 }),
      excludedTrip: tripArbitrary,
      limit: limitArbitrary,
      countryStartDate: dateArbitrary,
      today: dateArbitrary,
    })
    .map(({ trips, excludedTrip, limit, countryStartDate, today }) => ({
      trips: [...trips, excludedTrip],
      limit: {
        ...limit,
        countries: { TH: null, KH: countryStartDate },
        excludedTripIds: [excludedTrip.id],
      },
      today,
    }));
}

/** Returns the dates of `otherTrips` that exceed the limit only because of `trip`. */
function listCausedBreachDates(trip, otherTrips, limit) {
  const otherDates = collectCountedDates(otherTrips, limit);
  const breachDates = listBreachDates([trip, ...otherTrips], limit);
  return difference(breachDates, listBreachDates(otherTrips, limit)).filter((date) =>
    otherDates.has(date),
  );
}

describe.each([
  ['rolling', rollingLimitArbitrary],
  ['yearly', yearlyLimitArbitrary],
])('a %s window, compared with the day-by-day reference', (_, limitArbitrary) => {
  const DATE_BEFORE_TRIPS = '2023-01-01';

  function assertProperty(predicate, numRuns = PROPERTY_OPTIONS.numRuns) {
    fc.assert(fc.property(createScenarioArbitrary(limitArbitrary), predicate), {
      ...PROPERTY_OPTIONS,
      numRuns,
    });
  }

  it('has the same usedDayCount', () => {
    assertProperty(({ trips, limit, today }) => {
      expect(computeStayUsage(trips, limit, today).usedDayCount).toBe(
        countUsedDates(collectCountedDates(trips, limit), limit, today),
      );
    });
  });

  it('has the same firstBreachDate', () => {
    assertProperty(({ trips, limit, today }) => {
      expect(computeStayUsage(trips, limit, today).firstBreachDate).toBe(
        listBreachDates(trips, limit).find((date) => date >= today) ?? null,
      );
    });
  });

  it('has the same longest stay', () => {
    assertProperty(({ trips, limit, today }) => {
      expect(getMaxStayDays(trips, limit, today)).toBe(simulateLongestStay(trips, limit, today));
    });
  });

  it('has the same chart points', () => {
    assertProperty(({ trips, limit, today }) => {
      const countedDates = collectCountedDates(trips, limit);
      const { points } = buildUsageSeries(trips, limit, today);

      expect(points.map(({ usedDayCount }) => usedDayCount)).toEqual(
        points.map(({ day }) => countUsedDates(countedDates, limit, toCalendarDate(day))),
      );
    }, 30);
  });

  it('has the same number of breach days in a trip', () => {
    assertProperty(({ trips, limit }) => {
      const tripDates = collectCountedDates([trips[0]], limit);
      const { ownBreach } = findTripBreaches(trips[0], trips, limit, DATE_BEFORE_TRIPS);

      expect(ownBreach?.dayCount ?? 0).toBe(
        listBreachDates(trips, limit).filter((date) => tripDates.has(date)).length,
      );
    });
  });

  it('permits entry on nextEntryDate and not on the day before', () => {
    assertProperty(({ trips, limit, today }) => {
      const { nextEntryDate } = computeStayAllowance(trips, limit, today);
      fc.pre(nextEntryDate !== undefined);

      expect(simulateLongestStay(trips, limit, nextEntryDate)).toBeGreaterThan(0);
      expect(simulateLongestStay(trips, limit, addDays(nextEntryDate, -1))).toBe(0);
    }, 50);
  });

  it('reports a later breach exactly when a permitted trip causes one', () => {
    assertProperty(({ trips: [trip, ...otherTrips], limit }) => {
      const { ownBreach, laterBreach } = findTripBreaches(
        trip,
        otherTrips,
        limit,
        DATE_BEFORE_TRIPS,
      );
      fc.pre(ownBreach === null);

      expect(laterBreach !== null).toBe(listCausedBreachDates(trip, otherTrips, limit).length > 0);
    });
  });

  it('gives the latest end date that causes no breach as safeEndDate', () => {
    assertProperty(({ trips, limit, today }) => {
      const safeEndDate = computeStayAllowance(trips, limit, today).laterBreach?.safeEndDate;
      fc.pre(Boolean(safeEndDate));
      const safeTrip = createTripWithStops([['TH', today]], safeEndDate);
      const longerTrip = { ...safeTrip, endDate: addDays(safeEndDate, 1) };

      expect(listCausedBreachDates(safeTrip, trips, limit)).toEqual([]);
      expect(listCausedBreachDates(longerTrip, trips, limit)).not.toEqual([]);
    }, 50);
  });
});
