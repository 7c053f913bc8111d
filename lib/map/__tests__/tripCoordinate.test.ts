import { formatCoordinate, parseCoordinate } from '../tripCoordinate';

describe('parseCoordinate', () => {
  it.each([
    ['35.01, 135.77', 35.01, 135.77],
    [' -18 178 ', -18, 178],
    ['(40.7,−74)', 40.7, -74],
    ['0, 0', 0, 0],
    ['90, -180', 90, -180],
    ['41.3874° N, 2.1686° E', 41.3874, 2.1686],
    ['33.45°s 70.67°w', -33.45, -70.67],
    ['41.3874°, -2.1686°', 41.3874, -2.1686],
    ['N 41.3874 E 2.1686', 41.3874, 2.1686],
    ['2.1686 E; 41.3874 N', 41.3874, 2.1686],
    [`41°22'30.0"N 2°07'30.0"E`, 41.375, 2.125],
    ['22°52′30″S\u00A043°15′W', -22.875, -43.25],
    ['41º 22’ 30” N, 2º 7.5’ E', 41.375, 2.125],
  ])('parses "%s"', (text, latitude, longitude) => {
    expect(parseCoordinate(text)).toEqual({ latitude, longitude });
  });

  it.each([
    '',
    'Kyoto',
    '35.01',
    '91, 0',
    '0, 181',
    '35,01 135,77',
    '41 N, 2 S',
    '41 N, 2',
    '-41 N, 2 E',
    '91 N, 2 E',
    `41°60'N 2°E`,
  ])('rejects "%s"', (text) => {
    expect(parseCoordinate(text)).toBeNull();
  });
});

describe('formatCoordinate', () => {
  it('rounds to four decimals', () => {
    expect(formatCoordinate({ latitude: 35.011636, longitude: -9.1 })).toBe('35.0116, -9.1');
  });
});
