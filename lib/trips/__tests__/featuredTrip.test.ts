import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { listFeaturedTrips } from '@/tests/support/referenceWidgets';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { findFeaturedTrip, findHeroTrip, listDailyTrips } from '../featuredTrip';

function createTrips(...dayOffsetPairs) {
  return dayOffsetPairs.map((offsets) => createTestTrip(createRelativeDates(...offsets)));
}

describe('findFeaturedTrip', () => {
  it.each([
    ['the earliest upcoming trip', [3, 9], [5, 6]],
    ['an ongoing trip over an upcoming one', [-2, 4], [1, 2]],
    ['the ongoing trip that started last', [-1, 9], [-30, 2]],
    ['the earlier endDate on equal startDate', [3, 4], [3, 9]],
    ['the lower id on equal dates', [3, 4], [3, 4]],
  ])('prefers %s', (_, expectedOffsets, otherOffsets) => {
    const [expectedTrip, otherTrip] = createTrips(expectedOffsets, otherOffsets);

    expect(findFeaturedTrip([otherTrip, expectedTrip], TODAY)).toBe(expectedTrip);
    expect(findFeaturedTrip([expectedTrip, otherTrip], TODAY)).toBe(expectedTrip);
  });

  it('returns undefined when every trip is completed', () => {
    expect(findFeaturedTrip(createTrips([-9, -1]), TODAY)).toBeUndefined();
  });
});

it('findHeroTrip falls back to the completed trip that ended last', () => {
  const trips = createTrips([-20, -15], [-30, -5]);

  expect(findHeroTrip(trips, TODAY)).toBe(trips[1]);
});

describe('listDailyTrips', () => {
  /** Short date ranges, so that overlaps and ties are frequent. */
  const tripArbitrary = fc
    .tuple(fc.uuid(), fc.integer({ min: -15, max: 20 }), fc.nat(12))
    .map(([id, startOffset, extraDays]) =>
      createTestTrip({ id, ...createRelativeDates(startOffset, startOffset + extraDays) }),
    );

  function assertOnEveryDay(assertDay) {
    fc.assert(
      fc.property(fc.array(tripArbitrary, { maxLength: 25, size: 'max' }), (trips) => {
        const days = listDailyTrips(trips, { firstDate: TODAY, dayCount: 35, maxActiveCount: 4 });
        expect(days).toHaveLength(35);
        for (const day of days) assertDay(trips, day);
      }),
      PROPERTY_OPTIONS,
    );
  }

  it('orders the active trips as findFeaturedTrip does', () => {
    assertOnEveryDay((trips, { date, activeTrips }) => {
      expect(activeTrips).toEqual(listFeaturedTrips(trips, date, 4));
    });
  });

  it('selects the completed trip that findHeroTrip does', () => {
    assertOnEveryDay((trips, { date, lastTrip }) => {
      const completedTrips = trips.filter(({ endDate }) => endDate < date);
      expect(lastTrip).toBe(findHeroTrip(completedTrips, date));
    });
  });
});
