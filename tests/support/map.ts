import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitForTransitions } from './actions';

export const MAP_VIEWPORT = { width: 390, height: 760 };

/** Gives every map frame a size, without which it mounts no map. */
export function layOutMaps() {
  for (const frame of screen.getAllByTestId('map-frame', { includeHiddenElements: true })) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: MAP_VIEWPORT } });
  }
}

/** Returns the mounted maps, including those under a fallback or another screen. */
export function listMountedMaps() {
  return screen.queryAllByTestId('map-canvas', { includeHiddenElements: true });
}

/** Returns the props of the topmost map. */
export function getMapProps() {
  return listMountedMaps().at(-1).props;
}

export async function emitMapEvent(handlerName, payload) {
  act(() => getMapProps()[handlerName](payload));
  await waitForTransitions();
}
