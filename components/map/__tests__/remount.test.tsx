import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from '@/tests/support/actions';
import { emitMapEvent, getMapProps, layOutMaps } from '@/tests/support/map';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

async function revisitMapTab() {
  await pressControl('tab', 'Trips');
  await pressControl('tab', 'Map');
}

beforeEach(async () => {
  await renderApp({ trips: [createTestTrip()], initialUrl: '/map' });
  layOutMaps();
});

it('mounts a new canvas on return to the tab on Android only', async () => {
  const firstCanvas = screen.getByTestId('map-canvas');

  await revisitMapTab();

  expect(screen.getByTestId('map-canvas') !== firstCanvas).toBe(Platform.OS === 'android');
});

it('keeps the camera on return to the tab', async () => {
  const camera = { center: { latitude: 10, longitude: 20 }, zoom: 5 };
  await emitMapEvent('onCameraChange', camera);

  await revisitMapTab();

  expect(getMapProps().camera).toEqual(camera);
});
