import { advanceCursor, getBackoffDelayMs, getClockOffsetMs } from '../timing';

it.each([
  [1, 2000],
  [2, 4000],
  [3, 8000],
  [9, 300_000],
  [5000, 300_000],
])('getBackoffDelayMs(%i) returns %i', (failureCount, expected) => {
  expect(getBackoffDelayMs(failureCount)).toBe(expected);
});

it.each([
  [29_999, 0],
  [-29_999, 0],
  [30_000, 30_000],
  [-30_000, -30_000],
])('getClockOffsetMs maps a difference of %i ms to %i', (differenceMs, expected) => {
  expect(getClockOffsetMs(100_000 + differenceMs, 100_000)).toBe(expected);
});

describe('advanceCursor', () => {
  it('stays 60 s behind pulledUntil', () => {
    expect(advanceCursor(0, 100_000.5)).toBe(40_000);
  });

  it('never moves backwards', () => {
    expect(advanceCursor(90_000, 100_000)).toBe(90_000);
  });
});
