import { keyBy } from 'es-toolkit';

import fixture from '@/tests/fixtures/release-1.0.0.json';
import { syncDevices } from '@/tests/support/sync/device';

import { launchSyncedPair, writeServerDocument } from './support/emulator';

let phone, tablet;

function indexTripsByTitle(device) {
  return keyBy(device.listTrips(), ({ title }) => title);
}

// The phone and the server start as version 1.0.0 left them, and the tablet is a new device.
beforeEach(async () => {
  const pair = await launchSyncedPair();
  ({ phone, tablet } = pair);
  await phone.stopSync();
  const { serverTrips, serverSettings, signedInStorage } = JSON.parse(
    JSON.stringify(fixture).replaceAll('user-1', pair.uid),
  );
  for (const { id, fields } of serverTrips)
    await writeServerDocument(`users/${pair.uid}/trips/${id}`, fields);
  await writeServerDocument(`users/${pair.uid}/settings/main`, serverSettings[0].fields);
  await phone.services.storage.multiSet(Object.entries(signedInStorage));

  await phone.restartApp();
  await syncDevices(phone, tablet);
});

it('syncs the format 1 documents, the queued edits and the queued deletion', () => {
  const expected = keyBy(JSON.parse(fixture.backupText).trips, ({ title }) => title);

  expect(indexTripsByTitle(tablet)).toMatchObject(expected);
  expect(tablet.listTitles()).not.toContain('Oslo');
});

it('syncs the queued settings', () => {
  expect(tablet.getSettings()).toMatchObject({ theme: 'dark', weekStart: 'sun' });
});

it('keeps the stops of a format 2 trip that version 1.0.0 pulled and edited', () => {
  const expected = { departureTime: '06:40', additionalStops: [{ location: 'Berlin' }] };

  expect(
    [phone, tablet].map((device) => indexTripsByTitle(device)['Interrail with Sam']),
  ).toMatchObject([expected, expected]);
});

it('reports no conflict for an edit whose server version has not moved', () => {
  expect(phone.listTrips().flatMap(phone.listConflicts)).toEqual([]);
});
