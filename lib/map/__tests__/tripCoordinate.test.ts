import { formatCoordinate, parseCoordinate } from '../tripCoordinate';

describe('parseCoordinate', () => {
  it.each([
    ['35.01, 135.77', 35.01, 135.77],
    [' -18 178 ', -18, 178],
    ['(40.7,−74)', 40.7, -74],
    ['0, 0', 0, 0],
    ['90, -180', 90, -180],
  ])('parses "%s"', (text, latitude, longitude) => {
    expect(parseCoordinate(text)).toEqual({ latitude, longitude });
  });

  it.each(['', 'Kyoto', '35.01', '91, 0', '0, 181', '35,01 135,77'])('rejects "%s"', (text) => {
    expect(parseCoordinate(text)).toBeNull();
  });
});

describe('formatCoordinate', () => {
  it('rounds to four decimals', () => {
    expect(formatCoordinate({ latitude: 35.011636, longitude: -9.1 })).toBe('35.0116, -9.1');
  });
});
