import { clipRanges, countDistinctDays, mergeRanges, toRangeBounds } from '../dayRanges';

function createRange([startDay, endDay]) {
  return { startDay, endDay };
}

describe.each([
  { name: 'no', pairs: [], expectedPairs: [], expectedDayCount: 0 },
  {
    name: 'nested',
    pairs: [
      [1, 9],
      [3, 4],
    ],
    expectedPairs: [[1, 9]],
    expectedDayCount: 9,
  },
  {
    name: 'adjacent',
    pairs: [
      [3, 4],
      [1, 2],
    ],
    expectedPairs: [[1, 4]],
    expectedDayCount: 4,
  },
  {
    name: 'negative',
    pairs: [
      [-2, -1],
      [-10, -9],
    ],
    expectedPairs: [
      [-10, -9],
      [-2, -1],
    ],
    expectedDayCount: 4,
  },
])('the union of $name ranges', ({ pairs, expectedPairs, expectedDayCount }) => {
  const bounds = toRangeBounds(pairs.map(createRange));

  it('is disjoint and ascending', () => {
    expect(mergeRanges(bounds)).toEqual(expectedPairs.map(createRange));
  });

  it('counts each day once', () => {
    expect(countDistinctDays(bounds)).toBe(expectedDayCount);
  });
});

describe('clipRanges', () => {
  it('keeps the day on which a range meets the bounds', () => {
    expect(clipRanges([createRange([1, 3])], createRange([3, 5]))).toEqual([createRange([3, 3])]);
  });

  it('omits a range that ends on the day before startDay', () => {
    expect(clipRanges([createRange([1, 2])], { startDay: 3 })).toEqual([]);
  });
});
