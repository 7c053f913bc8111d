import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getCountryBorder } from '../borders';
import { COUNTRIES } from '../countries';

function findCodesAt(lat: number, lng: number) {
  return COUNTRIES.map(({ code }) => code).filter((code) =>
    booleanPointInPolygon([lng, lat], getCountryBorder(code)),
  );
}

describe('getCountryBorder', () => {
  it('returns a border that contains the centroid for every country', () => {
    const countriesWithExternalCentroid = COUNTRIES.filter(
      ({ code, lat, lng }) => !booleanPointInPolygon([lng, lat], getCountryBorder(code)),
    );

    expect(countriesWithExternalCentroid).toEqual([]);
  });

  it.each([
    ['Paris', 'FR', 48.86, 2.35],
    ['French Guiana', 'GF', 4, -53],
    ['Réunion', 'RE', -21.12, 55.53],
    ['Svalbard', 'SJ', 78.7, 17.5],
    ['Pristina', 'XK', 42.66, 21.17],
    ['Belgrade', 'RS', 44.79, 20.45],
    ['Iceland', 'IS', 65.2, -18],
    ['Chukotka east of the antimeridian', 'RU', 67, -177],
    ['Lesotho', 'LS', -29.5, 28.3],
    ['Crimea', 'UA', 45.2, 34.1],
    ['Hargeisa', 'SO', 9.56, 44.06],
    ['Northern Cyprus', 'CY', 35.26, 33.6],
    ['the Antarctic Plateau', 'AQ', -84, 0],
  ])('assigns %s only to %s', (_locationName, expectedCode, lat, lng) => {
    expect(findCodesAt(lat, lng)).toEqual([expectedCode]);
  });

  it('returns no edge that spans 180° of longitude or more', () => {
    const longitudeSpans = COUNTRIES.flatMap(({ code }) =>
      getCountryBorder(code).coordinates.flat(),
    ).flatMap((ring) => ring.slice(1).map(([lng], index) => Math.abs(lng - ring[index][0])));

    expect(longitudeSpans.filter((span) => span >= 180)).toEqual([]);
  });

  it('clamps Antarctica to latitude −85°', () => {
    const latitudes = getCountryBorder('AQ')
      .coordinates.flat(2)
      .map(([, lat]) => lat);

    expect(Math.min(...latitudes)).toBe(-85);
  });

  it('throws a RangeError for an unknown code', () => {
    expect(() => getCountryBorder('ZZ')).toThrow(RangeError);
  });
});
