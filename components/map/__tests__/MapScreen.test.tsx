import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { emitMapEvent, getMapProps, layOutMaps } from '@/tests/support/map';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { AMSTERDAM, BERLIN, createRouteTrip, PRAGUE } from '@/tests/support/routeTrips';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

const amalfiTrip = createTestTrip({
  title: 'Amalfi',
  countryCode: 'IT',
  ...createRelativeDates(-2, 4),
});
const lisbonTrip = createTestTrip({
  title: 'Lisbon',
  countryCode: 'PT',
  ...createRelativeDates(-30),
});
const portoTrip = createTestTrip({
  title: 'Porto',
  countryCode: 'PT',
  ...createRelativeDates(-60),
});
const PACIFIC_CAMERA = { center: { latitude: 0, longitude: -150 }, zoom: 6 };

async function openMapTab(trips, options) {
  const app = await renderApp({ trips, ...options });
  await pressControl('tab', 'Map');
  layOutMaps();
  return app;
}

function pressFirstMarker() {
  return emitMapEvent('onMarkerPress', getMapProps().markers[0].id);
}

function pressMarker(labelPattern) {
  const marker = getMapProps().markers.find(({ accessibilityLabel }) =>
    labelPattern.test(accessibilityLabel),
  );
  return emitMapEvent('onMarkerPress', marker.id);
}

function getShadingStatuses() {
  return Object.fromEntries(
    getMapProps().polygons.map(({ id, status }) => [id.slice(0, 2), status]),
  );
}

describe('Map tab', () => {
  it('mounts no map frame until it is opened', async () => {
    await renderApp({ trips: [amalfiTrip] });

    expect(screen.queryByTestId('map-frame', { includeHiddenElements: true })).toBeNull();
  });

  it('offers to add a trip when there is none', async () => {
    const { getPathname } = await openMapTab([]);

    await pressButton('Add a trip');

    expect(getPathname()).toBe('/new-trip');
  });

  it('sizes the empty message to its content', async () => {
    await openMapTab([]);

    expect(screen.getByTestId('empty-map-message')).toHaveStyle({ flexGrow: 0 });
  });

  it('does not rebuild the polygons on a pan', async () => {
    await openMapTab([lisbonTrip]);
    const { polygons } = getMapProps();

    await emitMapEvent('onCameraChange', PACIFIC_CAMERA);

    expect(getMapProps().polygons).toBe(polygons);
  });

  it('says how many trips are in view when some are not', async () => {
    await openMapTab([amalfiTrip, lisbonTrip]);

    await emitMapEvent('onCameraChange', PACIFIC_CAMERA);

    expect(screen.getByText('0 of 2 in view')).toBeOnTheScreen();
  });

  it('fits all trips after a pan', async () => {
    await openMapTab([amalfiTrip, lisbonTrip]);
    await emitMapEvent('onCameraChange', PACIFIC_CAMERA);

    await pressButton('Fit all trips');

    expect(getMapProps().markers).toHaveLength(2);
  });

  it('switches the open map to the dark scheme', async () => {
    const { stores } = await openMapTab([amalfiTrip]);

    await act(() => stores.settingsStore.updateSettings({ theme: 'dark' }));

    expect(getMapProps().colorScheme).toBe('dark');
  });

  it('reaches a trip through the list, with no gesture', async () => {
    const { getPathname } = await openMapTab([amalfiTrip, lisbonTrip]);

    await pressButton('List all trips');
    await pressButton(/^Lisbon, /);

    expect(getPathname()).toBe(`/trip/${lisbonTrip.id}`);
  });
});

describe('when a trip completes at midnight', () => {
  beforeEach(async () => {
    await openMapTab([amalfiTrip], { now: `${amalfiTrip.endDate}T23:59:50Z` });
    await advanceTime(11_000);
  });

  it('updates the status of its marker', () => {
    expect(getMapProps().markers).toMatchObject([{ status: 'completed' }]);
  });

  it('shades its country as visited', () => {
    expect(getShadingStatuses()).toEqual({ IT: 'completed' });
  });
});

