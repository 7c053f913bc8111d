import { generateTrips } from '@/dev/generateTrips';
import { CloudError } from '@/lib/sync/cloudError';
import { authenticateWithConsent, syncDevices, waitForStatus } from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import {
  launchEmulatorDevice,
  launchSyncedPair,
  readServerDocuments,
  writeServerDocument,
} from './support/emulator';

const trip = createTestTrip({ title: 'Kyoto' });
let phone, tablet, credentials, uid;

function deleteAccount(device = phone, isRiskAccepted = false) {
  return device.deleteAccount(credentials.password, isRiskAccepted);
}

async function countServerDocuments() {
  const collections = await Promise.all(
    ['trips', 'settings', 'account'].map((name) => readServerDocuments(uid, name)),
  );
  const [tripCount, settingsCount, markerCount] = collections.map(({ length }) => length);
  return { tripCount, settingsCount, markerCount };
}

beforeEach(async () => {
  ({ phone, tablet, credentials, uid } = await launchSyncedPair({ trips: [trip] }));
});

it('deletes nothing when the password is wrong', async () => {
  await expect(phone.deleteAccount('wrong')).rejects.toThrow('invalidCredential');

  expect(await countServerDocuments()).toMatchObject({ tripCount: 1, markerCount: 0 });
});

it('leaves only the marker, even while another device uploads 1,500 trips', async () => {
  await phone.updateSettings({ theme: 'dark' });
  await syncDevices(phone);
  const device = await launchEmulatorDevice({ trips: generateTrips(1500, { today: TODAY }) });
  interceptRequests(device.client.cloud, 'writeTrips')
    .mockImplementationOnce((sendRequest) => sendRequest())
    .mockImplementationOnce((sendRequest) => deleteAccount().then(sendRequest));

  await authenticateWithConsent(device.stores, credentials);
  await device.stores.syncStore.syncNow();

  expect(await countServerDocuments()).toEqual({ tripCount: 0, settingsCount: 0, markerCount: 1 });
});

describe('after the deletion', () => {
  beforeEach(() => deleteAccount());

  it('signing in fails', async () => {
    await expect(phone.stores.accountActions.signIn(credentials)).rejects.toThrow(
      'invalidCredential',
    );
  });

  it('the phone keeps the trips with no owner', () => {
    expect(phone.listTrips()).toEqual([{ ...trip, ownerId: null }]);
  });

  it('Sync now on another device reports it', async () => {
    await tablet.stores.syncStore.syncNow();

    expect(tablet.getSyncState()).toMatchObject({ status: 'error', errorCode: 'accountDeleting' });
  });

  it('another device cannot remove the marker', async () => {
    await expect(tablet.stores.accountActions.cancelDeletion()).rejects.toThrow('sessionExpired');

    expect(await countServerDocuments()).toMatchObject({ tripCount: 0, markerCount: 1 });
  });

  it('another device can keep the trips with no account', async () => {
    await tablet.signOut('removeOwner');

    expect(tablet.listTrips()).toEqual([{ ...trip, ownerId: null }]);
  });
});

describe('on a new phone whose pull fails', () => {
  let device;

  beforeEach(async () => {
    device = await launchEmulatorDevice();
    interceptRequests(device.client.cloud, 'fetchChangedTrips').mockRejectedValue(
      new CloudError('offline'),
    );
    await device.stores.accountActions.signIn(credentials);
  });

  it('reports the risk', async () => {
    expect(await deleteAccount(device)).toEqual({ type: 'pullFailed' });
  });

  it('deletes nothing until the risk is accepted', async () => {
    await deleteAccount(device);

    expect(await countServerDocuments()).toMatchObject({ tripCount: 1, markerCount: 0 });
  });

  it('deletes the trips once the risk is accepted', async () => {
    await deleteAccount(device, true);

    expect(await readServerDocuments(uid)).toEqual([]);
  });
});

it('reports the risk of losing an unreadable trip', async () => {
  await writeServerDocument(`users/${uid}/trips/${trip.id}`, { formatVersion: 99 });

  expect(await deleteAccount()).toEqual({ type: 'unreadable', documentCount: 1 });
});

it('completes on a retry when the response to deleting the user was lost', async () => {
  jest.spyOn(phone.client.cloud, 'deleteUser').mockImplementationOnce(async (account) => {
    await tablet.client.cloud.deleteUser(account);
    throw new CloudError('offline');
  });
  await expect(deleteAccount()).rejects.toThrow('offline');

  expect(await deleteAccount()).toBeNull();
});

describe('after a deletion that failed at its last request', () => {
  beforeEach(async () => {
    jest.spyOn(phone.client.cloud, 'deleteUser').mockRejectedValueOnce(new CloudError('offline'));
    await expect(deleteAccount()).rejects.toThrow('offline');
  });

  it('a sign-in finds the marker', async () => {
    const device = await launchEmulatorDevice();

    await device.stores.accountActions.signIn(credentials);
    await waitForStatus(device, 'error');

    expect(device.getSyncState().errorCode).toBe('accountDeleting');
  });

  it('another device can finish it', async () => {
    expect(await deleteAccount(tablet)).toBeNull();
  });

  it('cancelling uploads the trips again', async () => {
    await phone.stores.accountActions.cancelDeletion();
    await syncDevices(phone);

    expect(await countServerDocuments()).toMatchObject({ tripCount: 1, markerCount: 0 });
  });
});
