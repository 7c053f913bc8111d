import {
  disconnectDevice,
  reconnectDevice,
  signInDevice,
  syncDevices,
  YEAR_MS,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, launchSyncedPair } from './support/emulator';

const trip = createTestTrip({ title: 'Original' });

describe('conflicting edits', () => {
  it('keep the newer edit when the older one is uploaded last', async () => {
    const { phone, tablet } = await launchSyncedPair({ trips: [trip], clockSkewMs: -1000 });
    await disconnectDevice(phone);
    await phone.saveTrip(trip, { title: 'Older' });
    await tablet.saveTrip(trip, { title: 'Newer' });
    await syncDevices(tablet);

    await reconnectDevice(phone);
    await syncDevices(tablet);

    expect([phone.listTitles(), tablet.listTitles()]).toEqual([['Newer'], ['Newer']]);
  });

  it('upload the rest of a batch when one edit becomes stale after the pull', async () => {
    const { phone, tablet } = await launchSyncedPair({ trips: [trip] });
    await disconnectDevice(phone);
    await phone.saveTrip(trip, { title: 'Older' });
    await phone.saveTrip(createTestTrip({ title: 'Unrelated' }));
    const writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
    writeTrips.mockImplementationOnce(async (sendRequest) => {
      await tablet.saveTrip(trip, { title: 'Newer' });
      await syncDevices(tablet);
      return sendRequest();
    });

    await reconnectDevice(phone);
    await syncDevices(tablet);

    expect(phone.listTitles()).toEqual(['Newer', 'Unrelated']);
    expect(tablet.listTitles()).toEqual(['Newer', 'Unrelated']);
  });

  it('are merged by id at the first sign-in', async () => {
    const otherTrip = createTestTrip({ title: 'Newer in the account', updatedAt: 2000 });
    const { phone, credentials } = await launchSyncedPair({ trips: [trip, otherTrip] });
    const device = await launchEmulatorDevice({
      trips: [
        { ...trip, title: 'Newer on the device', updatedAt: trip.updatedAt + 1 },
        { ...otherTrip, title: 'Older', updatedAt: 1000 },
        createTestTrip({ title: 'Only on the device' }),
      ],
    });

    await signInDevice(device, credentials);
    await syncDevices(phone);

    const expected = ['Newer in the account', 'Newer on the device', 'Only on the device'];
    expect([device.listTitles(), phone.listTitles()]).toEqual([expected, expected]);
  });
});

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('a device clock one year %s', (_, clockSkewMs) => {
  it('stamps an edit with the server time', async () => {
    const { phone } = await launchSyncedPair({ clockSkewMs });
    await disconnectDevice(phone);

    await phone.saveTrip(trip);

    expect(Math.abs(phone.listTrips()[0].updatedAt - Date.now())).toBeLessThan(30_000);
  });

  it('keeps receiving edits', async () => {
    const { phone, tablet } = await launchSyncedPair({ clockSkewMs });

    await tablet.saveTrip(trip);
    await syncDevices(tablet, phone);

    expect(phone.listTitles()).toEqual(['Original']);
  });
});

it('restamps an edit made a year in the future, so that later edits can win', async () => {
  const { tablet } = await launchSyncedPair({
    clockSkewMs: YEAR_MS,
    trips: [{ ...trip, updatedAt: Date.now() + YEAR_MS }],
  });

  expect(tablet.listTrips()[0].updatedAt).toBeLessThanOrEqual(Date.now());
});
