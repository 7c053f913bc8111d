import { CloudError } from '@/lib/sync/cloudError';
import { syncDevices } from '@/tests/support/sync/device';
import { launchFakePair } from '@/tests/support/sync/fakePair';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Kyoto' });
let phone, tablet, credentials, deleteAllDocuments;

async function failAndCancelDeletion() {
  await expect(phone.deleteAccount(credentials.password)).rejects.toThrow('offline');
  await phone.stores.accountActions.cancelDeletion();
  await syncDevices(phone, tablet);
}

beforeEach(async () => {
  ({ phone, tablet, credentials } = await launchFakePair({ trips: [trip] }));
  deleteAllDocuments = interceptRequests(phone.client.cloud, 'deleteAllDocuments');
});

describe('a completed account deletion', () => {
  it('removes the owner of a trip that was added during it', async () => {
    deleteAllDocuments.mockImplementationOnce(() => phone.saveTrip(createTestTrip()));

    await phone.deleteAccount(credentials.password);

    expect(phone.listTrips()).toMatchObject([{ ownerId: null }, { ownerId: null }]);
  });

  it('removes the owner of the visited countries', async () => {
    await phone.updateSettings({ visitedCountries: { GR: null } });

    await phone.deleteAccount(credentials.password);

    expect(phone.stores.getEditContext().ownerId).toBeNull();
  });

  it('purges the tombstone of a trip that was deleted during it', async () => {
    deleteAllDocuments.mockImplementationOnce(() => phone.deleteTrip(trip));

    await phone.deleteAccount(credentials.password);

    expect(phone.stores.tripStore.getRecords().size).toBe(0);
  });

  it('keeps a trip that another device uploaded just before the marker', async () => {
    interceptRequests(phone.client.cloud, 'writeDeletionMarker').mockImplementationOnce(
      async (sendRequest) => {
        await tablet.saveTrip(createTestTrip({ title: 'Late' }));
        await syncDevices(tablet);
        return sendRequest();
      },
    );

    await phone.deleteAccount(credentials.password);

    expect(phone.listTitles()).toEqual(['Kyoto', 'Late']);
  });
});

describe('a cancelled account deletion', () => {
  it('syncs the deletion of a trip that was deleted during it', async () => {
    deleteAllDocuments.mockImplementationOnce(async () => {
      await phone.deleteTrip(trip);
      throw new CloudError('offline');
    });

    await failAndCancelDeletion();

    expect(tablet.listTrips()).toEqual([]);
  });

  it('uploads no trip that is still on the server', async () => {
    const writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
    deleteAllDocuments.mockRejectedValueOnce(new CloudError('offline'));

    await failAndCancelDeletion();

    expect(writeTrips).not.toHaveBeenCalled();
  });

  it('stops the device that is still running it', async () => {
    deleteAllDocuments.mockImplementationOnce((sendRequest) =>
      tablet.stores.accountActions.cancelDeletion().then(sendRequest),
    );

    await expect(phone.deleteAccount(credentials.password)).rejects.toThrow('deletionCancelled');
  });
});
