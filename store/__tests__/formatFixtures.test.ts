import { readFileSync } from 'node:fs';

import { omit } from 'es-toolkit';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { parseBackup } from '@/lib/backup/parseBackup';
import { pickTextFile } from '@/lib/files/pickTextFile';
import { parseSettingsDocument, parseTripDocument } from '@/lib/sync/serverDocuments';
import firestoreFixture from '@/tests/fixtures/firestore-format-2.json';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { NOW } from '@/tests/support/trips';

// The fixtures stand for data on users' phones, so they must never be edited. The storage and backup
// fixtures of one format hold the same trips and settings.

function readFixture(name, formatVersion) {
  return readFileSync(`tests/fixtures/${name}-format-${formatVersion}.json`, 'utf8');
}

/** A restore sets `updatedAt` to its own time. */
function omitUpdatedAt(value) {
  return omit(value, ['updatedAt']);
}

function loadStorageFixture(formatVersion) {
  const values = new Map(Object.entries(JSON.parse(readFixture('storage', formatVersion))));
  return launchStores(createTestServices({ storage: createInMemoryStorage(values) }));
}

async function restoreBackupFixture(formatVersion) {
  const services = createTestServices();
  services.files.selectFile(readFixture('backup', formatVersion));
  const { backup } = await parseBackup(await pickTextFile(services.files));
  await (await launchStores(services)).backupStore.restoreBackup(backup);
  return launchStores(services);
}

beforeAll(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe.each([
  ['storage', 1, loadStorageFixture],
  ['backup', 1, restoreBackupFixture],
  ['storage', 2, loadStorageFixture],
  ['backup', 2, restoreBackupFixture],
])('%s format %i', (_, formatVersion, loadFixture) => {
  const expected = JSON.parse(readFixture('backup', formatVersion));

  it('loads every trip field', async () => {
    const { tripStore } = await loadFixture(formatVersion);

    expect(tripStore.getState().trips).toMatchObject(expected.trips.map(omitUpdatedAt));
  });

  it('loads the settings', async () => {
    const { settingsStore } = await loadFixture(formatVersion);

    expect(settingsStore.getState().value).toMatchObject(omitUpdatedAt(expected.settings));
  });

  it('loads the time of the last backup', async () => {
    const { backupStore } = await loadFixture(formatVersion);

    expect(backupStore.getState().lastBackupAt).toBe(expected.createdAt);
  });
});

it('loads the owners, tombstones and pending markers of storage format 1', async () => {
  const { tripStore } = await loadStorageFixture(1);

  expect([...tripStore.getRecords().values()]).toMatchObject([
    { value: { ownerId: null }, pending: { serverUpdatedAt: 0 } },
    { value: { ownerId: 'account-1' }, pending: null },
    { value: { deletedAt: 1_804_000_000_000 }, pending: { serverUpdatedAt: 1_800_000_000_000 } },
  ]);
});

it('loads the session of storage format 1', async () => {
  const { sessionStore } = await loadStorageFixture(1);

  expect(sessionStore.getState()).toMatchObject({
    account: { uid: 'account-1', email: 'ada@example.com' },
    clockOffsetMs: -45_000,
  });
});

it('loads the conflicts and tombstones of storage format 2', async () => {
  const { tripStore } = await loadStorageFixture(2);

  expect([...tripStore.getRecords().values()]).toMatchObject([
    { conflicts: [{ group: 'notes', fields: { notes: 'Cabin 4711' } }] },
    { value: { deletedAt: expect.any(Number) } },
  ]);
});

it.each([
  ['a trip', parseTripDocument, firestoreFixture.trips[0]],
  ['the settings', parseSettingsDocument, firestoreFixture.settings],
])('parses every field of %s in Firestore format 2', (_, parseDocument, document) => {
  expect(parseDocument(document, 'user-1')).toMatchObject(
    omit(document.fields, ['formatVersion', 'baseUpdatedAt']),
  );
});
