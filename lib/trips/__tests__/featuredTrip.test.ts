import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { findFeaturedTrip, findHeroTrip } from '../featuredTrip';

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
