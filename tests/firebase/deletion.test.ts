import { getTripKey } from '@/lib/storage/tripStorage';
import { disconnectDevice, reconnectDevice, syncDevices } from '@/tests/support/sync/device';
import { createTestTrip } from '@/tests/support/trips';

import { launchSyncedPair, readServerDocuments } from './support/emulator';

const trip = createTestTrip({ notes: 'Door code 4711' });

it('leaves no content of a deleted trip on the server', async () => {
  const { phone, uid } = await launchSyncedPair({ trips: [trip] });

  await phone.deleteTrip(trip);
  await syncDevices(phone);

  const [document] = await readServerDocuments(uid);
  expect(Object.keys(document).sort()).toEqual([
    'baseUpdatedAt',
    'deletedAt',
    'formatVersion',
    'syncedAt',
    'updatedAt',
  ]);
});

it('purges a deleted trip from the storage of both devices', async () => {
  const { phone, tablet } = await launchSyncedPair({ trips: [trip] });

  await phone.deleteTrip(trip);
  await syncDevices(phone, tablet);

  expect(await phone.services.storage.getItem(getTripKey(trip.id))).toBeNull();
  expect(await tablet.services.storage.getItem(getTripKey(trip.id))).toBeNull();
});

it('does not restore a deleted trip from an older offline edit', async () => {
  const { phone, tablet } = await launchSyncedPair({ trips: [trip], clockSkewMs: -1000 });
  await disconnectDevice(phone);
  await phone.saveTrip(trip, { title: 'Edited before the deletion' });
  await tablet.deleteTrip(trip);
  await syncDevices(tablet);

  await reconnectDevice(phone);
  await syncDevices(tablet);

  expect([phone.listTrips(), tablet.listTrips()]).toEqual([[], []]);
});

it('restores a deleted trip from a newer offline edit', async () => {
  const { phone, tablet } = await launchSyncedPair({ trips: [trip] });
  await disconnectDevice(phone);
  await tablet.deleteTrip(trip);
  await syncDevices(tablet);
  await phone.saveTrip(trip, { title: 'Edited after the deletion' });

  await reconnectDevice(phone);
  await syncDevices(tablet);

  expect(tablet.listTitles()).toEqual(['Edited after the deletion']);
});
