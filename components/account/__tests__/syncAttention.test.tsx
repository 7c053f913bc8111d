import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { getEditTripPath } from '@/lib/routes';
import { CloudError } from '@/lib/sync/cloudError';
import { FOLLOW_UP_DELAY_MS } from '@/lib/sync/timing';
import { pressButton, typeText } from '@/tests/support/actions';
import { advanceTime, launchApp } from '@/tests/support/renderApp';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import {
  CREDENTIALS,
  renderSignedIn,
  renderSignedOut,
  writeRemoteTrip,
} from '@/tests/support/sync/renderAccount';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip();

describe('Trips before the first pull', () => {
  async function signInWithPull(sendPull) {
    const { client, stores } = await renderSignedOut({ initialUrl: '/' });
    interceptRequests(client.cloud, 'fetchChangedTrips').mockImplementationOnce(sendPull);
    await act(() => stores.accountActions.signIn(CREDENTIALS));
    await advanceTime();
  }

  it('says that the trips are on their way', async () => {
    await signInWithPull(() => new Promise(noop));

    expect(screen.getByText('Getting your trips')).toBeVisible();
  });

  it('shows the empty state only after a failed pull is retried', async () => {
    await signInWithPull(() => Promise.reject(new CloudError('offline')));

    await pressButton('Retry');

    expect(screen.getByText('No trips yet')).toBeVisible();
  });
});

describe('the banner for an expired session', () => {
  let app;

  beforeEach(async () => {
    app = await renderSignedIn({ trips: [trip], initialUrl: '/' });
    app.server.deleteUser(app.account);
    await advanceTime(FOLLOW_UP_DELAY_MS);
    await pressButton(/^Your sign-in has expired/);
  });

  it('leads to the sign-in form with the address filled in', async () => {
    await pressButton('Sign in again');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
  });

  it('leads to keeping the trips with no account', async () => {
    await pressButton('Keep data without an account');

    expect(app.stores.tripStore.getState().trips).toMatchObject([{ ownerId: null }]);
  });
});

describe('the banner for an unfinished account deletion', () => {
  beforeEach(async () => {
    const { account, server } = await renderSignedIn({ trips: [trip], initialUrl: '/' });
    server.getDatabase(account.uid).setHasDeletionMarker(true);
    await advanceTime();
    await pressButton(/^Your account is being deleted/);
  });

  it('leads to cancelling it', async () => {
    await pressButton('Cancel the deletion');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  });

  it('leads to finishing it', async () => {
    await pressButton('Finish deleting');
    await typeText('Password', CREDENTIALS.password);
    await pressButton('Delete my account');

    expect(screen.getByText(/account has been deleted/)).toBeVisible();
  });
});

it('opens no editor for a trip whose server document has a newer format', async () => {
  await writeRemoteTrip(await renderSignedIn({ trips: [trip] }), { ...trip, formatVersion: 99 });

  await act(async () => router.navigate(getEditTripPath(trip.id)));

  expect(screen.getByText('Update Daybound to edit this trip')).toBeVisible();
});

it('asks for an update when the stored settings have a newer format', async () => {
  const { services } = await renderSignedOut();
  services.storage.values.set('daybound:settings', '{"formatVersion":99}');

  await launchApp(services);

  expect(screen.getByText('Update Daybound')).toBeVisible();
});
