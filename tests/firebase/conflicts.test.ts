import {
  disconnectDevice,
  reconnectDevice,
  signInDevice,
  syncDevices,
  YEAR_MS,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, launchSyncedPair, readServerDocuments } from './support/emulator';

const trip = createTestTrip({ title: 'Original' });

describe('edits of different field groups', () => {
  it('keep both the offline notes of one device and the title of another', async () => {
    const { phone, tablet } = await launchSyncedPair({ trips: [trip] });
    await disconnectDevice(phone);
    await phone.editTrip(trip, { notes: 'Booking 4711' });
    await tablet.editTrip(trip, { title: 'Renamed' });
    await syncDevices(tablet);

    await reconnectDevice(phone);
    await syncDevices(tablet);

    const expected = [{ title: 'Renamed', notes: 'Booking 4711' }];
    expect([phone.listTrips(), tablet.listTrips()]).toMatchObject([expected, expected]);
  });

  it('keep the settings of the account and the theme of a new phone', async () => {
    const { phone, credentials } = await launchSyncedPair({ trips: [trip] });
    await phone.updateSettings({ weekStart: 'sun', widgetTripId: trip.id });
    await syncDevices(phone);
    const device = await launchEmulatorDevice();
    await device.updateSettings({ theme: 'dark' });

    await signInDevice(device, credentials);
    await syncDevices(phone);

    expect(phone.getSettings()).toMatchObject({
      weekStart: 'sun',
      widgetTripId: trip.id,
      theme: 'dark',
    });
  });
});

describe.each([
  [
    'writeTrips',
    'trips',
    (device, changes) => device.editTrip(trip, changes),
    { notes: 'Booking 4711' },
    { title: 'Renamed' },
  ],
  [
    'writeSettings',
    'settings',
    (device, changes) => device.updateSettings(changes),
    { theme: 'dark' },
    { weekStart: 'sun' },
  ],
])(
  '%s after another device has written since the pull',
  (methodName, collectionName, applyEdit, phoneChanges, tabletChanges) => {
    let uid, statuses;

    beforeEach(async () => {
      const { phone, tablet, ...pair } = await launchSyncedPair({
        trips: [trip],
        clockSkewMs: 20_000,
      });
      uid = pair.uid;
      await disconnectDevice(phone);
      await applyEdit(phone, phoneChanges);
      interceptRequests(phone.client.cloud, methodName).mockImplementationOnce(
        async (sendRequest) => {
          await applyEdit(tablet, tabletChanges);
          await syncDevices(tablet);
          return sendRequest();
        },
      );
      statuses = new Set();
      phone.stores.syncStore.subscribe(({ status }) => statuses.add(status));
      await reconnectDevice(phone);
    });

    it('keeps both edits', async () => {
      expect(await readServerDocuments(uid, collectionName)).toMatchObject([
        { ...phoneChanges, ...tabletChanges },
      ]);
    });

    it('is not an error', () => {
      expect(statuses).not.toContain('error');
    });
  },
);

describe('conflicting edits', () => {
  it('leave the losing notes on the device that merged', async () => {
    const { phone, tablet } = await launchSyncedPair({ trips: [trip], clockSkewMs: 20_000 });
    await disconnectDevice(phone);
    await phone.editTrip(trip, { notes: 'Earlier, on a fast clock' });
    await tablet.editTrip(trip, { notes: 'Later' });
    await syncDevices(tablet);

    await reconnectDevice(phone);

    expect(phone.listConflicts(trip)).toEqual([{ group: 'notes', fields: { notes: 'Later' } }]);
  });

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
        createTestTrip({
          id: trip.id,
          title: 'Newer on the device',
          updatedAt: trip.updatedAt + 1,
        }),
        createTestTrip({ id: otherTrip.id, title: 'Older', updatedAt: 1000 }),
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
  it('gives an edit the server time', async () => {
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

it('clamps an edit made a year in the future, so that later edits can win', async () => {
  const { tablet } = await launchSyncedPair({
    clockSkewMs: YEAR_MS,
    trips: [{ ...trip, updatedAt: Date.now() + YEAR_MS }],
  });

  expect(tablet.listTrips()[0].updatedAt).toBeLessThanOrEqual(Date.now());
});
