/**
 * Resolves the React Native build of Firebase Auth, as Metro does.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { EMULATOR_CONFIG } from '@/dev/emulatorConfig';
import { TEST_LOGIN } from '@/dev/testLogin';
import { createCloudLoader, selectAsyncStoragePersistence } from '@/services/cloudLoader';

// Under this condition the `firebase` package only re-exports these, as untranspiled modules.
jest.mock('firebase/app', () => jest.requireActual('@firebase/app'));
jest.mock('firebase/auth', () => jest.requireActual('@firebase/auth'));
jest.mock('firebase/firestore', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function launchCloud() {
  const loadCloud = createCloudLoader({
    ...EMULATOR_CONFIG,
    selectPersistence: selectAsyncStoragePersistence,
  });
  return loadCloud();
}

afterEach(() => deleteApp(getApp()));

async function readUserAfterRestart() {
  await deleteApp(getApp());
  await launchCloud();
  await getAuth().authStateReady();
  return getAuth().currentUser;
}

beforeEach(() => AsyncStorage.clear());

it('restores the signed-in user from AsyncStorage after a restart', async () => {
  const cloud = await launchCloud();
  const { uid } = await cloud.signIn(TEST_LOGIN);

  await cloud.persistSignIn();

  expect((await readUserAfterRestart()).uid).toBe(uid);
});

it('stores no token for a sign-in that is waiting for consent', async () => {
  await (await launchCloud()).signIn(TEST_LOGIN);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
