import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getCountryBorder } from '@/lib/countries/borders';
import { COUNTRIES, getCountry } from '@/lib/countries/countries';

import { buildShadedPolygons } from '../shading';

const ALL_COUNTRY_CODES = COUNTRIES.map(({ code }) => code);

function shadeCountries(countryCodes) {
  return buildShadedPolygons(new Map(countryCodes.map((code) => [code, 'completed'])));
}

function isShaded(polygons, { lat, lng }) {
  return polygons.some(({ exterior, holes }) => {
    const coordinates = [exterior, ...holes].map((ring) =>
      ring.map(({ latitude, longitude }) => [longitude, latitude]),
    );
    return booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates });
  });
}

describe('buildShadedPolygons', () => {
  it.each([
    [
      ['FR', 'NO', 'XK'],
      ['GF', 'RS'],
    ],
    [['RU'], ['IS']],
    [['ZA'], ['LS']],
  ])('shades completed %j and not %j', (completedCodes, otherCodes) => {
    const polygons = shadeCountries(completedCodes);

    const shadedCodes = [...completedCodes, ...otherCodes].filter((code) =>
      isShaded(polygons, getCountry(code)),
    );

    expect(shadedCodes).toEqual(completedCodes);
  });

  it('does not shade an upcoming country', () => {
    expect(buildShadedPolygons(new Map([['JP', 'upcoming']]))).toEqual([]);
  });

  it('shades every island of a country', () => {
    expect(shadeCountries(['GR'])).toHaveLength(getCountryBorder('GR').coordinates.length);
  });

  it('returns 500 polygons for all 250 countries', () => {
    expect(shadeCountries(ALL_COUNTRY_CODES)).toHaveLength(500);
  });

  it.each([
    ['Hong Kong Island', 'HK', 22.26, 114.19],
    ['Gozo', 'MT', 36.04, 14.25],
    ['Oahu', 'US', 21.45, -158],
  ])('keeps %s when it omits islands', (_name, countryCode, lat, lng) => {
    const otherCodes = ['AQ', 'AU', 'CA', 'CL', 'GL', 'ID', 'JP', 'MH', 'MV', 'NO', 'PH', 'RU'];

    const polygons = shadeCountries([...otherCodes, countryCode]);

    expect(isShaded(polygons, { lat, lng })).toBe(true);
  });

  it('keeps a polygon of every country when it omits islands', () => {
    const shadedCodes = shadeCountries(ALL_COUNTRY_CODES).map(({ id }) => id.slice(0, 2));

    expect(new Set(shadedCodes)).toEqual(new Set(ALL_COUNTRY_CODES));
  });
});
