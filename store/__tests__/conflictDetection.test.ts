import { CloudError } from '@/lib/sync/cloudError';
import { createTestBackup } from '@/tests/support/backups';
import { signInDevice, syncDevices } from '@/tests/support/sync/device';
import { launchFakePair } from '@/tests/support/sync/fakePair';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip();
let phone, tablet, credentials;

async function editNotes(device, notes) {
  await device.editTrip(trip, { notes });
  await jest.advanceTimersByTimeAsync(1000);
}

function createBackup(device) {
  return createTestBackup(device.listTrips());
}

async function restoreOnClearedTablet(...backups) {
  await tablet.signOut('removeTrips');
  for (const backup of backups) await tablet.stores.backupStore.restoreBackup(backup);
}

beforeEach(async () => {
  ({ phone, tablet, credentials } = await launchFakePair({ trips: [trip] }));
  await editNotes(phone, 'First');
});

describe('there is no conflict', () => {
  it('between two edits of one device when the first acknowledgement is lost', async () => {
    interceptRequests(phone.client.cloud, 'writeTrips').mockImplementationOnce(
      async (sendRequest) => {
        await sendRequest();
        throw new CloudError('offline');
      },
    );
    await phone.restartApp();
    await editNotes(phone, 'Second');

    await editNotes(phone, 'Third');

    expect(phone.listConflicts(trip)).toEqual([]);
  });

  it('when a restored backup is older than the account', async () => {
    await restoreOnClearedTablet(createBackup(phone));
    await editNotes(phone, 'Second');

    await signInDevice(tablet, credentials);

    expect(tablet.listConflicts(trip)).toEqual([]);
  });

  it('when a restored trip is edited before signing in', async () => {
    await restoreOnClearedTablet(createBackup(phone));
    await editNotes(tablet, 'Second');

    await signInDevice(tablet, credentials);

    expect(tablet.listConflicts(trip)).toEqual([]);
  });

  it('when a restored backup holds the first edit of a field', async () => {
    await phone.signOut('keepTrips');
    await phone.editTrip(trip, { title: 'Osaka' });
    await restoreOnClearedTablet(createBackup(phone));

    await signInDevice(tablet, credentials);

    expect(tablet.listConflicts(trip)).toEqual([]);
  });

  it('between successive backups of one device', async () => {
    const backups = [];
    for (const notes of ['Second', 'Third', 'Fourth']) {
      await editNotes(phone, notes);
      backups.push(createBackup(phone));
    }

    await restoreOnClearedTablet(...backups);

    expect(tablet.listConflicts(trip)).toEqual([]);
  });

  it('when a trip that was kept without an account returns to it', async () => {
    await tablet.signOut('removeOwner');
    await editNotes(phone, 'Second');

    await signInDevice(tablet, credentials);

    expect(tablet.listConflicts(trip)).toEqual([]);
  });
});

it('keeps the notes of the account when a restored backup has newer ones', async () => {
  await phone.signOut('keepTrips');
  await editNotes(tablet, 'Tablet');
  await editNotes(phone, 'Phone');
  await restoreOnClearedTablet(createBackup(phone));

  await signInDevice(tablet, credentials);

  expect(tablet.listConflicts(trip)).toEqual([{ group: 'notes', fields: { notes: 'Tablet' } }]);
});

it('keeps the notes of another device that are older than two offline edits', async () => {
  phone.setAirplaneMode(true);
  await editNotes(tablet, 'Tablet');
  await editNotes(phone, 'Second');
  await editNotes(phone, 'Third');

  phone.setAirplaneMode(false);
  await syncDevices(phone);

  expect(phone.listConflicts(trip)).toEqual([{ group: 'notes', fields: { notes: 'Tablet' } }]);
});
