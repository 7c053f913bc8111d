import { generateTrips } from '@/dev/generateTrips';
import { seedStorage } from '@/dev/seedStorage';
import { parseBackup } from '@/lib/backup/parseBackup';
import { pickTextFile } from '@/lib/files/pickTextFile';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getTripKey } from '@/lib/storage/tripStorage';
import { deleteAllData } from '@/store/deleteAllData';
import { createTestBackup } from '@/tests/support/backups';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { createTestTrip, TODAY } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'On the phone', updatedAt: 2000 });
let services;

async function launchWithTrips(trips) {
  services = createTestServices();
  await seedStorage(services.storage, trips);
  return launchStores(services);
}

it.each([3, 10_000])('returns every field of %i trips after delete-all', async (tripCount) => {
  const trips = generateTrips(tripCount, { today: TODAY }).map((generatedTrip, index) =>
    index % 2 === 0 ? { ...generatedTrip, lat: index / 333, lng: 1 - index / 77 } : generatedTrip,
  );
  const stores = await launchWithTrips(trips);
  await stores.backupStore.shareBackup();
  services.files.selectFile(services.files.exportedFiles[0].text);
  await deleteAllData(stores, services);

  const { backup } = await parseBackup(await pickTextFile(services.files));
  await stores.backupStore.restoreBackup(backup);

  expect((await launchStores(services)).tripStore.getState().trips).toEqual(trips);
});

describe('shareBackup', () => {
  it('leaves ownerId out of the file', async () => {
    const { backupStore } = await launchWithTrips([{ ...trip, ownerId: 'account-1' }]);

    await backupStore.shareBackup();

    expect(services.files.exportedFiles[0].text).not.toMatch(/ownerId|account-1/);
  });

  it('does not record the backup', async () => {
    const { backupStore } = await launchWithTrips([trip]);

    await backupStore.shareBackup();

    expect(backupStore.getState().lastBackupAt).toBeNull();
  });
});

describe.each([
  ['newer', 2001, 'updated', 'In the file'],
  ['equal', 2000, 'unchanged', 'On the phone'],
  ['older', 1999, 'unchanged', 'On the phone'],
])('a trip whose updatedAt in the file is %s', (_, updatedAt, expectedOutcome, expectedTitle) => {
  const backup = createTestBackup([{ ...trip, title: 'In the file', updatedAt }]);

  it(`is previewed as ${expectedOutcome}`, async () => {
    const { backupStore } = await launchWithTrips([trip]);

    expect(backupStore.previewRestore(backup)[expectedOutcome]).toEqual(backup.trips);
  });

  it(`has the title "${expectedTitle}" after the restore`, async () => {
    const { backupStore, tripStore } = await launchWithTrips([trip]);

    await backupStore.restoreBackup(backup);

    expect(tripStore.getState().trips).toMatchObject([{ title: expectedTitle }]);
  });
});

describe('restoreBackup', () => {
  it('keeps a trip that the file lacks', async () => {
    const { backupStore, tripStore } = await launchWithTrips([trip]);

    await backupStore.restoreBackup(createTestBackup([createTestTrip()]));

    expect(tripStore.getState().trips).toContainEqual(trip);
  });

  it('writes nothing the second time', async () => {
    const { backupStore } = await launchWithTrips([]);
    const backup = createTestBackup([trip], { settings: { ...DEFAULT_SETTINGS, updatedAt: 5 } });
    await backupStore.restoreBackup(backup);
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await backupStore.restoreBackup(backup);

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('queues an updated trip for its owner with the updatedAt of the file', async () => {
    const { backupStore, tripStore } = await launchWithTrips([{ ...trip, ownerId: 'account-1' }]);

    await backupStore.restoreBackup(createTestBackup([{ ...trip, updatedAt: 3000 }]));

    expect(tripStore.getRecords().get(trip.id)).toMatchObject({
      value: { ownerId: 'account-1', updatedAt: 3000 },
      pending: { serverUpdatedAt: 0 },
    });
  });

  it('keeps a newer tombstone', async () => {
    const { backupStore, tripStore } = await launchWithTrips([{ ...trip, ownerId: 'account-1' }]);
    await tripStore.deleteTrip(trip.id);

    await backupStore.restoreBackup(createTestBackup([trip]));

    expect(tripStore.getState().trips).toEqual([]);
  });

  it('keeps settings that are newer than those in the file', async () => {
    const { backupStore, settingsStore } = await launchWithTrips([]);
    await settingsStore.updateSettings({ theme: 'light' });
    const settings = { ...DEFAULT_SETTINGS, theme: 'dark', updatedAt: 5 };

    await backupStore.restoreBackup(createTestBackup([], { settings }));

    expect(settingsStore.getState().value.theme).toBe('light');
  });

  it('does not count a file that lacks a trip as the last backup', async () => {
    const { backupStore } = await launchWithTrips([trip]);

    await backupStore.restoreBackup(createTestBackup([createTestTrip()]));

    expect(backupStore.getState().lastBackupAt).toBeNull();
  });
});

it.each([
  ['a corrupt record', 'added', '{'],
  ['a record of a newer format', 'unchanged', '{"formatVersion":99}'],
])('previews a trip with %s as %s', async (_, expectedOutcome, storedText) => {
  await launchWithTrips([]);
  services.storage.values.set(getTripKey(trip.id), storedText);

  const { backupStore } = await launchStores(services);

  expect(backupStore.previewRestore(createTestBackup([trip]))[expectedOutcome]).toEqual([trip]);
});
