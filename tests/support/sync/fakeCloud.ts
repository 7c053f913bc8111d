import { delay, sortBy } from 'es-toolkit';

import { CloudError } from '@/lib/sync/cloudError';
import { serializeTripDocument } from '@/lib/sync/tripDocument';

import { createFakeServer } from './fakeServer';

const PAGE_SIZE = 500;

function createFakeConnection(client, database, account) {
  let listener;
  let isClosed = false;

  function sendRequest(handleRequest) {
    return client.sendRequest(() => {
      if (isClosed) throw new CloudError('unknown');
      if (client.uid !== account.uid) throw new CloudError('permissionDenied');
      return handleRequest();
    });
  }

  function fetchPage(isAfterStart) {
    return sendRequest(() => {
      const matches = [...database.trips.values()].filter(isAfterStart);
      const documents = sortBy(matches, ['syncedAt', 'id']).slice(0, PAGE_SIZE);
      const last = documents[PAGE_SIZE - 1];
      const isAfterLast = ({ id, syncedAt }) =>
        syncedAt === last.syncedAt ? id > last.id : syncedAt > last.syncedAt;
      return { documents, fetchNextPage: last ? () => fetchPage(isAfterLast) : null };
    });
  }

  return {
    fetchServerTime: (forceRefresh) => client.fetchServerTime(account, forceRefresh),
    fetchChangedTrips: (cursor) => fetchPage(({ syncedAt }) => syncedAt > cursor),
    fetchTrips: (ids) => sendRequest(() => ids.flatMap((id) => database.trips.get(id) ?? [])),
    fetchSettings: () => sendRequest(() => database.settings.get('main') ?? null),
    writeTrips(values) {
      const documents = values.map((value) => ({
        id: value.id,
        fields: serializeTripDocument(value),
      }));
      return sendRequest(() => database.writeDocuments('trips', documents));
    },
    writeSettings: (fields) =>
      sendRequest(() => database.writeDocuments('settings', [{ id: 'main', fields }])),
    deleteAllDocuments: () =>
      sendRequest(() => {
        database.trips.clear();
        database.settings.clear();
      }),
    watchChanges(onChange) {
      listener = () => client.isConnected && onChange();
      database.listeners.add(listener);
    },
    async close() {
      isClosed = true;
      database.listeners.delete(listener);
    },
  };
}

/**
 * Returns one device's client of `server`. With `latencyMs`, a disconnection can lose a request or
 * its response. tests/firebase/contract.test.ts holds it to the behaviour of the Firebase adapter.
 */
export function createFakeClient(server = createFakeServer(), { latencyMs = 0 } = {}) {
  const client = { uid: null, tokenIssuedAt: 0, isConnected: true, sendRequest, fetchServerTime };

  async function transmitMessage() {
    if (latencyMs > 0) await delay(latencyMs);
    if (!client.isConnected) throw new CloudError('offline');
  }

  async function sendRequest(handleRequest) {
    await transmitMessage();
    const response = handleRequest();
    await transmitMessage();
    return response;
  }

  function issueToken(account) {
    if (!server.hasUser(account)) throw new CloudError('sessionExpired');
    client.uid = account.uid;
    client.tokenIssuedAt = Math.floor(Date.now() / 1000) * 1000;
    return account;
  }

  async function fetchServerTime(account, forceRefresh) {
    if (client.uid !== account.uid) throw new CloudError('sessionExpired');
    if (forceRefresh) await sendRequest(() => issueToken(account));
    return client.tokenIssuedAt;
  }

  const cloud = {
    signIn: (credentials) => sendRequest(() => issueToken(server.verifyCredentials(credentials))),
    createAccount: (credentials) => sendRequest(() => issueToken(server.createUser(credentials))),
    sendPasswordReset: transmitMessage,
    reauthenticate: ({ email }, password) =>
      sendRequest(() => server.verifyCredentials({ email, password })),
    deleteUser: (account) => sendRequest(() => server.deleteUser(account)),
    async signOut() {
      client.uid = null;
    },
    openConnection: (account) =>
      createFakeConnection(client, server.getDatabase(account.uid), account),
  };

  return {
    cloud,
    loadCloud: async () => cloud,
    setIsConnected(isConnected) {
      client.isConnected = isConnected;
    },
  };
}
