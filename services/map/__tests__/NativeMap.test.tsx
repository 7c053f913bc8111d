import { Platform } from 'react-native';

import { MAP_COLORS } from '@/lib/map/mapColors';
import {
  emitNativeEvent,
  getHostMap,
  listUndeclaredProps,
  renderNativeMap,
} from '@/tests/support/nativeMap';

const KYOTO = { latitude: 35.01, longitude: 135.77 };

describe('Google map', () => {
  it('mounts the Google view when the platform has a key', () => {
    renderNativeMap();

    expect(getHostMap().type).toBe(
      Platform.select({ android: 'RNMapsMapView', ios: 'RNMapsGoogleMapView' }),
    );
  });

  it('passes only props that the native component declares', () => {
    renderNativeMap();
    const specName = Platform.select({ android: 'MapView', ios: 'GoogleMapView' });

    expect(listUndeclaredProps(getHostMap(), specName)).toEqual([]);
  });

  it('restyles the mounted map when the scheme changes', () => {
    const updateProps = renderNativeMap();
    const hostMap = getHostMap();

    updateProps({ colorScheme: 'dark' });

    expect(hostMap.props.customMapStyleString).toContain(MAP_COLORS.dark.water);
  });

  it.each(['onPress', 'onPoiClick'])('reports the coordinate of %s as a press', (handlerName) => {
    const onPress = jest.fn();
    renderNativeMap({ onPress });

    emitNativeEvent(getHostMap(), handlerName, { coordinate: KYOTO });

    expect(onPress).toHaveBeenCalledWith(KYOTO);
  });
});
