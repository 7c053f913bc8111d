import { geoIdentity, geoPath } from 'd3-geo';
import { maxBy, sumBy } from 'es-toolkit';

import { buildOutlinePath } from '@/scripts/countries/outlinePath';

import { COUNTRIES } from '../countries';
import { getOutlinePath, OUTLINE_SIZE } from '../outline';

const COUNTRY_CODES = COUNTRIES.map(({ code }) => code);
const planarPath = geoPath(geoIdentity());

function buildSubpaths(countryCode: string) {
  return getOutlinePath(countryCode)
    .split('M')
    .slice(1)
    .map((subpath) => subpath.split('L').map((point) => point.split(',').map(Number)));
}

function getArea(subpath: number[][]) {
  return planarPath.area({ type: 'Polygon', coordinates: [subpath] });
}

function measureBounds(subpaths: number[][][]) {
  const [[left, top], [right, bottom]] = planarPath.bounds({
    type: 'MultiLineString',
    coordinates: subpaths,
  });
  return {
    relativeSize: Math.max(right - left, bottom - top) / OUTLINE_SIZE,
    centerOffset: Math.hypot(left + right - OUTLINE_SIZE, top + bottom - OUTLINE_SIZE) / 2,
  };
}

describe('getOutlinePath', () => {
  it('matches the current borders', () => {
    const staleCodes = COUNTRY_CODES.filter(
      (code) => getOutlinePath(code) !== buildOutlinePath(code),
    );

    expect(staleCodes).toEqual([]);
  });

  it('fits every outline to the square', () => {
    const sizes = COUNTRY_CODES.map((code) => measureBounds(buildSubpaths(code)).relativeSize);

    expect(Math.min(...sizes)).toBeGreaterThan(0.95);
    expect(Math.max(...sizes)).toBeLessThan(1);
  });

  it('centres every outline', () => {
    const offsets = COUNTRY_CODES.map((code) => measureBounds(buildSubpaths(code)).centerOffset);

    expect(Math.max(...offsets)).toBeLessThan(1);
  });

  it('fills at least 1% of the square for every country', () => {
    const sparseCodes = COUNTRY_CODES.filter(
      (code) => sumBy(buildSubpaths(code), getArea) < 0.01 * OUTLINE_SIZE ** 2,
    );

    expect(sparseCodes).toEqual([]);
  });

  it.each(['US', 'PT', 'ES', 'NO', 'CL', 'EC', 'ZA', 'AU', 'NL', 'FR'])(
    'scales the mainland of %s to over 80%% of the square',
    (code) => {
      const mainland = maxBy(buildSubpaths(code), getArea);

      expect(measureBounds([mainland]).relativeSize).toBeGreaterThan(0.8);
    },
  );

  it('leaves the mainland subpath of RU open at the antimeridian', () => {
    const mainland = maxBy(buildSubpaths('RU'), getArea);

    expect(mainland.at(0)).not.toEqual(mainland.at(-1));
  });

  it('throws a RangeError for an unknown countryCode', () => {
    expect(() => getOutlinePath('ZZ')).toThrow(RangeError);
  });
});
