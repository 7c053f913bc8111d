import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApp, setLogLevel } from 'firebase/app';
import { collection, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';

import { EMULATOR_CONFIG } from '@/dev/emulatorConfig';
import { createFirebaseCloud } from '@/services/firebase/firebaseCloud';
import { launchDevice, registerDevice, signInDevice } from '@/tests/support/sync/device';

import { startProxy } from './proxy';

const { options, emulators } = EMULATOR_CONFIG;
const cleanupTasks = [];
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
let testEnvironment;

beforeAll(async () => {
  // The SDK logs every denied write and lost connection, which these tests cause on purpose.
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: options.projectId,
    firestore: { host: emulators.host, port: emulators.firestorePort },
  });
});

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

afterAll(async () => {
  await testEnvironment.cleanup();
  // The Auth SDK leaves a 30 s timer behind each failed request, which would keep Jest running.
  for (const { value: timer } of setTimeoutSpy.mock.results) clearTimeout(timer);
});

export function getTestEnvironment() {
  return testEnvironment;
}

/** Returns the real Firebase adapter, connected to both emulators through its own proxies. */
export async function createEmulatorClient() {
  const authProxy = await startProxy(emulators.authPort);
  const firestoreProxy = await startProxy(emulators.firestorePort);
  const appName = randomUUID();
  const cloud = createFirebaseCloud({
    options,
    appName,
    emulators: { ...emulators, authPort: authProxy.port, firestorePort: firestoreProxy.port },
    selectPersistence: (authModule) => authModule.inMemoryPersistence,
  });
  const app = getApp(appName);
  cleanupTasks.push(authProxy.close, firestoreProxy.close, () => deleteApp(app));

  return {
    app,
    authProxy,
    firestoreProxy,
    cloud,
    loadCloud: async () => cloud,
    setIsConnected(isConnected) {
      for (const proxy of [authProxy, firestoreProxy]) proxy.setMode(isConnected ? 'open' : 'cut');
    },
  };
}

export async function launchEmulatorDevice(deviceOptions) {
  return launchDevice(await createEmulatorClient(), deviceOptions);
}

/** Returns two devices that are in sync with one new account. `phoneOptions` apply to the first. */
export async function launchSyncedPair(phoneOptions) {
  const phone = await launchEmulatorDevice(phoneOptions);
  const tablet = await launchEmulatorDevice();
  const credentials = await registerDevice(phone);
  await signInDevice(tablet, credentials);
  return { phone, tablet, credentials, uid: phone.getSession().account.uid };
}

export async function readServerDocuments(uid, collectionName = 'trips') {
  let snapshot;
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    snapshot = await getDocs(collection(context.firestore(), 'users', uid, collectionName));
  });
  return snapshot.docs.map((document) => document.data());
}

/** Writes without the security rules. */
export function writeServerDocument(path, fields) {
  return testEnvironment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), { syncedAt: serverTimestamp(), ...fields }),
  );
}
