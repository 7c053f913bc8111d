import {
  AMSTERDAM,
  APIA,
  AT_SEA,
  BERLIN,
  createRouteTrip,
  PRAGUE,
  SUVA,
} from '@/tests/support/routeTrips';

import { listMapStops } from '../mapStops';
import { buildRouteLines, createNumberedMarkers } from '../route';

function createMapStops(stops) {
  return listMapStops([createRouteTrip(stops)]);
}

describe('createNumberedMarkers', () => {
  it.each([
    ['separate stops', [AMSTERDAM, BERLIN, PRAGUE], 6, ['1', '2', '3']],
    ['consecutive stops that overlap', [AMSTERDAM, BERLIN, PRAGUE], 3, ['1', '2–3']],
    ['a round trip', [AMSTERDAM, BERLIN, AMSTERDAM], 6, ['1, 3', '2']],
    ['three visits to one town', [BERLIN, PRAGUE, BERLIN, AMSTERDAM, BERLIN], 6, ['1…', '2', '4']],
  ])('numbers %s', (_description, stops, zoom, expectedTexts) => {
    const markers = createNumberedMarkers(createMapStops(stops), zoom);

    expect(markers.map(({ numberText }) => numberText)).toEqual(expectedTexts);
  });

  it('names every stop of a shared marker for a screen reader', () => {
    const [marker] = createNumberedMarkers(createMapStops([BERLIN, PRAGUE]), 2);

    expect(marker.accessibilityLabel).toBe('Stop 1: Berlin, Germany. Stop 2: Prague, Czechia');
  });
});

describe('buildRouteLines', () => {
  it.each([
    ['in order', [AMSTERDAM, AT_SEA, PRAGUE, BERLIN], [[4.9, 14.44, 13.4]]],
    [
      'eastwards across the antimeridian',
      [SUVA, APIA],
      [
        [178.44, 180],
        [-180, -171.77],
      ],
    ],
    [
      'westwards across the antimeridian',
      [APIA, SUVA],
      [
        [-171.77, -180],
        [180, 178.44],
      ],
    ],
  ])('joins stops %s', (_description, stops, expectedLongitudes) => {
    const lines = buildRouteLines(createMapStops(stops));

    expect(lines.map((line) => line.map(({ longitude }) => longitude))).toEqual(expectedLongitudes);
  });

  it('crosses the antimeridian on the straight line between two stops', () => {
    const stops = createMapStops([
      { ...SUVA, lat: -20, lng: 170 },
      { ...APIA, lat: 20, lng: -170 },
    ]);

    expect(buildRouteLines(stops)[0][1].latitude).toBeCloseTo(0);
  });

  it('returns no line for one stop', () => {
    expect(buildRouteLines(createMapStops([BERLIN]))).toEqual([]);
  });
});