describe('when trips change while the Map tab is hidden', () => {
  it('does not rebuild the map', async () => {
    const { stores } = await openMapTab([amalfiTrip, lisbonTrip]);
    const { markers } = getMapProps();
    await pressControl('tab', 'Trips');

    await act(() => stores.tripStore.deleteTrip(amalfiTrip.id));

    expect(getMapProps().markers).toBe(markers);
  });

  it('brings a moved marker into view', async () => {
    const { stores } = await openMapTab([amalfiTrip, lisbonTrip]);
    await pressControl('tab', 'Trips');
    const movedTrip = { ...lisbonTrip, countryCode: 'JP', lat: 35, lng: 135 };
    await act(() => stores.tripStore.updateTrip(lisbonTrip.id, lisbonTrip, movedTrip));

    await pressControl('tab', 'Map');

    expect(getMapProps().camera.center.longitude).toBeCloseTo(135);
  });

  it('shows the change once the tab is visible', async () => {
    const { stores } = await openMapTab([amalfiTrip, lisbonTrip]);
    await pressControl('tab', 'Trips');
    await act(() => stores.tripStore.deleteTrip(amalfiTrip.id));

    await pressControl('tab', 'Map');

    expect(getMapProps().markers).toMatchObject([{ accessibilityLabel: 'Completed trip: Lisbon' }]);
  });
});

describe('on the second stop of a trip', () => {
  beforeEach(() => openMapTab([createRouteTrip([AMSTERDAM, BERLIN, PRAGUE], -4)]));

  it('shades the countries reached so far', () => {
    expect(getShadingStatuses()).toEqual({ NL: 'completed', DE: 'ongoing' });
  });

  it('names the current country in the legend', () => {
    expect(screen.getByText('Now in Germany')).toBeOnTheScreen();
  });

  it('names the pressed stop and its dates in the callout', async () => {
    await pressMarker(/Prague/);

    expect(screen.getByText(/^Prague · 22\s–\s25\sMar$/)).toBeOnTheScreen();
  });
});

describe('with a visited country and no trip', () => {
  beforeEach(async () => {
    const { stores } = await openMapTab([]);
    await act(() => stores.settingsStore.updateSettings({ visitedCountries: { NZ: null } }));
  });

  it('shades the country', () => {
    expect(getShadingStatuses()).toEqual({ NZ: 'completed' });
  });

  it('opens on the country', () => {
    expect(getMapProps().camera.center.longitude).toBeGreaterThan(165);
  });

  it('does not cover the map with the empty message', () => {
    expect(screen.queryByText('Your map is waiting')).toBeNull();
  });
});

describe('legend', () => {
  it('explains the colour of a cluster whose trips differ in status', async () => {
    await openMapTab([lisbonTrip, { ...portoTrip, ...createRelativeDates(10) }]);

    expect(screen.getByText('Mixed')).toBeOnTheScreen();
  });

  it('omits that entry when no such cluster is in view', async () => {
    await openMapTab([lisbonTrip, portoTrip]);

    expect(screen.queryByText('Mixed')).toBeNull();
  });
});

describe('callout', () => {
  const CALLOUT_TEXT = /^Day 3 of 7 · 18\s–\s24\sMar$/;

  it('shows the status and dates of the pressed marker', async () => {
    await openMapTab([amalfiTrip]);

    await pressFirstMarker();

    expect(screen.getByText(CALLOUT_TEXT)).toBeOnTheScreen();
  });

  it('opens Trip detail', async () => {
    const { getPathname } = await openMapTab([amalfiTrip]);
    await pressFirstMarker();

    await pressButton(/^Amalfi, /);

    expect(getPathname()).toBe(`/trip/${amalfiTrip.id}`);
  });

  it.each(['onPress', 'onCameraMoveStart'])('is hidden by %s', async (handlerName) => {
    await openMapTab([amalfiTrip]);
    await pressFirstMarker();

    await emitMapEvent(handlerName);

    expect(screen.queryByText(CALLOUT_TEXT)).toBeNull();
  });

  it('closes when its trip is deleted', async () => {
    const { stores } = await openMapTab([amalfiTrip, lisbonTrip]);
    await pressMarker(/Amalfi/);

    await act(() => stores.tripStore.deleteTrip(amalfiTrip.id));

    expect(screen.queryByText(CALLOUT_TEXT)).toBeNull();
  });
});

describe('cluster', () => {
  it('splits into its nearby trips when pressed', async () => {
    await openMapTab([lisbonTrip, { ...portoTrip, lat: 39.6, lng: -8.1 }]);

    await pressFirstMarker();

    expect(getMapProps().markers).toMatchObject([{ tripCount: 1 }, { tripCount: 1 }]);
  });

  it('opens a list of the trips on one point', async () => {
    const { getPathname } = await openMapTab([lisbonTrip, portoTrip]);

    await pressFirstMarker();
    await pressButton(/^Porto, /);

    expect(getPathname()).toBe(`/trip/${portoTrip.id}`);
  });
});
