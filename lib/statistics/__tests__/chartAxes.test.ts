import { range } from 'es-toolkit';

import { buildValueAxis, selectLabelIndexes } from '../chartAxes';

describe('buildValueAxis', () => {
  it.each([
    [1, { stepValue: 1, sectionCount: 1, maxValue: 1 }],
    [3, { stepValue: 1, sectionCount: 3, maxValue: 3 }],
    [55, { stepValue: 20, sectionCount: 3, maxValue: 60 }],
    [366, { stepValue: 100, sectionCount: 4, maxValue: 400 }],
  ])('returns the axis for a maximum of %i', (maxDataValue, expectedAxis) => {
    expect(buildValueAxis(maxDataValue)).toEqual(expectedAxis);
  });

  it('covers every yearly day count in at most four integer steps', () => {
    for (const dayCount of range(1, 367)) {
      const { stepValue, sectionCount, maxValue } = buildValueAxis(dayCount);

      expect(Number.isInteger(stepValue)).toBe(true);
      expect(sectionCount).toBeLessThanOrEqual(4);
      expect(maxValue).toBeGreaterThanOrEqual(dayCount);
    }
  });
});

describe('selectLabelIndexes', () => {
  it('selects every point when the labels fit', () => {
    expect(selectLabelIndexes(3, 100, 40, 0)).toEqual([0, 1, 2]);
  });

  it('skips the points whose labels would overlap', () => {
    expect(selectLabelIndexes(12, 15, 40, 0)).toEqual([0, 3, 6, 9]);
  });

  it('includes anchorIndex', () => {
    expect(selectLabelIndexes(12, 15, 40, 4)).toContain(4);
  });
});
