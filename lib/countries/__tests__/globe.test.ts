import { buildGlobeArtwork, GLOBE_SIZE } from '../globe';

describe('buildGlobeArtwork', () => {
  it.each(['landPath', 'graticulePath', 'routePath'] as const)(
    'returns integer coordinates inside the square in %s',
    (pathName) => {
      const coordinates = buildGlobeArtwork()
        [pathName].match(/[^MLZ,]+/g)
        .map(Number);

      const invalidCoordinates = coordinates.filter(
        (value) => !Number.isInteger(value) || value < 0 || value > GLOBE_SIZE,
      );

      expect(invalidCoordinates).toEqual([]);
    },
  );

  it('connects routeEndpoints with routePath', () => {
    const { routePath, routeEndpoints } = buildGlobeArtwork();

    const [start, end] = routeEndpoints.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);

    expect(routePath).toMatch(new RegExp(`^M${start}L.+L${end}$`));
  });
});
