import { act, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { createMapCanvas } from '@/services/map/createMapCanvas';

// Only the native module is replaced: the installed components run down to their host views.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

// The library reads this at import to learn whether the iOS build links Google Maps.
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true, getViewManagerConfig: () => ({}) },
}));

const GOOGLE_KEYS = { android: 'android-key', ios: 'ios-key' };
export const INITIAL_CAMERA = { center: { latitude: 35, longitude: 135 }, zoom: 4 };

export function listHostViews(typePattern) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && typePattern.test(type),
  );
}

export function getHostMap() {
  return listHostViews(/MapView$/)[0];
}

export function emitNativeEvent(hostView, handlerName, nativeEvent = {}) {
  act(() => hostView.props[handlerName]?.({ nativeEvent }));
}

/** Renders the adapter at 256 × 512 points, and returns a function that updates its props. */
export function renderNativeMap({ apiKeys = GOOGLE_KEYS, isReady = true, ...initialProps } = {}) {
  const MapCanvas = createMapCanvas(apiKeys);
  const createMapElement = (changedProps) => (
    <MapCanvas
      viewport={{ width: 256, height: 512 }}
      camera={INITIAL_CAMERA}
      colorScheme="light"
      onCameraChange={jest.fn()}
      {...initialProps}
      {...changedProps}
    />
  );
  jest.useFakeTimers();
  render(createMapElement());
  if (isReady) emitNativeEvent(getHostMap(), 'onMapReady');
  return (changedProps) => screen.rerender(createMapElement(changedProps));
}

export function spyOnMapMethod(methodName) {
  return jest.spyOn(MapView.prototype, methodName).mockClear().mockReturnValue(undefined);
}

/** Returns the props of `hostView` that the library's code generation spec does not declare. */
export function listUndeclaredProps({ props }, specName) {
  const spec = jest.requireActual(`react-native-maps/src/specs/NativeComponent${specName}`);
  const { bubblingEventTypes, directEventTypes, validAttributes } = spec.__INTERNAL_VIEW_CONFIG;
  const declaredNames = [
    'children',
    'ref',
    'style',
    ...Object.keys(validAttributes),
    ...Object.values(directEventTypes).map((event) => event.registrationName),
    ...Object.values(bubblingEventTypes).map((event) => event.phasedRegistrationNames.bubbled),
  ];
  return Object.keys(props).filter(
    (name) => props[name] !== undefined && !declaredNames.includes(name),
  );
}
