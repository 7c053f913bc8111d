import { geoArea, geoPath } from 'd3-geo';
import { sumBy } from 'es-toolkit';

import { getSphericalPolygons } from '../sphericalGeometry';
import { getWorldMapShapes, WORLD_MAP_HEIGHT, WORLD_MAP_WIDTH } from '../worldMap';

function getShape(code) {
  return getWorldMapShapes().countries.find(({ countryCode }) => countryCode === code);
}

function parseRings(path) {
  return path
    .match(/[^MZ]+/g)
    .map((ring) => ring.split('L').map((point) => point.split(',').map(Number)));
}

function getAreaScale(code) {
  const drawnArea = geoPath().area({
    type: 'Polygon',
    coordinates: parseRings(getShape(code).path),
  });
  return drawnArea / sumBy(getSphericalPolygons(code), geoArea);
}

describe('getWorldMapShapes', () => {
  it.each(['GL', 'RU', 'AU'])('draws %s at the area scale of Brazil', (code) => {
    expect(getAreaScale(code) / getAreaScale('BR')).toBeCloseTo(1, 1);
  });

  it('keeps every point inside the map', () => {
    const outsidePoints = parseRings(getWorldMapShapes().landPath)
      .flat()
      .filter(([x, y]) => !(x >= 0 && x <= WORLD_MAP_WIDTH && y >= 0 && y <= WORLD_MAP_HEIGHT));

    expect(outsidePoints).toEqual([]);
  });

  it.each(['VA', 'SG', 'MV', 'FJ', 'RW', 'TW'])('gives %s a dot', (code) => {
    expect(getShape(code).dotCenter).not.toBeNull();
  });

  it.each(['PT', 'IS', 'JP'])('gives %s no dot', (code) => {
    expect(getShape(code).dotCenter).toBeNull();
  });

  it('builds the paths once', () => {
    expect(getWorldMapShapes()).toBe(getWorldMapShapes());
  });
});
