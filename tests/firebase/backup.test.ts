import { getTripKey } from '@/lib/storage/tripStorage';
import { deleteAllData } from '@/store/deleteAllData';
import { createTestBackup } from '@/tests/support/backups';
import {
  disconnectDevice,
  reconnectDevice,
  signInDevice,
  syncDevices,
} from '@/tests/support/sync/device';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, launchSyncedPair, readServerDocuments } from './support/emulator';

const trip = createTestTrip({ title: 'In the backup' });
const backup = createTestBackup([trip]);
let phone, tablet, credentials, uid;

beforeEach(async () => {
  ({ phone, tablet, credentials, uid } = await launchSyncedPair({ trips: [trip] }));
});

describe('restoring an old backup', () => {
  it('before signing in overwrites no newer edit', async () => {
    await phone.saveTrip(trip, { title: 'Newer' });
    await syncDevices(phone);
    const device = await launchEmulatorDevice();

    await device.stores.backupStore.restoreBackup(backup);
    await signInDevice(device, credentials);

    expect(device.listTitles()).toEqual(['Newer']);
    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Newer' }]);
  });

  it('signed in but before the first pull overwrites no newer edit', async () => {
    await phone.saveTrip(trip, { title: 'Newer' });
    await syncDevices(phone);
    const device = await launchEmulatorDevice();
    device.services.network.setIsOnline(false);
    await device.stores.accountActions.signIn(credentials);

    await device.stores.backupStore.restoreBackup(backup);
    await reconnectDevice(device);

    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Newer' }]);
  });

  it('while signed in brings back a deleted trip on every device', async () => {
    await tablet.deleteTrip(trip);
    await syncDevices(tablet);

    await phone.stores.backupStore.restoreBackup(backup);
    await syncDevices(phone, tablet);

    expect([phone.listTitles(), tablet.listTitles()]).toEqual([
      ['In the backup'],
      ['In the backup'],
    ]);
  });
});

describe('Delete all data', () => {
  it('deletes the trips and settings on every device, after an offline restart too', async () => {
    await phone.stores.settingsStore.updateSettings({ theme: 'dark' });
    await syncDevices(phone, tablet);
    await disconnectDevice(phone);

    await deleteAllData(phone.stores, phone.services);
    await phone.restartApp();
    await reconnectDevice(phone);
    await syncDevices(tablet);

    expect([tablet.listTrips(), tablet.getSettings().theme]).toEqual([[], 'system']);
  });

  it('writes a tombstone for a trip whose local record is unreadable', async () => {
    phone.services.storage.values.set(getTripKey(trip.id), '{"formatVersion":99}');
    await phone.restartApp();

    await deleteAllData(phone.stores, phone.services);
    await syncDevices(phone);

    expect(await readServerDocuments(uid)).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  it('leaves the account alone while signed out', async () => {
    await phone.signOut('keepTrips');

    await deleteAllData(phone.stores, phone.services);
    await signInDevice(phone, credentials);

    expect(phone.listTitles()).toEqual(['In the backup']);
  });
});
