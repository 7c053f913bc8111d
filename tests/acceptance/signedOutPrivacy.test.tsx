import { omit } from 'es-toolkit';
import { registerRootComponent } from 'expo';

import { pressButton, typeText } from '@/tests/support/actions';
import { advanceTime } from '@/tests/support/renderApp';
import { renderRoute, ROUTE_PATHS } from '@/tests/support/routes';

const mockLoadFirebaseModule = jest.fn();
jest.mock('firebase/app', () => mockLoadFirebaseModule('firebase/app'));
jest.mock('firebase/auth', () => mockLoadFirebaseModule('firebase/auth'));
jest.mock('firebase/firestore', () => mockLoadFirebaseModule('firebase/firestore'));

// The production entry point runs with only its native code replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@/widgets/initializeWidgets', () => ({
  initializeWidgets: jest.requireActual('@/tests/support/fakeWidgetPublisher')
    .createFakeWidgetPublisher,
}));

const sendRequest = jest.fn();
let productionServices;

beforeAll(() => {
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-daybound',
  });
  jest.requireActual('@/index');
  const [App] = registerRootComponent.mock.lastCall;
  productionServices = App().props.services;
});

it('loads no Firebase module with the entry point of a build that has Firebase settings', () => {
  expect(productionServices.loadCloud).not.toBeNull();
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();
});

it.each(ROUTE_PATHS)('sends no request and loads no Firebase module on %s', async (path) => {
  const loadCloud = jest.spyOn(productionServices, 'loadCloud');
  // The test defaults supply in-memory storage and a stub for the native map view.
  await renderRoute(path, omit(productionServices, ['storage', 'MapCanvas']));

  await advanceTime(5000);

  expect(sendRequest).not.toHaveBeenCalled();
  expect(loadCloud).not.toHaveBeenCalled();
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();
});

// Must be the last test, because a loaded module stays loaded.
it('loads Firebase once a sign-in is submitted', async () => {
  await renderRoute('/account', { loadCloud: productionServices.loadCloud });
  await typeText('Email', 'ada@daybound.test');
  await typeText('Password', 'correct horse');
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();

  await pressButton('Sign in');

  expect(mockLoadFirebaseModule).toHaveBeenCalledWith('firebase/auth');
});
