import { act } from '@testing-library/react-native';

import { FORMAT_VERSION } from '@/lib/formats/migrations';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import { createPendingRecord } from '@/lib/storage/localRecord';

import { advanceTime, renderApp } from '../renderApp';
import { authenticateWithConsent } from './device';
import { createFakeClient } from './fakeCloud';
import { createFakeServer } from './fakeServer';
import { interceptRequests } from './interceptRequests';

export const CREDENTIALS = { email: 'ada@daybound.test', password: 'correct horse' };

/** Opens Account, signed out, against a fake server that knows `CREDENTIALS`. */
export async function renderSignedOut(options) {
  const server = createFakeServer();
  const account = server.createUser(CREDENTIALS);
  const client = createFakeClient(server);
  const writeTrips = interceptRequests(client.cloud, 'writeTrips');
  const services = { ...options?.services, loadCloud: client.loadCloud };
  const app = await renderApp({ initialUrl: '/account', ...options, services });
  return { ...app, account, client, server, writeTrips };
}

export async function renderSignedIn(options) {
  const app = await renderSignedOut(options);
  await act(() => authenticateWithConsent(app.stores, CREDENTIALS));
  await advanceTime();
  return app;
}

/** Writes `value` to the fake server as another device's edit would, and waits for the pull. */
export async function writeRemoteTrip({ server, account }, value) {
  const database = server.getDatabase(account.uid);
  const storedTrip = database.trips.get(value.id)?.fields ?? {};
  const editedGroups = TRIP_GROUPING.listDifferentGroups(storedTrip, value);
  const record = createPendingRecord(value, editedGroups, { value: storedTrip }, Date.now());
  database.storeDocuments('trips', [
    { id: value.id, fields: { formatVersion: FORMAT_VERSION, ...record.value } },
  ]);
  await advanceTime();
}
