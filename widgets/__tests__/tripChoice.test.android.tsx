import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { WidgetConfigurationRoot } from '@/components/widgets/WidgetConfigurationRoot';
import { seedStorage } from '@/dev/seedStorage';
import { removeLocalData } from '@/store/removeLocalData';
import { PUBLISH_DEBOUNCE_MS, startWidgetPublishing } from '@/store/widgetPublishing';
import { pressButton, pressControl } from '@/tests/support/actions';
import { advanceTime } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { createRelativeDates, createTestTrip, NOW } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost.android';
import { initializeWidgets } from '@/widgets/initializeWidgets';

const NEXT_TRIP = createTestTrip({ title: 'Sakura', ...createRelativeDates(13, 22) });
const CHOSEN_TRIP = createTestTrip({ title: 'Ring Road', ...createRelativeDates(91, 99) });
/** The last of these is in no published snapshot. */
const DISTANT_TRIPS = range(8).map((index) =>
  createTestTrip({ title: `Distant ${index}`, ...createRelativeDates(600 + index) }),
);

let host;
let services;
let stores;
let stopPublishing;
let widgetInfo;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  host = createWidgetHost();
  services = createTestServices(host.services);
  await seedStorage(services.storage, [NEXT_TRIP, CHOSEN_TRIP, ...DISTANT_TRIPS]);
  stores = await launchStores(services);
  stopPublishing = startWidgetPublishing(stores, services);
  await advanceTime(PUBLISH_DEBOUNCE_MS);
  widgetInfo = await host.placeWidget();
});

afterEach(() => stopPublishing());

async function openConfiguration() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  initializeWidgets(services.storage, (props) => (
    <WidgetConfigurationRoot services={services} {...props} />
  ));
  const ConfigurationActivity = registerComponent.mock.lastCall[1]();
  render(<ConfigurationActivity widgetInfo={widgetInfo} />);
  await advanceTime();
}

async function chooseTrip(name) {
  await openConfiguration();
  await pressControl('radio', name);
}

async function readLabel(options) {
  return (await host.readWidget(options)).accessibilityLabel;
}

describe('a countdown widget with its own trip', () => {
  beforeEach(() => chooseTrip(/^Ring Road/));

  it('shows that trip', async () => {
    expect(await readLabel()).toBe('91 days to go');
  });

  it('leaves another widget automatic', async () => {
    expect(await readLabel({ size: 'medium' })).toMatch(/^Sakura/);
  });

  it('ignores the trip that is pinned in the app', async () => {
    await stores.settingsStore.updateSettings({ widgetTripId: NEXT_TRIP.id });
    await advanceTime(PUBLISH_DEBOUNCE_MS);

    expect(await readLabel()).toBe('91 days to go');
  });

  it('follows an edit of the trip', async () => {
    await stores.tripStore.saveTrip(CHOSEN_TRIP.id, { ...CHOSEN_TRIP, ...createRelativeDates(95) });
    await advanceTime(PUBLISH_DEBOUNCE_MS);

    expect(await readLabel()).toBe('95 days to go');
  });

  it('returns to automatic when the trip ends', async () => {
    jest.setSystemTime(new Date(`${createRelativeDates(100).startDate}T00:00:00`));

    expect(await readLabel()).toBe('500 days to go');
  });

  it('returns to automatic when the trip is deleted', async () => {
    await stores.tripStore.deleteTrip(CHOSEN_TRIP.id);
    await advanceTime(PUBLISH_DEBOUNCE_MS);

    expect(await readLabel()).toBe('13 days to go');
  });

  it('returns to automatic when Automatic is chosen', async () => {
    await chooseTrip(/^Automatic/);

    expect(await readLabel()).toBe('13 days to go');
  });

  it('has that trip checked when it is configured again', async () => {
    await openConfiguration();

    expect(screen.getByRole('radio', { name: /^Ring Road/ })).toBeChecked();
  });

  it('leaves no choice in storage when it is removed', async () => {
    expect(await host.readStoredText()).toContain('widgetTrip:');

    await host.runTask('WIDGET_DELETED', widgetInfo);

    expect(await host.readStoredText()).not.toContain('widgetTrip:');
  });

  it('leaves nothing in storage when local data is removed', async () => {
    await removeLocalData(stores, services, { keepsUnownedTrips: false });

    expect(await host.readStoredText()).not.toContain('daybound:widget');
  });
});

describe('the configuration screen', () => {
  it('can choose a trip that no other widget shows', async () => {
    await chooseTrip(/^Distant 7/);

    expect(await readLabel()).toBe('607 days to go');
  });

  it('confirms the widget to the launcher after a choice', async () => {
    await chooseTrip(/^Ring Road/);

    expect(host.finishConfiguration).toHaveBeenCalledWith(widgetInfo.widgetId, 'ok');
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the Back key', () => act(() => DeviceEventEmitter.emit('hardwareBackPress'))],
  ])('closes without a choice on %s', async (_, cancelConfiguration) => {
    await openConfiguration();

    await cancelConfiguration();

    expect(host.finishConfiguration).toHaveBeenCalledWith(widgetInfo.widgetId, 'cancel');
  });

  it('names the pinned trip that Automatic follows', async () => {
    await stores.settingsStore.updateSettings({ widgetTripId: CHOSEN_TRIP.id });

    await openConfiguration();

    expect(screen.getByText('Follows your pinned trip, Ring Road')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await chooseTrip(/^Ring Road/);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  it('lists the trips on Retry after a failed load', async () => {
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
    await openConfiguration();

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /^Sakura/ })).toBeOnTheScreen();
  });
});
