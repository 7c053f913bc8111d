import { createTestBackup } from '@/tests/support/backups';
import {
  disconnectDevice,
  reconnectDevice,
  registerDevice,
  signInDevice,
  syncDevices,
} from '@/tests/support/sync/device';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, launchSyncedPair, readServerDocuments } from './support/emulator';

const trip = createTestTrip({ title: 'In the backup', notes: 'Old notes' });
const backup = createTestBackup([trip]);

it('keeps the newer notes of a device that signs in after another restored its old backup', async () => {
  const phone = await launchEmulatorDevice({ trips: [trip] });
  await phone.editTrip(trip, { notes: 'New notes' });
  const tablet = await launchEmulatorDevice();
  const credentials = await registerDevice(tablet);
  await tablet.stores.backupStore.restoreBackup(backup);
  await syncDevices(tablet);

  await signInDevice(phone, credentials);
  await syncDevices(tablet);

  expect([phone, tablet].map((device) => device.listTrips()[0].notes)).toEqual([
    'New notes',
    'New notes',
  ]);
});

describe('an old backup overwrites no newer edit in the account', () => {
  let phone, tablet, credentials, uid;

  beforeEach(async () => {
    ({ phone, tablet, credentials, uid } = await launchSyncedPair({ trips: [trip] }));
    await phone.editTrip(trip, { title: 'Newer' });
    await syncDevices(phone, tablet);
  });

  it('when it is restored before signing in', async () => {
    const device = await launchEmulatorDevice();

    await device.stores.backupStore.restoreBackup(backup);
    await signInDevice(device, credentials);

    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Newer' }]);
  });

  it('when it is restored over a deletion that has not synced', async () => {
    await disconnectDevice(tablet);
    await tablet.stores.sessionStore.updateDocument((session) => ({
      ...session,
      cursor: Date.now(),
    }));
    await tablet.deleteTrip(trip);

    await tablet.stores.backupStore.restoreBackup(backup);
    await reconnectDevice(tablet);

    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Newer' }]);
  });
});

describe('a backup that was made before Delete all data', () => {
  let phone, tablet, credentials, fullBackup;

  async function restoreSignedOut() {
    const device = await launchEmulatorDevice();
    await device.stores.backupStore.restoreBackup(fullBackup);
    await signInDevice(device, credentials);
  }

  async function restoreOffline() {
    await disconnectDevice(phone);
    await phone.stores.backupStore.restoreBackup(fullBackup);
    await reconnectDevice(phone);
  }

  beforeEach(async () => {
    const trips = [trip, createTestTrip(), createTestTrip()];
    ({ phone, tablet, credentials } = await launchSyncedPair({ trips }));
    await phone.updateSettings({ visitedCountries: { GR: 2009 } });
    fullBackup = createTestBackup(trips, { settings: phone.getSettings() });
    await phone.deleteAllData();
    await syncDevices(phone);
  });

  describe.each([
    ['on a signed-out phone that then signs in', restoreSignedOut],
    ['on an offline phone', restoreOffline],
  ])('and is restored %s', (_, restoreBackup) => {
    beforeEach(async () => {
      await restoreBackup();
      await syncDevices(tablet);
    });

    it('brings back the trips', () => {
      expect(tablet.listTrips()).toHaveLength(3);
    });

    it('brings back the visited countries', () => {
      expect(tablet.getSettings().visitedCountries).toEqual({ GR: 2009 });
    });
  });
});
