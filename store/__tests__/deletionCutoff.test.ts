import { createTestBackup } from '@/tests/support/backups';
import {
  disconnectDevice,
  reconnectDevice,
  syncDevices,
  YEAR_MS,
} from '@/tests/support/sync/device';
import { launchFakePair } from '@/tests/support/sync/fakePair';
import { createTestTrip } from '@/tests/support/trips';

import { deleteAllData } from '../deleteAllData';

const trip = createTestTrip({ title: 'Kyoto' });
let phone, tablet;

async function uploadFromTablet() {
  await tablet.saveTrip(trip);
  await syncDevices(tablet);
}

async function deleteAllOnPhone() {
  await deleteAllData(phone.stores, phone.services);
  await jest.advanceTimersByTimeAsync(1000);
}

async function expectTitlesAfterSync(expectedTitles) {
  await reconnectDevice(phone);
  await syncDevices(tablet);
  expect([phone.listTitles(), tablet.listTitles()]).toEqual([expectedTitles, expectedTitles]);
}

describe('Delete all data on an offline phone', () => {
  beforeEach(async () => {
    ({ phone, tablet } = await launchFakePair());
    await disconnectDevice(phone);
  });

  it('deletes a trip that the phone first pulls after a restart', async () => {
    await uploadFromTablet();

    await deleteAllOnPhone();
    await phone.restartApp();

    await expectTitlesAfterSync([]);
  });

  it.each([0, YEAR_MS])('keeps a later upload with a clock %i ms ahead', async (clockSkewMs) => {
    phone.clockSkewMs = clockSkewMs;
    await deleteAllOnPhone();

    await uploadFromTablet();

    await expectTitlesAfterSync(['Kyoto']);
  });

  it('keeps a later upload when the clock has been set back since', async () => {
    phone.clockSkewMs = YEAR_MS;
    await deleteAllOnPhone();
    phone.clockSkewMs = 0;

    await uploadFromTablet();

    await expectTitlesAfterSync(['Kyoto']);
  });

  it('keeps a trip that is then restored from a backup', async () => {
    await uploadFromTablet();
    await deleteAllOnPhone();

    await phone.stores.backupStore.restoreBackup(createTestBackup([trip]));

    await expectTitlesAfterSync(['Kyoto']);
  });

  it('clears deletionCutoff after one complete pull', async () => {
    await deleteAllOnPhone();

    await reconnectDevice(phone);

    expect(phone.getSession().deletionCutoff).toBeNull();
  });
});
