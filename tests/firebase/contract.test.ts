import { chunk } from 'es-toolkit';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createSettingsWrite, createTripWrite } from '@/lib/sync/serverDocuments';
import { toMilliseconds } from '@/lib/sync/timing';
import { createCredentials } from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createTestTrip } from '@/tests/support/trips';

import { createEmulatorClient } from './support/emulator';

function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

describe.each([
  ['the Firebase adapter', createEmulatorClient],
  ['the in-memory fake', () => createFakeClient()],
])('%s', (_, createClient) => {
  let client, cloud, credentials, account, connection, trip;

  async function fetchFields(id) {
    return (await connection.fetchTrips([id]))[0]?.fields;
  }

  function writeTrips(values, baseUpdatedAt = 0) {
    return connection.writeTrips(values.map((value) => createTripWrite(value, baseUpdatedAt)));
  }

  function fetchPage(cursor, lastPosition = null) {
    return connection.fetchChangedTrips({ cursor, lastPosition, pageSize: 500 });
  }

  beforeEach(async () => {
    client = await createClient();
    cloud = client.cloud;
    credentials = createCredentials();
    account = await cloud.createAccount(credentials);
    connection = cloud.openConnection(account);
    trip = createTestTrip({ ownerId: account.uid, updatedAt: 1000 });
  });

  it('signs in to a created account', async () => {
    await cloud.signOut();

    expect(await cloud.signIn(credentials)).toEqual(account);
  });

  it.each([{ password: 'wrong' }, { email: 'unknown@daybound.test' }])(
    'refuses to sign in with %j',
    (changes) => expectErrorCode(cloud.signIn({ ...credentials, ...changes }), 'invalidCredential'),
  );

  it('refuses a second account with one address', () =>
    expectErrorCode(cloud.createAccount(credentials), 'emailInUse'));

  it('refuses to reauthenticate with a wrong password', () =>
    expectErrorCode(cloud.reauthenticate(account, 'wrong'), 'invalidCredential'));

  it('refuses to sign in to a deleted user', async () => {
    await cloud.deleteUser(account);

    await expectErrorCode(cloud.signIn(credentials), 'invalidCredential');
  });

  it('returns the server time, rounded down to a second', async () => {
    const startTime = Date.now();

    const serverTime = await connection.fetchServerTime(true);

    expect(serverTime).toBeGreaterThan(startTime - 1000);
    expect(serverTime).toBeLessThanOrEqual(Date.now());
  });

  it('reports an expired session after sign-out', async () => {
    await cloud.signOut();

    await expectErrorCode(connection.fetchServerTime(false), 'sessionExpired');
  });

  it('returns the fields of a written trip', async () => {
    await writeTrips([trip]);

    expect(await fetchFields(trip.id)).toEqual({ ...trip, formatVersion: 2, baseUpdatedAt: 0 });
  });

  it('replaces a trip with a bare tombstone', async () => {
    await writeTrips([trip]);

    await writeTrips([{ id: trip.id, updatedAt: 2000, deletedAt: 2000 }], 1000);

    expect(await fetchFields(trip.id)).toEqual({
      updatedAt: 2000,
      deletedAt: 2000,
      formatVersion: 2,
      baseUpdatedAt: 1000,
    });
  });

  it('denies a whole batch that holds a stale base version', async () => {
    const otherTrip = createTestTrip({ ownerId: account.uid });
    await writeTrips([trip]);

    await expectErrorCode(
      writeTrips([otherTrip, { ...trip, updatedAt: 2000 }]),
      'permissionDenied',
    );

    expect(await fetchFields(otherTrip.id)).toBeUndefined();
  });

  it('denies a value from 6 minutes in the future', () =>
    expectErrorCode(
      writeTrips([{ ...trip, updatedAt: Date.now() + 360_000 }]),
      'permissionDenied',
    ));

  it('returns only the trips written after the cursor', async () => {
    await writeTrips([trip]);
    const syncedAt = toMilliseconds((await connection.fetchTrips([trip.id]))[0].syncedAt);

    expect((await fetchPage(syncedAt - 1)).documents).toHaveLength(1);
    expect((await fetchPage(syncedAt + 1)).documents).toHaveLength(0);
  });

  it('continues a page inside a batch that shares one syncedAt', async () => {
    const tombstones = Array.from({ length: 520 }, () => createTestTrip({ deletedAt: 1000 }));
    for (const batch of chunk(tombstones, 200)) await writeTrips(batch);

    const firstPage = await fetchPage(0);
    const lastPage = await fetchPage(0, firstPage.documents.at(-1));

    const ids = [...firstPage.documents, ...lastPage.documents].map(({ id }) => id);
    expect(ids).toEqual(tombstones.map(({ id }) => id));
    expect(lastPage.isLastPage).toBe(true);
  });

  it('returns written settings', async () => {
    const settings = { ...DEFAULT_SETTINGS, updatedAt: 1000 };

    await connection.writeSettings(createSettingsWrite(settings, 0));

    expect((await connection.fetchSettings()).fields).toMatchObject(settings);
  });

  it('deletes all documents', async () => {
    await writeTrips([trip]);
    await connection.writeSettings(createSettingsWrite(DEFAULT_SETTINGS, 0));
    await connection.writeDeletionMarker();

    await connection.deleteAllDocuments(200);

    expect(await fetchFields(trip.id)).toBeUndefined();
    expect(await connection.fetchSettings()).toBeNull();
  });

  it('deletes no trip without the deletion marker', async () => {
    await writeTrips([trip]);

    await expectErrorCode(connection.deleteAllDocuments(200), 'deletionCancelled');

    expect(await fetchFields(trip.id)).toBeDefined();
  });

  it('denies a write while the deletion marker exists', async () => {
    await connection.writeDeletionMarker();

    await expectErrorCode(writeTrips([trip]), 'permissionDenied');
  });

  it('finds no deletion marker after its removal', async () => {
    await connection.writeDeletionMarker();

    await connection.removeDeletionMarker();

    expect(await connection.checkHasDeletionMarker()).toBe(false);
  });

  it('notifies a watcher of a write', async () => {
    const onChange = jest.fn();
    connection.watchChanges(onChange);
    await fetchPage(0);
    const notification = new Promise((resolve) => onChange.mockImplementation(() => resolve(true)));

    await writeTrips([trip]);

    expect(await notification).toBe(true);
  });

  it('rejects an offline pull instead of returning no trips', async () => {
    client.setIsConnected(false);

    await expectErrorCode(fetchPage(0), 'offline');
  });

  it('rejects an offline sign-in', async () => {
    client.setIsConnected(false);

    await expectErrorCode(cloud.signIn(credentials), 'offline');
  });

  it('rejects a write after the connection is closed', async () => {
    await connection.close();

    await expectErrorCode(writeTrips([trip]), 'serverError');
  });
});
