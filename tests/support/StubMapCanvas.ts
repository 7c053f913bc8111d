import { createElement } from 'react';

/** Renders a host element that exposes the map's props, without importing React Native. */
export function StubMapCanvas(props) {
  return createElement('MapCanvas', { testID: 'map-canvas', ...props });
}
