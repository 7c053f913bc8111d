import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getCountry } from '@/lib/countries/countries';
import { buildShadedPolygons } from '@/lib/map/shading';
import {
  emitNativeEvent,
  getHostMap,
  INITIAL_CAMERA,
  listHostViews,
  listUndeclaredProps,
  renderNativeMap,
  spyOnMapMethod,
} from '@/tests/support/nativeMap';

function renderAppleMap(props) {
  return renderNativeMap({ apiKeys: { android: 'android-key', ios: '' }, ...props });
}

describe('Google map on iOS', () => {
  it('does not treat onMapLoaded as drawn tiles', () => {
    const onTilesLoad = jest.fn();
    renderNativeMap({ onTilesLoad });

    emitNativeEvent(getHostMap(), 'onMapLoaded');

    expect(onTilesLoad).not.toHaveBeenCalled();
  });
});

describe('map on iOS with no key', () => {
  it('mounts the Apple view', () => {
    renderAppleMap();

    expect(getHostMap().type).toBe('RNMapsMapView');
  });

  it('passes only props that the native component declares', () => {
    renderAppleMap();

    expect(listUndeclaredProps(getHostMap(), 'MapView')).toEqual([]);
  });

  it('follows the colour scheme', () => {
    const updateProps = renderAppleMap();

    updateProps({ colorScheme: 'dark' });

    expect(getHostMap().props.userInterfaceStyle).toBe('dark');
  });

  it('moves by region', () => {
    const animateToRegion = spyOnMapMethod('animateToRegion');
    const updateProps = renderAppleMap();

    updateProps({ camera: { center: { latitude: -18, longitude: 178 }, zoom: 3 } });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: -18,
      longitude: 178,
      longitudeDelta: 45,
    });
  });

  it('converts its initial region back to the initial camera', () => {
    const onCameraChange = jest.fn();
    renderAppleMap({ onCameraChange });

    emitNativeEvent(getHostMap(), 'onRegionChangeComplete', {
      region: getHostMap().props.initialRegion,
    });

    expect(onCameraChange).toHaveBeenCalledWith(INITIAL_CAMERA);
  });

  it.each([
    ['ZA', true],
    ['LS', false],
  ])('draws South Africa as one ring that contains %s: %s', (countryCode, expected) => {
    const { lat, lng } = getCountry(countryCode);
    renderAppleMap({ polygons: buildShadedPolygons(new Map([['ZA', 'completed']])) });

    const { coordinates } = listHostViews(/Polygon$/)[0].props;
    const ring = coordinates.map(({ latitude, longitude }) => [longitude, latitude]);

    expect(booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates: [ring] })).toBe(
      expected,
    );
  });
});
