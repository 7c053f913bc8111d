import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

/** Is called with the name of each Firebase module that is evaluated. */
export const mockLoadFirebaseModule = jest.fn();
jest.mock('firebase/app', () => mockLoadFirebaseModule('firebase/app'));
jest.mock('firebase/auth', () => mockLoadFirebaseModule('firebase/auth'));
jest.mock('firebase/firestore', () => mockLoadFirebaseModule('firebase/firestore'));

/** Runs index.tsx as in a build with Firebase settings, and returns the services of its app. */
export function loadProductionServices() {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-daybound',
  });
  jest.requireActual('@/index');
  const [App] = registerRootComponent.mock.lastCall;
  return App().props.services;
}
