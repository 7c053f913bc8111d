import { screen } from '@testing-library/react-native';

import { seedStorage } from '@/dev/seedStorage';
import { COLORS } from '@/lib/theme/colors';
import { PUBLISH_DEBOUNCE_MS } from '@/store/widgetPublishing';
import { pressButton } from '@/tests/support/actions';
import { advanceTime, launchApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

const SIZES = ['small', 'medium'];
const TRIP = createTestTrip({ title: 'Sakura', color: '#C2377B', ...createRelativeDates(-2, 4) });
const STALE_TRIP = createTestTrip({ color: '#2569CE', ...createRelativeDates(50) });

let host;
beforeEach(() => {
  host = createWidgetHost();
});

/** Starts from widgets that show another trip, so that only the app's publish can pass a test. */
async function launchAppAndPublish() {
  await publishTrips(host, [STALE_TRIP]);
  const app = await launchApp(createTestServices(host.services));
  await advanceTime(PUBLISH_DEBOUNCE_MS);
  return app;
}

async function renderAppAndPublish(trips) {
  await seedStorage(host.services.storage, trips);
  return launchAppAndPublish();
}

describe('acceptance check 1: empty state', () => {
  it.each(SIZES)('shows "Add a trip" on the %s widget after a fresh install', async (size) => {
    await launchAppAndPublish();

    await pressButton('Continue without an account');

    expect((await host.readWidget({ size })).texts).toContain('Add a trip');
  });
});

describe('acceptance check 4: ongoing trip', () => {
  it.each(SIZES)('shows "Day 3/7" on the %s widget', async (size) => {
    await renderAppAndPublish([TRIP]);

    expect((await host.readWidget({ size })).texts).toContain('Day 3/7');
  });
});

describe('acceptance check 10: delete a trip', () => {
  it('resets the widget', async () => {
    await renderAppAndPublish([TRIP]);
    expect((await host.readWidget()).texts).not.toContain('Add a trip');

    await pressButton(/^Sakura, /);
    await pressButton('Delete trip');
    await pressButton('Delete');
    await advanceTime(PUBLISH_DEBOUNCE_MS);

    expect((await host.readWidget()).texts).toContain('Add a trip');
  });
});

describe('acceptance check 12: dark mode', () => {
  it.each([
    ['light', ['#C2377B', '#712047']],
    ['dark', ['#551836', COLORS.dark.background]],
  ])('draws a trip on its %s gradient', async (colorScheme, expectedColors) => {
    await renderAppAndPublish([TRIP]);

    expect((await host.readWidget({ colorScheme })).backgroundColors).toEqual(expectedColors);
  });

  it.each(['light', 'dark'])('draws "Add a trip" on the %s card colour', async (colorScheme) => {
    await renderAppAndPublish([]);

    const { backgroundColors } = await host.readWidget({ colorScheme });

    expect(backgroundColors).toEqual([COLORS[colorScheme].card]);
  });
});

describe('tapping a widget', () => {
  it('opens Trip detail', async () => {
    const { services } = await renderAppAndPublish([TRIP]);

    await launchApp(services, { initialUrl: (await host.readWidget()).url });

    expect(screen.getByRole('button', { name: 'Delete trip' })).toBeOnTheScreen();
  });

  it('opens the trip of a row in Coming up', async () => {
    const laterTrip = createTestTrip(createRelativeDates(30));
    const { services } = await renderAppAndPublish([TRIP, laterTrip]);
    const { rows } = await host.readWidget({ widgetName: 'ComingUp', size: 'medium' });

    const { getPathname } = await launchApp(services, { initialUrl: rows[1].url });

    expect(getPathname()).toBe(`/trip/${laterTrip.id}`);
  });

  it('opens the editor when there is no trip', async () => {
    const { services } = await renderAppAndPublish([]);

    await launchApp(services, { initialUrl: (await host.readWidget()).url });

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
