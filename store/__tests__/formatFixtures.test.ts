import { readFileSync } from 'node:fs';

import { omit } from 'es-toolkit';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { parseBackup } from '@/lib/backup/parseBackup';
import { pickTextFile } from '@/lib/files/pickTextFile';
import backupFixture from '@/tests/fixtures/backup-format-1.json';
import storageFixture from '@/tests/fixtures/storage-format-1.json';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';

// The fixtures stand for data on users' phones, so they must never be edited. Both hold the
// same two trips and the same settings.

/** A restore sets `updatedAt` to its own time. */
function omitUpdatedAt(value) {
  return omit(value, ['updatedAt']);
}

function loadStorageFixture() {
  const storage = createInMemoryStorage(new Map(Object.entries(storageFixture)));
  return launchStores(createTestServices({ storage }));
}

async function restoreBackupFixture() {
  const services = createTestServices();
  services.files.selectFile(readFileSync('tests/fixtures/backup-format-1.json'));
  const { backup } = await parseBackup(await pickTextFile(services.files));
  await (await launchStores(services)).backupStore.restoreBackup(backup);
  return launchStores(services);
}

describe.each([
  ['storage format 1', loadStorageFixture],
  ['backup format 1', restoreBackupFixture],
])('%s', (_, loadFixture) => {
  it('loads every trip field', async () => {
    const { tripStore } = await loadFixture();

    expect(tripStore.getState().trips).toMatchObject(backupFixture.trips.map(omitUpdatedAt));
  });

  it('loads the settings', async () => {
    const { settingsStore } = await loadFixture();

    expect(settingsStore.getState().value).toMatchObject(omitUpdatedAt(backupFixture.settings));
  });

  it('loads the time of the last backup', async () => {
    const { backupStore } = await loadFixture();

    expect(backupStore.getState().lastBackupAt).toBe(backupFixture.createdAt);
  });
});

it('loads the owners, tombstones and pending markers of storage format 1', async () => {
  const { tripStore } = await loadStorageFixture();

  expect([...tripStore.getRecords().values()]).toMatchObject([
    { value: { ownerId: null }, pending: { serverUpdatedAt: 0 } },
    { value: { ownerId: 'account-1' }, pending: null },
    { value: { deletedAt: 1_804_000_000_000 }, pending: { serverUpdatedAt: 1_800_000_000_000 } },
  ]);
});

it('loads the session of storage format 1', async () => {
  const { sessionStore } = await loadStorageFixture();

  expect(sessionStore.getState()).toMatchObject({
    account: { uid: 'account-1', email: 'ada@example.com' },
    clockOffsetMs: -45_000,
  });
});
