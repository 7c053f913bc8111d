import { act } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../renderApp';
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
  const services = { loadCloud: client.loadCloud };
  const app = await renderApp({ initialUrl: '/account', services, ...options });
  return { ...app, account, client, server, writeTrips };
}

export async function renderSignedIn(options) {
  const app = await renderSignedOut(options);
  await act(() => app.stores.accountActions.signIn(CREDENTIALS));
  await advanceTime();
  return app;
}

/** Writes `value` to the fake server as another device would, and waits for the pull. */
export async function writeRemoteTrip({ server, account }, value) {
  const fields = { ...value, updatedAt: Date.now() };
  server.getDatabase(account.uid).writeDocuments('trips', [{ id: value.id, fields }]);
  await advanceTime();
}
