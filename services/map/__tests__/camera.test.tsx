import {
  emitNativeEvent,
  getHostMap,
  INITIAL_CAMERA,
  renderNativeMap,
  spyOnMapMethod,
} from '@/tests/support/nativeMap';

const FIJI_CAMERA = { center: { latitude: -18, longitude: 178 }, zoom: 6 };
const EQUATOR_REGION = { latitude: 0, longitude: 10, latitudeDelta: 44, longitudeDelta: 22.5 };

function reportRegion(region) {
  const onCameraChange = jest.fn();
  const updateProps = renderNativeMap({ onCameraChange });
  emitNativeEvent(getHostMap(), 'onRegionChangeComplete', { region });
  return { camera: onCameraChange.mock.lastCall?.[0], updateProps };
}

describe('Google map camera', () => {
  it('starts with the heading and pitch that Android requires', () => {
    renderNativeMap();

    expect(getHostMap().props.initialCamera).toEqual({ ...INITIAL_CAMERA, heading: 0, pitch: 0 });
  });

  it('animates to a new camera', () => {
    const animateCamera = spyOnMapMethod('animateCamera');
    const updateProps = renderNativeMap();

    updateProps({ camera: FIJI_CAMERA });

    expect(animateCamera.mock.calls).toEqual([[FIJI_CAMERA, { duration: 280 }]]);
  });

  it('defers a move until the map is ready', () => {
    const animateCamera = spyOnMapMethod('animateCamera');
    const updateProps = renderNativeMap({ isReady: false });

    updateProps({ camera: FIJI_CAMERA });
    expect(animateCamera).not.toHaveBeenCalled();

    emitNativeEvent(getHostMap(), 'onMapReady');
    expect(animateCamera).toHaveBeenCalledTimes(1);
  });

  it('does not send a reported camera back to the map', () => {
    const animateCamera = spyOnMapMethod('animateCamera');
    const { camera, updateProps } = reportRegion(EQUATOR_REGION);

    updateProps({ camera });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['an ordinary region', { longitude: 10, longitudeDelta: 22.5 }, 10],
    ['the negative span of Android', { longitude: 179, longitudeDelta: -337.5 }, 179],
    ['the unwrapped centre of iOS', { longitude: 185, longitudeDelta: 22.5 }, -175],
  ])('converts %s', (_description, regionFields, expectedLongitude) => {
    const { camera } = reportRegion({ ...EQUATOR_REGION, ...regionFields });

    expect(camera).toEqual({
      center: { latitude: expect.closeTo(0), longitude: expect.closeTo(expectedLongitude) },
      zoom: 4,
    });
  });

  it('reports the latitude at the centre of the view, not the mean of its edges', () => {
    const { camera } = reportRegion({ ...EQUATOR_REGION, latitude: 40, latitudeDelta: 80 });

    expect(camera.center.latitude).toBeCloseTo(57.05, 1);
  });

  it('ignores the empty region of a map with no size', () => {
    const { camera } = reportRegion({ ...EQUATOR_REGION, latitudeDelta: 0, longitudeDelta: 0 });

    expect(camera).toBeUndefined();
  });

  it('reports the start of a move', () => {
    const onCameraMoveStart = jest.fn();
    renderNativeMap({ onCameraMoveStart });

    emitNativeEvent(getHostMap(), 'onRegionChangeStart', { region: EQUATOR_REGION });

    expect(onCameraMoveStart).toHaveBeenCalledTimes(1);
  });
});
