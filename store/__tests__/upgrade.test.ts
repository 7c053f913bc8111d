import { range } from 'es-toolkit';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { parseBackup } from '@/lib/backup/parseBackup';
import { createAppStores, isUpdateRequired, loadAppStores } from '@/store/appStores';
import fixture from '@/tests/fixtures/release-1.0.0.json';
import { createFaultyStorage } from '@/tests/support/faultyStorage';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';

// Version 1.0.0 wrote the fixture on a signed-in phone with unsynced changes. Never edit it.

const { trips: expectedTrips, settings: expectedSettings } = JSON.parse(fixture.backupText);

function createServices(storedValues = {}) {
  const values = new Map(Object.entries({ ...fixture.signedInStorage, ...storedValues }));
  return createTestServices({ storage: createInMemoryStorage(values) });
}

describe('the storage of version 1.0.0', () => {
  let stores;

  beforeEach(async () => {
    stores = await launchStores(createServices());
  });

  it('opens with every trip field', () => {
    expect(stores.tripStore.getState().trips).toMatchObject(expectedTrips);
  });

  it('opens with the defaults of the new trip fields', () => {
    expect(stores.tripStore.getState().trips[0]).toMatchObject({
      departureTime: null,
      additionalStops: [],
    });
  });

  it('opens with the queued edits and the queued deletion', () => {
    const pendingRecords = [...stores.tripStore.getRecords().values()].filter(
      ({ pending }) => pending,
    );

    expect(pendingRecords.map(({ value }) => value.title ?? 'tombstone')).toEqual([
      'Lima',
      'tombstone',
      'Interrail with Sam',
      'Nairobi',
    ]);
  });

  it('opens with the queued settings', () => {
    expect(stores.settingsStore.getState()).toMatchObject({
      value: expectedSettings,
      pending: { serverFieldUpdatedAt: null },
    });
  });

  it('opens signed in, with the cursor reset', () => {
    expect(stores.sessionStore.getState()).toMatchObject({
      account: { uid: 'user-1', email: 'ada@example.com' },
      cursor: 0,
    });
  });
});

it('gives the settings to the account whose trips version 1.0.0 kept at sign-out', async () => {
  const { settingsStore } = await launchStores(
    createServices({ 'daybound:session': fixture.signedOutSession }),
  );

  await settingsStore.updateSettings({ visitedCountries: { GR: null } });

  expect(settingsStore.getState().ownerId).toBe('user-1');
});

it('parses every field of a backup from version 1.0.0', async () => {
  const { backup } = await parseBackup({
    success: true,
    fileName: 'backup.json',
    text: fixture.backupText,
  });

  expect(backup).toMatchObject({ trips: expectedTrips, settings: expectedSettings });
});

it.each(range(10))(
  'opens every trip after the first launch is killed at storage call %i',
  async (faultIndex) => {
    const services = createServices();
    const storage = createFaultyStorage(services.storage, {
      faultIndex,
      faultType: 'interruption',
      seed: 1,
    });
    const stores = createAppStores({ ...services, storage });
    async function runFirstLaunch() {
      await loadAppStores(stores);
      await stores.sessionStore.updateDocument((session) => ({ ...session, cursor: 1 }));
      await stores.settingsStore.updateSettings({ hemisphere: 'south' });
      for (const trip of stores.tripStore.getState().trips)
        await stores.tripStore.saveTrip(trip.id, trip);
    }

    await expect(runFirstLaunch()).rejects.toThrow('interruption');

    const { trips } = (await launchStores(services)).tripStore.getState();
    expect(trips).toMatchObject(
      expectedTrips.map((trip) => ({ ...trip, updatedAt: expect.any(Number) })),
    );
  },
);

describe.each([
  ['daybound:settings', 'settingsStore'],
  ['daybound:session', 'sessionStore'],
])('%s in a newer format', (key, storeName) => {
  const text = '{"formatVersion":99}';

  it('requires an update', async () => {
    expect(isUpdateRequired(await launchStores(createServices({ [key]: text })))).toBe(true);
  });

  it('is never overwritten', async () => {
    const services = createServices({ [key]: text });
    const store = (await launchStores(services))[storeName];

    await expect(store.updateDocument((value) => ({ ...value }))).rejects.toThrow('cannot read');

    expect(services.storage.values.get(key)).toBe(text);
  });
});
