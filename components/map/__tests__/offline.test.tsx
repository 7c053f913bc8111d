import { act, screen } from '@testing-library/react-native';

import { listCardTitles, pressButton } from '@/tests/support/actions';
import { emitMapEvent, layOutMaps } from '@/tests/support/map';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { createTestTrip } from '@/tests/support/trips';

const OFFLINE_MESSAGE = 'Map unavailable offline';
const trips = [createTestTrip({ title: 'Sakura' })];

async function openMapTab({ isOnline = true, ...services } = {}) {
  const { network } = createTestServices();
  network.setIsOnline(isOnline);
  await renderApp({ trips, initialUrl: '/map', services: { network, ...services } });
  layOutMaps();
  return network;
}

async function changeConnectivity(network, isOnline) {
  act(() => network.setIsOnline(isOnline));
  await advanceTime();
}

function expectMap() {
  expect(screen.getByTestId('map-canvas')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
}

function expectTripList(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Sakura']);
  expect(screen.queryByTestId('map-canvas')).toBeNull();
}

describe('Map tab offline', () => {
  it('shows the banner over a list of trips', async () => {
    await openMapTab({ isOnline: false });

    expectTripList(OFFLINE_MESSAGE);
  });

  it('shows the map once it has drawn cached tiles', async () => {
    await openMapTab({ isOnline: false });

    await emitMapEvent('onTilesLoad');

    expectMap();
  });

  it('shows the map on request', async () => {
    await openMapTab({ isOnline: false });

    await pressButton('Show map anyway');

    expectMap();
  });

  it('shows the map on reconnect', async () => {
    const network = await openMapTab({ isOnline: false });

    await changeConnectivity(network, true);

    expectMap();
  });

  it('shows the list when the connection drops after tiles have loaded', async () => {
    const network = await openMapTab();
    await emitMapEvent('onTilesLoad');

    await changeConnectivity(network, false);

    expectTripList(OFFLINE_MESSAGE);
  });

  it('shows the list again in the outage after "Show map anyway"', async () => {
    const network = await openMapTab({ isOnline: false });
    await pressButton('Show map anyway');
    await changeConnectivity(network, true);

    await changeConnectivity(network, false);

    expectTripList(OFFLINE_MESSAGE);
  });
});

describe('Map tab in a build with no map', () => {
  it('shows a notice over a list of trips', async () => {
    await openMapTab({ MapCanvas: null });

    expectTripList('Maps aren’t available in this version');
  });
});
