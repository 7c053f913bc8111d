import { getTripKey } from '@/lib/storage/tripStorage';
import {
  disconnectDevice,
  reconnectDevice,
  signInDevice,
  syncDevices,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

import { launchSyncedPair, readServerDocuments, writeServerDocument } from './support/emulator';

const TOMBSTONE = { deletedAt: expect.any(Number) };
const trip = createTestTrip({ title: 'Kyoto' });
let phone, tablet, credentials, uid;

beforeEach(async () => {
  ({ phone, tablet, credentials, uid } = await launchSyncedPair({ trips: [trip] }));
});

it('resolves once the server has the tombstones', async () => {
  await phone.deleteAllData();

  expect(await readServerDocuments(uid)).toMatchObject([TOMBSTONE]);
});

it('deletes the trips on every device', async () => {
  await phone.deleteAllData();
  await syncDevices(phone, tablet);

  expect([phone.listTrips(), tablet.listTrips()]).toEqual([[], []]);
});

it('leaves no country code on the server or on any device', async () => {
  await phone.updateSettings({ visitedCountries: { GR: 2009 } });
  await syncDevices(phone, tablet);

  await phone.deleteAllData();
  await syncDevices(phone, tablet);

  const copies = [
    await readServerDocuments(uid, 'settings'),
    phone.getSettings(),
    tablet.getSettings(),
  ];
  expect(JSON.stringify(copies)).not.toContain('GR');
});

it('deletes a trip that another device edits during the deletion', async () => {
  interceptRequests(phone.client.cloud, 'writeTrips').mockImplementationOnce(
    async (sendRequest) => {
      await tablet.editTrip(trip, { title: 'Osaka' });
      await syncDevices(tablet);
      return sendRequest();
    },
  );

  await phone.deleteAllData();

  expect(await readServerDocuments(uid)).toMatchObject([TOMBSTONE]);
});

it('deletes a trip that is unreadable on the phone and on the server', async () => {
  await writeServerDocument(`users/${uid}/trips/${trip.id}`, { ...trip, formatVersion: 99 });
  phone.services.storage.values.set(getTripKey(trip.id), '{"formatVersion":99}');
  await phone.restartApp();

  await phone.deleteAllData();

  expect(await readServerDocuments(uid)).toMatchObject([TOMBSTONE]);
});

it('keeps older visited countries that a later sign-in adds to the account', async () => {
  await tablet.signOut('removeTrips');
  await tablet.updateSettings({ visitedCountries: { PE: null } });
  await phone.deleteAllData();

  await signInDevice(tablet, credentials);

  expect(tablet.getSettings().visitedCountries).toEqual({ PE: null });
});

it('leaves the account alone while signed out', async () => {
  await phone.signOut('keepTrips');

  await phone.deleteAllData();
  await signInDevice(phone, credentials);

  expect(phone.listTitles()).toEqual(['Kyoto']);
});

it('queues nothing offline, so a later trip survives a clock that is set back', async () => {
  await disconnectDevice(phone);
  await expect(phone.deleteAllData()).rejects.toThrow('offline');
  phone.clockSkewMs = -3_600_000;

  await tablet.saveTrip(createTestTrip({ title: 'Later' }));
  await syncDevices(tablet);
  await reconnectDevice(phone);

  expect(phone.listTitles()).toEqual(['Kyoto', 'Later']);
});
