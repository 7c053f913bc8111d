import { delay } from 'es-toolkit';

import { createPendingMarker } from '@/lib/storage/localRecord';
import { getTripKey } from '@/lib/storage/tripStorage';
import { getBackoffDelayMs } from '@/lib/sync/timing';
import { TRIP_LIMITS } from '@/lib/trips/trip';
import {
  disconnectDevice,
  reconnectDevice,
  signInDevice,
  syncDevices,
  waitForState,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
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
      departureTime: '23:59',
      additionalStops: Array(TRIP_LIMITS.additionalStopCount).fill({
        countryCode: null,
        location: '🌸'.repeat(TRIP_LIMITS.locationLength),
        lat: 1,
        lng: 2,
        arrivalDate: trip.startDate,
      }),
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

  it('are not resent before the backoff delay when the rules refuse them', async () => {
    const { phone } = await launchSyncedPair({ trips: [trip] });
    const writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
    await phone.restartApp();
    await syncDevices(phone);
    const record = { value: createTestTrip({ title: '' }), pending: createPendingMarker() };
    await phone.stores.tripStore.applyChanges(() => ({ writes: [record], purgedIds: [] }));
    await phone.stores.syncStore.syncNow();
    writeTrips.mockClear();

    await delay(getBackoffDelayMs(1) / 2);

    expect(writeTrips).not.toHaveBeenCalled();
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

describe('a trip whose server document has a newer format', () => {
  let phone, uid;

  function writeNewerTrip() {
    const fields = { ...trip, ownerId: uid, notes: 'Newer notes', formatVersion: 99 };
    return writeServerDocument(`users/${uid}/trips/${trip.id}`, fields);
  }

  beforeEach(async () => {
    ({ phone, uid } = await launchSyncedPair({ trips: [trip] }));
  });

  it('is read-only', async () => {
    await writeNewerTrip();
    await syncDevices(phone);

    await expect(phone.editTrip(trip, { color: '#000000' })).rejects.toThrow('cannot read');
  });

  it('is not overwritten by an edit that was already queued', async () => {
    await disconnectDevice(phone);
    await phone.editTrip(trip, { color: '#000000' });
    await writeNewerTrip();

    await reconnectDevice(phone);

    expect(await readServerDocuments(uid)).toMatchObject([{ notes: 'Newer notes' }]);
  });
});

describe('settings', () => {
  it('are not overwritten when they have a newer format', async () => {
    const { phone, uid } = await launchSyncedPair();
    await writeServerDocument(`users/${uid}/settings/main`, { formatVersion: 99, updatedAt: 0 });

    await phone.updateSettings({ theme: 'dark' });
    await syncDevices(phone);

    expect(await readServerDocuments(uid, 'settings')).toMatchObject([{ formatVersion: 99 }]);
  });

  it('carry the hemisphere, visited countries and stay limits', async () => {
    const { phone, tablet } = await launchSyncedPair();
    const limit = {
      name: 'Tax year',
      countries: { GB: null, HR: '2023-01-01' },
      maxDayCount: 182,
      window: { type: 'yearly', startMonthDay: '04-06' },
      excludedTripIds: [trip.id],
    };
    const changes = {
      hemisphere: 'south',
      visitedCountries: { GR: 2009, PE: null },
      stayLimits: { [trip.id]: limit },
    };

    await phone.updateSettings(changes);
    await syncDevices(phone, tablet);

    expect(tablet.getSettings()).toMatchObject(changes);
  });

  it('lose a removed entry on the server', async () => {
    const { phone, uid } = await launchSyncedPair();
    await phone.updateSettings({ visitedCountries: { GR: 2009, PE: null } });
    await syncDevices(phone);

    await phone.updateSettings({ visitedCountries: { PE: null } });
    await syncDevices(phone);

    const [{ visitedCountries }] = await readServerDocuments(uid, 'settings');
    expect(visitedCountries).toEqual({ PE: null });
  });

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
