import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { geoCircle } from 'd3-geo';
import sourceCountries from 'world-countries/countries.json';

import { listEntries } from '@/lib/destinations/destinations';

import { getCountryBorder } from '../borders';
import { COUNTRIES } from '../countries';

const MIN_MAJOR_CITY_SCORE = 59;

function findCodesAt(lat: number, lng: number) {
  return COUNTRIES.map(({ code }) => code).filter((code) =>
    booleanPointInPolygon([lng, lat], getCountryBorder(code)),
  );
}

/** Destinations are rounded to 0.01°, so a point up to 2 km away also counts. */
function isInCountry({ countryCode, lat, lng }) {
  return [0, 0.005, 0.01, 0.02].some((radius) => {
    const [circle] = geoCircle().center([lng, lat]).radius(radius)().coordinates;
    return circle.some((position) =>
      booleanPointInPolygon(position, getCountryBorder(countryCode)),
    );
  });
}

function listExternalNames(destinations) {
  const externalDestinations = destinations.filter((destination) => !isInCountry(destination));
  return [...new Set(externalDestinations.map(({ name }) => name))];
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

  it.each([
    ['Taipa', 'MO', 22.156, 113.557],
    ['Monte Carlo', 'MC', 43.7393, 7.4277],
    ['St Peter’s Basilica', 'VA', 41.9022, 12.4539],
    ['Sentosa', 'SG', 1.251, 103.823],
    ['Kowloon', 'HK', 22.32, 114.17],
    ['Manhattan', 'US', 40.75, -73.99],
    ['Lampedusa', 'IT', 35.51, 12.6],
  ])('includes %s in %s', (_locationName, code, lat, lng) => {
    expect(findCodesAt(lat, lng)).toContain(code);
  });

  it('includes every capital except one on a disputed border', () => {
    const capitalsByCode = new Map(sourceCountries.map(({ cca2, capital }) => [cca2, capital]));
    const capitals = listEntries().filter(({ countryCode, name }) =>
      capitalsByCode.get(countryCode).includes(name),
    );

    expect(listExternalNames(capitals)).toEqual(['Jerusalem']);
  });

  it('includes every major city except one on a disputed border', () => {
    const majorCities = listEntries().filter(({ score }) => score >= MIN_MAJOR_CITY_SCORE);

    expect(listExternalNames(majorCities)).toEqual(['Jerusalem']);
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
