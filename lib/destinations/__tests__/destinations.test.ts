import { statSync } from 'node:fs';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { geoCircle, geoContains } from 'd3-geo';

import { getCountryBorder } from '@/lib/countries/borders';

import {
  CENTIDEGREES_PER_DEGREE,
  findAirportDestination,
  loadDestinationFile,
} from '../destinations';

const DATA_PATH = '@/assets/data/destinations.json';
const MAX_DISTANCE_DEGREES = 0.9;
/** Remote atolls and disputed areas that the bundled borders omit. */
const UNMAPPED_NAMES = [
  'Cargados Carajos',
  'Dakhla-Oued Ed-Dahab',
  'Laayoune-Sakia El Hamra',
  'Smara',
  'Yap State',
];

/** A circle finds a long edge between vertices, and a vertex finds an island inside the circle. */
function isNearCountry([, countryCode, latCentidegrees, lngCentidegrees]) {
  const lat = latCentidegrees / CENTIDEGREES_PER_DEGREE;
  const lng = lngCentidegrees / CENTIDEGREES_PER_DEGREE;
  const border = getCountryBorder(countryCode);
  if (booleanPointInPolygon([lng, lat], border)) return true;

  const circle = geoCircle().center([lng, lat]).radius(MAX_DISTANCE_DEGREES)();
  return (
    circle.coordinates[0].some((position) => booleanPointInPolygon(position, border)) ||
    border.coordinates.flat(2).some((vertex) => geoContains(circle, vertex))
  );
}

describe('the destination file', () => {
  it('is smaller than 900 KB', () => {
    expect(statSync(require.resolve(DATA_PATH)).size).toBeLessThan(900_000);
  });

  it('has each point in or near its country', () => {
    const distantRows = loadDestinationFile().destinations.filter((row) => !isNearCountry(row));

    expect(distantRows.map(([name]) => name).sort()).toEqual(UNMAPPED_NAMES);
  });

  it('is in descending order of score', () => {
    const scores = loadDestinationFile().destinations.map(([, , , , , score]) => score);

    expect(scores).toEqual([...scores].sort((first, second) => second - first));
  });

  it('is not evaluated by importing the search or the resolver', () => {
    const evaluateFile = jest.fn();

    jest.isolateModules(() => {
      jest.doMock(DATA_PATH, evaluateFile);
      jest.requireActual('../searchDestinations');
      jest.requireActual('../resolveLocation');
    });
    jest.dontMock(DATA_PATH);

    expect(evaluateFile).not.toHaveBeenCalled();
  });
});

describe('findAirportDestination', () => {
  it.each([
    ['OSL', 'Oslo'],
    ['LHR', 'London'],
    ['XXX', undefined],
  ])('maps %s to %s', (iataCode, expectedName) => {
    expect(findAirportDestination(iataCode)?.name).toBe(expectedName);
  });
});
