import { formatNumber } from '../formatCount';

it.each([
  [999, '999'],
  [1000, '1,000'],
  [-1000, '-1,000'],
  [7.26, '7.3'],
])('formatNumber formats %d as "%s"', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});
