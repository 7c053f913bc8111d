import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { createFakeWidgetPublisher } from '@/tests/support/fakeWidgetPublisher';
import { advanceTime, launchApp, renderApp } from '@/tests/support/renderApp';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

const NEXT_TRIP = createTestTrip({ title: 'Sakura', ...createRelativeDates(13, 22) });
const LATER_TRIP = createTestTrip({ title: 'Ring Road', ...createRelativeDates(91, 99) });
const COMPLETED_TRIP = createTestTrip({ title: 'Amalfi', ...createRelativeDates(-30, -20) });
const TRIPS = [LATER_TRIP, COMPLETED_TRIP, NEXT_TRIP];

function renderWidgetsScreen(options) {
  return renderApp({ trips: TRIPS, initialUrl: '/widgets', ...options });
}

function getPreview(form) {
  return within(screen.getByLabelText(new RegExp(`^${form} widget: `)));
}

async function chooseWidgetTrip(name) {
  await pressButton(/^Widget trip, /);
  await pressControl('radio', name);
}

function getPinnedTitle(services) {
  return services.widgetPublisher.getSnapshots().find(({ isPinned }) => isPinned)?.title;
}

function failNextWrite(services) {
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));
}

describe('the Widgets screen', () => {
  it('opens from Settings', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/settings' });

    await pressButton(/^Widgets, /);

    expect(getPathname()).toBe('/widgets');
  });

  it('previews each form that the platform supports', async () => {
    await renderWidgetsScreen();

    const forms = screen
      .getAllByLabelText(/^[\w ]+ widget: /)
      .map(({ props }) => props['aria-label'].split(' widget: ')[0]);

    const homeScreenForms = [
      'Small Countdown',
      'Wide Countdown',
      'Wide Coming up',
      'Small Last trip',
    ];
    const lockScreenForms = ['Countdown', 'Last trip'].flatMap((title) =>
      ['Inline', 'Circular', 'Rectangular'].map((form) => `${form} ${title}`),
    );
    expect(forms).toEqual(
      Platform.select({ ios: [...homeScreenForms, ...lockScreenForms], android: homeScreenForms }),
    );
  });

  it.each([
    ['Wide Coming up', 'Ring Road'],
    ['Small Last trip', '20'],
  ])('previews %s with "%s"', async (form, expectedText) => {
    await renderWidgetsScreen();

    expect(getPreview(form).getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes its preview at the departure time', async () => {
    const trip = createTestTrip({ ...createRelativeDates(0, 4), departureTime: '19:27' });
    await renderWidgetsScreen({ trips: [trip] });
    expect(getPreview('Small Countdown').getByText('Leaving today')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(getPreview('Small Countdown').getByText('Day 1/5')).toBeOnTheScreen();
  });

  it.each([
    ['13', TRIPS],
    ['Day 3/7', [createTestTrip(createRelativeDates(-2, 4))]],
    ['Add a trip', [COMPLETED_TRIP]],
  ])('previews "%s"', async (expectedText, trips) => {
    await renderWidgetsScreen({ trips });

    expect(getPreview('Small Countdown').getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('adding a widget from the app', () => {
  async function pressAddButton({ isSupported }) {
    const requestPlacement = jest.fn().mockResolvedValue(isSupported);
    await renderWidgetsScreen({
      services: { widgetPublisher: { ...createFakeWidgetPublisher(), requestPlacement } },
    });
    await pressButton('Add Coming up widget');
    return requestPlacement;
  }

  it('opens the prompt of the launcher for that widget', async () => {
    expect(await pressAddButton({ isSupported: true })).toHaveBeenCalledWith('ComingUp');
  });

  it('refers to the steps when the launcher has no prompt', async () => {
    await pressAddButton({ isSupported: false });

    expect(screen.getByText(/Follow the steps below/)).toBeOnTheScreen();
  });

  it('is not offered where the platform cannot do it', async () => {
    await renderWidgetsScreen();

    expect(screen.queryByRole('button', { name: 'Add Coming up widget' })).toBeNull();
  });
});

describe('the widget trip choice', () => {
  it('offers Automatic, then the trips that are not completed by date', async () => {
    await renderWidgetsScreen();

    await pressButton('Widget trip, Automatic');

    const titles = screen
      .getAllByRole('radio')
      .map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(titles).toEqual(['Automatic', 'Sakura', 'Ring Road']);
  });

  it('shows a pinned trip in the preview', async () => {
    await renderWidgetsScreen();

    await chooseWidgetTrip(/^Ring Road/);

    expect(getPreview('Wide Countdown').getByText('Ring Road')).toBeOnTheScreen();
  });

  it('publishes no pinned trip after Automatic is chosen', async () => {
    const { services } = await renderWidgetsScreen();
    await chooseWidgetTrip(/^Ring Road/);

    await chooseWidgetTrip(/^Automatic/);

    expect(getPinnedTitle(services)).toBeUndefined();
  });

  it('names the pinned trip that another choice replaces', async () => {
    await renderWidgetsScreen();
    await chooseWidgetTrip(/^Ring Road/);

    await pressButton(/^Widget trip, /);

    expect(screen.getByText('Pinning another trip replaces Ring Road.')).toBeOnTheScreen();
  });

  it('names the pinned trip in Settings after a restart', async () => {
    const { services } = await renderWidgetsScreen();
    await chooseWidgetTrip(/^Ring Road/);

    await launchApp(services, { initialUrl: '/settings' });

    expect(screen.getByText('Pinned: Ring Road')).toBeOnTheScreen();
  });

  it('reads Automatic once the pinned trip has ended', async () => {
    const { services } = await renderWidgetsScreen();
    await chooseWidgetTrip(/^Sakura/);

    await launchApp(services, { initialUrl: '/settings', now: '2027-05-01T12:00:00Z' });

    expect(screen.getByRole('button', { name: 'Widget trip, Automatic' })).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { services } = await renderWidgetsScreen();
    failNextWrite(services);

    await chooseWidgetTrip(/^Ring Road/);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('"Show on widget" in Trip detail', () => {
  const renderDetail = (trip) => renderApp({ trips: TRIPS, initialUrl: `/trip/${trip.id}` });
  const pressSwitch = () => pressControl('switch', 'Show on widget');

  it('pins the trip', async () => {
    const { services } = await renderDetail(LATER_TRIP);

    await pressSwitch();

    expect(getPinnedTitle(services)).toBe('Ring Road');
  });

  it('is checked once the trip is pinned', async () => {
    await renderDetail(LATER_TRIP);

    await pressSwitch();

    expect(screen.getByRole('switch', { name: 'Show on widget' })).toBeChecked();
  });

  it('names the pinned trip that it would replace', async () => {
    const { services } = await renderDetail(LATER_TRIP);
    await pressSwitch();

    await launchApp(services, { initialUrl: `/trip/${NEXT_TRIP.id}` });

    expect(screen.getByText('Pin this trip in place of Ring Road')).toBeOnTheScreen();
  });

  it('unpins the trip on a second press', async () => {
    const { services } = await renderDetail(LATER_TRIP);
    await pressSwitch();

    await pressSwitch();

    expect(getPinnedTitle(services)).toBeUndefined();
  });

  it('is absent for a completed trip', async () => {
    await renderDetail(COMPLETED_TRIP);

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('reports a failed save', async () => {
    const { services } = await renderDetail(LATER_TRIP);
    failNextWrite(services);

    await pressSwitch();

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});
