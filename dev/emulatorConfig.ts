import { emulators } from '@/firebase.json';

/** The SDK never contacts a real service for a project id that starts with `demo-`. */
export const EMULATOR_CONFIG = {
  options: { projectId: 'demo-daybound', apiKey: 'demo-api-key' },
  emulators: {
    host: emulators.auth.host,
    authPort: emulators.auth.port,
    firestorePort: emulators.firestore.port,
  },
};
