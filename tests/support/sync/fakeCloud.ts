import { asyncNoop, delay } from 'es-toolkit';

import { CloudError } from '@/lib/sync/cloudError';
import { toMilliseconds } from '@/lib/sync/timing';
import { compareStrings } from '@/lib/text/unicode';

import { createFakeServer } from './fakeServer';

function comparePositions(first, second) {
  return (
    toMilliseconds(first.syncedAt) - toMilliseconds(second.syncedAt) ||
    compareStrings(first.id, second.id)
  );
}

function createFakeConnection(client, database, account) {
  let listener;
  let isClosed = false;

  function sendRequest(handleRequest) {
    return client.sendRequest(() => {
      if (isClosed) throw new CloudError('serverError');
      if (client.uid !== account.uid) throw new CloudError('permissionDenied');
      return handleRequest();
    });
  }

  function readPage({ cursor, lastPosition, pageSize }) {
    const documents = [...database.trips.values()]
      .filter((document) =>
        lastPosition
          ? comparePositions(document, lastPosition) > 0
          : toMilliseconds(document.syncedAt) > cursor,
      )
      .sort(comparePositions)
      .slice(0, pageSize);
    return { documents, isLastPage: documents.length < pageSize };
  }

  return {
    fetchServerTime: (forceRefresh) => client.fetchServerTime(account, forceRefresh),
    fetchChangedTrips: (request) => sendRequest(() => readPage(request)),
    fetchTrips: (ids) => sendRequest(() => ids.flatMap((id) => database.trips.get(id) ?? [])),
    fetchSettings: () => sendRequest(() => database.settings.get('main') ?? null),
    writeTrips: (writes) => sendRequest(() => database.writeDocuments('trips', writes)),
    writeSettings: (write) => sendRequest(() => database.writeDocuments('settings', [write])),
    checkHasDeletionMarker: () => sendRequest(() => database.hasDeletionMarker),
    writeDeletionMarker: () => sendRequest(() => database.setHasDeletionMarker(true)),
    removeDeletionMarker: () => sendRequest(() => database.setHasDeletionMarker(false)),
    deleteAllDocuments: () =>
      sendRequest(() => {
        if (!database.hasDeletionMarker) throw new CloudError('deletionCancelled');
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
    persistSignIn: asyncNoop,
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
