import { initializeApp, type FirebaseOptions } from 'firebase/app';
import * as authModule from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { CloudService } from '@/lib/sync/cloudService';

import { createAuthentication } from './authentication';
import { createFirestoreConnection } from './firestoreConnection';

export interface FirebaseConfig {
  options: FirebaseOptions;
  /** Receives the SDK module, so that an entry point can choose without importing it. */
  selectPersistence(module: typeof authModule): authModule.Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
  emulators?: { host: string; authPort: number; firestorePort: number };
}

/** Import this module only through `createCloudLoader`: it evaluates the Firebase SDK. */
export function createFirebaseCloud(config: FirebaseConfig): CloudService {
  const { options, selectPersistence, appName, emulators } = config;
  const app = initializeApp(options, appName);
  const persistence = selectPersistence(authModule);
  const auth = authModule.initializeAuth(app, { persistence });
  if (emulators) {
    const authUrl = `http://${emulators.host}:${emulators.authPort}`;
    authModule.connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  }

  return {
    ...createAuthentication(auth, persistence),
    openConnection({ uid }) {
      // Returns a new instance, because the previous connection terminated its own.
      const firestore = getFirestore(app);
      if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
      return createFirestoreConnection(firestore, auth, uid);
    },
  };
}
