import { CloudError } from '@/lib/sync/cloudError';
import { syncDevices } from '@/tests/support/sync/device';
import { launchFakePair } from '@/tests/support/sync/fakePair';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Kyoto' });
let phone, tablet, credentials, deleteAllDocuments;

function deleteAccount() {
  const { account } = phone.getSession();
  return phone.stores.accountActions.deleteAccount(account, credentials.password);
}

beforeEach(async () => {
  ({ phone, tablet, credentials } = await launchFakePair({ trips: [trip] }));
  deleteAllDocuments = interceptRequests(phone.client.cloud, 'deleteAllDocuments');
});

describe('a completed account deletion', () => {
  it('removes the owner of a trip that was added during it', async () => {
    deleteAllDocuments.mockImplementationOnce(() => phone.saveTrip(createTestTrip()));

    await deleteAccount();

    expect(phone.listTrips()).toMatchObject([{ ownerId: null }, { ownerId: null }]);
  });

  it('purges the tombstone of a trip that was deleted during it', async () => {
    deleteAllDocuments.mockImplementationOnce(() => phone.deleteTrip(trip));

    await deleteAccount();

    expect(phone.stores.tripStore.getRecords().size).toBe(0);
  });
});

describe('a failed account deletion', () => {
  it('syncs the deletion of a trip that was deleted during it', async () => {
    deleteAllDocuments.mockImplementationOnce(async () => {
      await phone.deleteTrip(trip);
      throw new CloudError('offline');
    });

    await expect(deleteAccount()).rejects.toThrow('offline');
    await syncDevices(phone, tablet);

    expect(tablet.listTrips()).toEqual([]);
  });

  it('does not revert an edit that the phone had yet to pull', async () => {
    phone.client.setIsConnected(false);
    await tablet.saveTrip(trip, { title: 'Osaka' });
    await syncDevices(tablet);
    phone.client.setIsConnected(true);
    jest.spyOn(phone.client.cloud, 'deleteUser').mockRejectedValue(new CloudError('offline'));

    await expect(deleteAccount()).rejects.toThrow('offline');
    await syncDevices(phone, tablet);

    expect(tablet.listTitles()).toEqual(['Osaka']);
  });

  it('uploads no trip that is still on the server', async () => {
    const writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
    deleteAllDocuments.mockRejectedValueOnce(new CloudError('offline'));

    await expect(deleteAccount()).rejects.toThrow('offline');
    await syncDevices(phone);

    expect(writeTrips).not.toHaveBeenCalled();
  });
});
