import { randomUUID } from 'node:crypto';

import { seedStorage } from '@/dev/seedStorage';
import { createAppStores, loadAppStores } from '@/store/appStores';
import { deleteAllData } from '@/store/deleteAllData';

import { createTestServices } from '../services';

export const YEAR_MS = 365 * 86_400_000;

const launchedDevices = [];

// The retry and follow-up timers of a running engine would keep the Jest worker alive.
afterEach(() => Promise.all(launchedDevices.splice(0).map((device) => device.stopSync())));

export function createCredentials() {
  return { email: `${randomUUID()}@daybound.test`, password: 'correct horse' };
}

/** Launches the app's stores on a simulated phone. `client` is a fake or an emulator client. */
export async function launchDevice(client, { trips = [], clockSkewMs = 0 } = {}) {
  const services = createTestServices({ loadCloud: client.loadCloud });
  await seedStorage(services.storage, trips);

  const device = {
    client,
    services,
    clockSkewMs,
    stores: null,
    stopSync: null,
    async restartApp() {
      await device.stopSync?.();
      const getDeviceTime = () => Date.now() + device.clockSkewMs;
      device.stores = createAppStores(services, getDeviceTime);
      await loadAppStores(device.stores);
      device.stopSync = device.stores.syncStore.startSync();
    },
    /** Cuts or restores the connection, and tells the network monitor. */
    setAirplaneMode(isEnabled) {
      client.setIsConnected(!isEnabled);
      services.network.setIsOnline(!isEnabled);
    },
    getSyncState: () => device.stores.syncStore.getState(),
    getSession: () => device.stores.sessionStore.getState(),
    getSettings: () => device.stores.settingsStore.getState().value,
    listTrips: () => device.stores.tripStore.getState().trips,
    listTitles: () =>
      device
        .listTrips()
        .map(({ title }) => title)
        .sort(),
    saveTrip: (trip, changes) => device.stores.tripStore.saveTrip(trip.id, { ...trip, ...changes }),
    /** Changes the device's current version of `trip`, as the editor does. */
    editTrip({ id }, changes) {
      const currentTrip = device.listTrips().find((trip) => trip.id === id);
      return device.stores.tripStore.updateTrip(id, currentTrip, { ...currentTrip, ...changes });
    },
    listConflicts: ({ id }) => device.stores.tripStore.getRecords().get(id)?.conflicts ?? [],
    updateSettings: (changes) => device.stores.settingsStore.updateSettings(changes),
    deleteAllData: () => deleteAllData(device.stores, services),
    deleteAccount: (password, isRiskAccepted = false) =>
      device.stores.accountActions.deleteAccount({
        account: device.getSession().account,
        password,
        isRiskAccepted,
      }),
    deleteTrip: (trip) => device.stores.tripStore.deleteTrip(trip.id),
    signOut: (retention) => device.stores.accountActions.signOut(retention),
  };
  await device.restartApp();
  launchedDevices.push(device);
  return device;
}

/** Resolves once the state of `store` matches `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

export function waitForStatus(device, expectedStatus) {
  return waitForState(device.stores.syncStore, ({ status }) => status === expectedStatus);
}

/** Completes a cycle on each of `devices` in turn, waiting through any retry. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.stores.syncStore.syncNow();
    await waitForStatus(device, 'idle');
  }
}

export async function disconnectDevice(device) {
  device.setAirplaneMode(true);
  await waitForStatus(device, 'offline');
}

export async function reconnectDevice(device) {
  device.setAirplaneMode(false);
  await syncDevices(device);
}

/** Runs the action `signIn` or `createAccount`, and consents to any request that it makes. */
export async function authenticateWithConsent(
  { accountActions },
  credentials,
  actionName = 'signIn',
) {
  const request = await accountActions[actionName](credentials);
  if (request) await accountActions.confirmSignIn(request);
}

export async function signInDevice(device, credentials) {
  await authenticateWithConsent(device.stores, credentials);
  await syncDevices(device);
}

/** Creates a new account on `device`, syncs, and returns the account's credentials. */
export async function registerDevice(device) {
  const credentials = createCredentials();
  await authenticateWithConsent(device.stores, credentials, 'createAccount');
  await syncDevices(device);
  return credentials;
}
