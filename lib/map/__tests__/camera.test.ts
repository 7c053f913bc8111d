import { getZoomedCamera, isCoordinateVisible } from '../camera';

const VIEWPORT = { width: 390, height: 760 };
const REYKJAVIK = { latitude: 64.15, longitude: -21.94 };

describe('getZoomedCamera', () => {
  it('keeps Reykjavik in view after zooming out fully and in again', () => {
    let camera = { center: REYKJAVIK, zoom: 6 };

    for (const zoom of [5, 4, 3, 2, 3, 4, 5, 6]) {
      camera = getZoomedCamera(camera, zoom, VIEWPORT, [REYKJAVIK]);
    }

    expect(isCoordinateVisible(REYKJAVIK, camera, VIEWPORT)).toBe(true);
  });

  it.each([
    ['stays in view', { latitude: 64, longitude: -21 }],
    ['was already out of view', { latitude: 48, longitude: 2 }],
  ])('keeps the centre if the marker %s', (_description, center) => {
    expect(getZoomedCamera({ center, zoom: 5 }, 6, VIEWPORT, [REYKJAVIK])).toEqual({
      center,
      zoom: 6,
    });
  });
});
