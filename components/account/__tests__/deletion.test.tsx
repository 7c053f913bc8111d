import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { CloudError } from '@/lib/sync/cloudError';
import { pressButton, typeText } from '@/tests/support/actions';
import { advanceTime } from '@/tests/support/renderApp';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { CREDENTIALS, renderSignedIn } from '@/tests/support/sync/renderAccount';
import { createTestTrip } from '@/tests/support/trips';

describe('Delete account', () => {
  let cloud;

  async function submitPassword(password = CREDENTIALS.password) {
    await typeText('Password', password);
    await pressButton('Delete my account');
  }

  beforeEach(async () => {
    ({ cloud } = (await renderSignedIn()).client);
    await pressButton('Delete account');
  });

  it.each([
    ['', 'Enter your password'],
    ['wrong', /don’t match/],
    [CREDENTIALS.password, /account has been deleted/],
  ])('with the password "%s" shows %s', async (password, expected) => {
    await submitPassword(password);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('proceeds after a failed pull only on a second confirmation', async () => {
    interceptRequests(cloud, 'fetchChangedTrips').mockRejectedValue(new CloudError('offline'));
    await submitPassword();

    await pressButton('Delete anyway');

    expect(screen.getByText(/account has been deleted/)).toBeVisible();
  });

  it('shows a failure that follows a press on Close', async () => {
    jest.spyOn(cloud, 'deleteUser').mockImplementation(async () => {
      await delay(5000);
      throw new CloudError('offline');
    });
    await submitPassword();

    await pressButton('Close');
    await advanceTime(5000);

    expect(screen.getByText(/^The deletion didn’t finish/)).toBeVisible();
  });
});

describe('Delete all data while signed in and offline', () => {
  let app;

  beforeEach(async () => {
    app = await renderSignedIn({ trips: [createTestTrip()], initialUrl: '/settings' });
    await act(async () => app.services.network.setIsOnline(false));
    await pressButton('Delete all data');
  });

  it('says before it starts that the account cannot be reached', () => {
    expect(screen.getByText(/can’t reach your account/)).toBeVisible();
  });

  it('can sign out and clear the phone only', async () => {
    await typeText('Type DELETE to confirm', 'DELETE');

    await pressButton('Sign out and clear this phone');

    expect({
      account: app.stores.sessionStore.getState().account,
      localCount: app.stores.tripStore.getRecords().size,
      serverCount: app.server.getDatabase(app.account.uid).trips.size,
    }).toEqual({ account: null, localCount: 0, serverCount: 1 });
  });
});

it('can clear a phone whose account another device has deleted', async () => {
  const app = await renderSignedIn({ trips: [createTestTrip()], initialUrl: '/settings' });
  app.server.getDatabase(app.account.uid).setHasDeletionMarker(true);
  await advanceTime();
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Sign out and clear this phone');

  expect(app.stores.tripStore.getRecords().size).toBe(0);
});
