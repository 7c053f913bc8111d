import { generateTripsWithStops } from '@/dev/generateTripsWithStops';
import { seedStorage } from '@/dev/seedStorage';
import { parseBackup } from '@/lib/backup/parseBackup';
import { pickTextFile } from '@/lib/files/pickTextFile';
import { deleteAllData } from '@/store/deleteAllData';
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
  const trips = generateTripsWithStops(tripCount, { today: TODAY }).map((generatedTrip, index) =>
    index % 2 === 0
      ? { ...generatedTrip, lat: index / 333, lng: 1 - index / 77, departureTime: '06:40' }
      : generatedTrip,
  );
  const stores = await launchWithTrips(trips);
  await stores.backupStore.shareBackup();
  services.files.selectFile(services.files.exportedFiles[0].text);
  await deleteAllData(stores, services);

  const { backup } = await parseBackup(await pickTextFile(services.files));
  await stores.backupStore.restoreBackup(backup);

  expect((await launchStores(services)).tripStore.getState().trips).toEqual(
    trips.map((savedTrip) => ({ ...savedTrip, updatedAt: expect.any(Number) })),
  );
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
