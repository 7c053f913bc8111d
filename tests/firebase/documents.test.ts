import { createPendingMarker } from '@/lib/storage/localRecord';
import { getTripKey } from '@/lib/storage/tripStorage';
import { TRIP_LIMITS } from '@/lib/trips/trip';
import { signInDevice, syncDevices, waitForState } from '@/tests/support/sync/device';
import { createTestTrip } from '@/tests/support/trips';

import {
  launchEmulatorDevice,
  launchSyncedPair,
  readServerDocuments,
  writeServerDocument,
} from './support/emulator';

const trip = createTestTrip({ title: 'Kyoto', notes: 'Rail pass', lat: 35.01, lng: 135.77 });

describe('trips', () => {
  it('sync at the largest size that the editor accepts, all in emoji', async () => {
    const { phone, tablet } = await launchSyncedPair();
    const content = {
      title: '🌸'.repeat(TRIP_LIMITS.titleLength),
      location: '🌸'.repeat(TRIP_LIMITS.locationLength),
      notes: '🌸'.repeat(TRIP_LIMITS.notesLength),
      highlights: Array(TRIP_LIMITS.highlightCount).fill('🌸'.repeat(TRIP_LIMITS.highlightLength)),
      emoji: '👩🏻‍❤️‍💋‍👨🏿',
      lat: -90,
      lng: 180,
    };

    // The second save is an update, for which the rules evaluate more expressions.
    for (const color of ['#000000', '#FFFFFF']) {
      await phone.saveTrip(trip, { ...content, color });
      expect(await phone.stores.syncStore.syncNow()).toBe(true);
    }
    await syncDevices(tablet);

    expect(tablet.listTrips()).toMatchObject([{ ...content, color: '#FFFFFF' }]);
  });

  it('keep their notes and pin when a second device edits only the title', async () => {
    const { phone, tablet } = await launchSyncedPair({ trips: [trip] });

    await tablet.saveTrip(tablet.listTrips()[0], { title: 'Osaka' });
    await syncDevices(tablet, phone);

    const expected = [{ title: 'Osaka', notes: 'Rail pass', lat: 35.01, lng: 135.77 }];
    expect([phone.listTrips(), tablet.listTrips()]).toMatchObject([expected, expected]);
  });

  it('sync with a stored lone surrogate replaced', async () => {
    const { tablet } = await launchSyncedPair({ trips: [{ ...trip, notes: 'Half \uD83C' }] });

    expect(tablet.listTrips()).toMatchObject([{ notes: 'Half \uFFFD' }]);
  });

  it('sync past an invalid server document, which is reported', async () => {
    const { phone, tablet, uid } = await launchSyncedPair();
    const invalidTrip = createTestTrip({ ownerId: uid, countryCode: 'ZZ' });
    await writeServerDocument(`users/${uid}/trips/${invalidTrip.id}`, invalidTrip);

    await phone.saveTrip(trip);
    await syncDevices(phone, tablet);

    expect(tablet.listTitles()).toEqual(['Kyoto']);
    expect(tablet.getSession().skippedIds).toEqual([invalidTrip.id]);
  });

  it('sync past a record that the rules refuse, which stays queued with status error', async () => {
    const { phone, uid } = await launchSyncedPair();
    const refusedTrip = createTestTrip({ title: 'x'.repeat(500) });
    const writes = [refusedTrip, trip].map((value) => ({ value, pending: createPendingMarker() }));

    await phone.stores.tripStore.applyChanges(() => ({ writes, purgedIds: [] }));
    await phone.stores.syncStore.syncNow();

    expect(phone.getSyncState()).toMatchObject({ status: 'error', pendingCount: 1 });
    expect(await readServerDocuments(uid)).toMatchObject([{ title: 'Kyoto' }]);
  });

  it('are repaired from the server when the local record is corrupt', async () => {
    const { phone } = await launchSyncedPair({ trips: [trip] });
    await phone.stores.sessionStore.updateDocument((session) => ({
      ...session,
      cursor: Date.now(),
    }));
    phone.services.storage.values.set(getTripKey(trip.id), '{"formatVersion":1,"val');

    await phone.restartApp();
    await syncDevices(phone);

    expect(phone.listTitles()).toEqual(['Kyoto']);
  });
});

describe('settings', () => {
  it('reach a second device without any action there', async () => {
    const { phone, tablet } = await launchSyncedPair();

    await phone.stores.settingsStore.updateSettings({ theme: 'dark' });
    await waitForState(tablet.stores.settingsStore, ({ value }) => value.updatedAt > 0);

    expect(tablet.getSettings().theme).toBe('dark');
  });

  it('are not replaced by the defaults of a new device', async () => {
    const { phone, credentials, uid } = await launchSyncedPair();
    await phone.stores.settingsStore.updateSettings({ weekStart: 'sun' });
    await syncDevices(phone);
    const device = await launchEmulatorDevice();

    await signInDevice(device, credentials);

    expect(device.getSettings().weekStart).toBe('sun');
    expect(await readServerDocuments(uid, 'settings')).toMatchObject([{ weekStart: 'sun' }]);
  });
});
