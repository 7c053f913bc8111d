import { act, screen } from '@testing-library/react-native';

import { generateTrips } from '@/dev/generateTrips';
import { CloudError } from '@/lib/sync/cloudError';
import { FOLLOW_UP_DELAY_MS } from '@/lib/sync/timing';
import { pressButton } from '@/tests/support/actions';
import { advanceTime, launchApp } from '@/tests/support/renderApp';
import { authenticateWithConsent } from '@/tests/support/sync/device';
import {
  CREDENTIALS,
  renderSignedIn,
  renderSignedOut,
  writeRemoteTrip,
} from '@/tests/support/sync/renderAccount';
import { createTestTrip, NOW, TODAY } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Kyoto' });

async function saveTrip({ stores }) {
  await act(() => stores.tripStore.saveTrip(trip.id, trip));
  await advanceTime();
}

async function renderWithOfflineEdit() {
  const app = await renderSignedIn();
  app.services.network.setIsOnline(false);
  await saveTrip(app);
}

describe('the sync status', () => {
  it('shows the count of waiting changes while offline', async () => {
    await renderWithOfflineEdit();

    expect(screen.getByRole('heading', { name: 'Offline' })).toBeVisible();
    expect(screen.getByText('1 change waiting to sync')).toBeVisible();
  });

  it('shows the reason for an error', async () => {
    const app = await renderSignedIn();
    app.writeTrips.mockRejectedValue(new CloudError('permissionDenied'));

    await saveTrip(app);

    expect(screen.getByText(/The server refused some of your changes/)).toBeVisible();
  });

  it('reports a server document that cannot be opened', async () => {
    await writeRemoteTrip(await renderSignedIn(), { ...trip, countryCode: 'ZZ' });

    expect(screen.getByText(/^1 item in your account couldn’t be opened/)).toBeVisible();
  });

  it('shows the progress of a large first sync', async () => {
    const { stores, writeTrips } = await renderSignedOut({
      trips: generateTrips(250, { today: TODAY }),
    });
    writeTrips.mockResolvedValueOnce().mockReturnValueOnce(new Promise(jest.fn()));

    await act(() => authenticateWithConsent(stores, CREDENTIALS));
    await advanceTime();

    expect(screen.getByText('200 of 250 trips uploaded')).toBeVisible();
  });

  it('renews the last sync time on Sync now', async () => {
    await renderSignedIn();
    await advanceTime(5 * 60_000);
    expect(screen.getByText('Last synced 5 minutes ago')).toBeVisible();

    await pressButton('Sync now');

    expect(screen.getByText('Last synced just now')).toBeVisible();
  });

  it('is shown in Settings after an offline restart', async () => {
    const { services } = await renderSignedIn();
    await act(async () => services.network.setIsOnline(false));

    await launchApp(services, { initialUrl: '/settings', now: Date.parse(NOW) + 7_200_000 });

    expect(screen.getByText('ada@daybound.test Last synced 2 hours ago')).toBeVisible();
  });
});

describe('signing out', () => {
  it.each([
    ['Sign out and keep data', 1],
    ['Sign out and remove data', 0],
  ])('with "%s" leaves %i on the phone', async (buttonName, expectedCount) => {
    const { stores } = await renderSignedIn({ trips: [trip] });
    await pressButton('Sign out');

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(stores.tripStore.getState().trips).toHaveLength(expectedCount);
  });

  it('warns with the count of unsynced changes', async () => {
    await renderWithOfflineEdit();

    await pressButton('Sign out');

    expect(screen.getByText(/you’ll lose 1 change waiting to sync/)).toBeVisible();
  });

  it('warns of a conflict that would be lost', async () => {
    const { stores } = await renderSignedIn({ trips: [{ ...trip, notes: 'Synced meanwhile' }] });
    await act(() => stores.tripStore.updateTrip(trip.id, trip, { ...trip, notes: 'Typed' }));

    await pressButton('Sign out');

    expect(screen.getByText(/the other version of 1 trip/)).toBeVisible();
  });

  it('warns that the phone may hold the only copy once the session has expired', async () => {
    const app = await renderSignedIn({ trips: [trip] });
    app.server.deleteUser(app.account);
    await advanceTime(FOLLOW_UP_DELAY_MS);

    await pressButton('Sign out');

    expect(screen.getByText(/the only copy/)).toBeVisible();
  });
});

describe('the other screens', () => {
  it('say that Delete all data affects every device', async () => {
    await renderSignedIn({ initialUrl: '/settings' });

    await pressButton('Delete all data');

    expect(screen.getByText(/from every device/)).toBeVisible();
  });

  it.each([
    ['signed out', renderSignedOut, 1],
    ['signed in', renderSignedIn, 0],
  ])('show the backup reminder only while signed out: %s', async (_, render, expectedCount) => {
    await render({ initialUrl: '/', trips: generateTrips(5, { today: TODAY }) });

    expect(screen.queryAllByText('Keep a copy')).toHaveLength(expectedCount);
  });
});
