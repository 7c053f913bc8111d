import {
  disconnectDevice,
  reconnectDevice,
  registerDevice,
  syncDevices,
  waitForState,
  waitForStatus,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, launchSyncedPair, readServerDocuments } from './support/emulator';

const trip = createTestTrip({ title: 'Original' });

describe('acceptance check 11: offline sync', () => {
  it('goes from offline to syncing to idle, and a second device shows the edit', async () => {
    const { phone, tablet, uid } = await launchSyncedPair({ trips: [trip] });
    await disconnectDevice(phone);
    const statuses = new Set();
    phone.stores.syncStore.subscribe(({ status }) => statuses.add(status));
    await phone.saveTrip(trip, { title: 'Edited in the air' });
    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Original' }]);

    phone.setAirplaneMode(false);
    await waitForStatus(phone, 'idle');
    await waitForState(tablet.stores.tripStore, ({ trips }) => trips[0].title !== 'Original');

    expect([...statuses]).toEqual(['offline', 'syncing', 'idle']);
    expect(tablet.listTitles()).toEqual(['Edited in the air']);
  });
});

it('reports offline when the connection is cut but the network monitor says online', async () => {
  const { phone } = await launchSyncedPair();
  phone.client.setIsConnected(false);

  await phone.saveTrip(trip);
  await phone.stores.syncStore.syncNow();

  expect(phone.getSyncState()).toMatchObject({ status: 'offline', pendingCount: 1 });
});

it('uploads an edit that was queued before a restart', async () => {
  const { phone, uid } = await launchSyncedPair({ trips: [trip] });
  await disconnectDevice(phone);
  await phone.saveTrip(trip, { title: 'Queued' });

  await phone.restartApp();
  await reconnectDevice(phone);

  expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Queued' }]);
});

it('delivers an edit made a day before the other device last synced', async () => {
  const { phone, tablet } = await launchSyncedPair({ trips: [trip] });
  await disconnectDevice(phone);
  phone.clockSkewMs = -86_400_000;
  await phone.saveTrip(trip, { title: 'Uploaded late' });
  phone.clockSkewMs = 0;
  await syncDevices(tablet);

  await reconnectDevice(phone);
  await syncDevices(tablet);

  expect(tablet.listTitles()).toEqual(['Uploaded late']);
});

it('keeps the cursor when a pull cannot reach Firestore', async () => {
  const { credentials } = await launchSyncedPair({ trips: [trip] });
  const device = await launchEmulatorDevice();
  device.client.firestoreProxy.setMode('cut');

  await device.stores.accountActions.signIn(credentials);
  await waitForStatus(device, 'offline');

  expect(device.getSession()).toMatchObject({ cursor: 0, lastSyncedAt: null });
});

it('times out a write whose connection is cut, then retries it', async () => {
  const phone = await launchEmulatorDevice();
  const writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
  await registerDevice(phone);
  writeTrips.mockImplementationOnce((sendRequest) => {
    phone.client.setIsConnected(false);
    return sendRequest();
  });

  await phone.saveTrip(trip);
  await waitForStatus(phone, 'offline');
  await reconnectDevice(phone);

  expect(await readServerDocuments(phone.getSession().account.uid)).toMatchObject([
    { title: 'Original' },
  ]);
});
