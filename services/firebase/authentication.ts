import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  inMemoryPersistence,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  setPersistence,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type Persistence,
  type User,
} from 'firebase/auth';

import { runStorageOperation } from '@/lib/errors/storageError';
import { CloudError } from '@/lib/sync/cloudError';
import type { CloudService } from '@/lib/sync/cloudService';
import type { Credentials } from '@/lib/sync/credentials';
import type { Account } from '@/lib/sync/sessionDocument';

import { runRequest } from './request';

/** Rejects with `sessionExpired` unless the SDK's restored user is `uid`. */
export async function getSignedInUser(auth: Auth, uid: string): Promise<User> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new CloudError('sessionExpired');
  return auth.currentUser;
}

export function createAuthentication(
  auth: Auth,
  persistence: Persistence,
): Omit<CloudService, 'openConnection'> {
  let expectedEmail: string | null = null;

  // A request cannot be cancelled, so a response can arrive after its attempt has timed out.
  beforeAuthStateChanged(auth, (user) => {
    if (user && user.email?.toLowerCase() !== expectedEmail) {
      throw new Error(`sign-in response for uid ${user.uid} arrived after its timeout`);
    }
  });

  async function authenticateUser(
    sendCredentials: typeof signInWithEmailAndPassword,
    { email, password }: Credentials,
  ): Promise<Account> {
    await setPersistence(auth, inMemoryPersistence);
    expectedEmail = email.toLowerCase();
    try {
      const { user } = await runRequest(() => sendCredentials(auth, email, password));
      return { uid: user.uid, email };
    } finally {
      expectedEmail = null;
    }
  }

  return {
    signIn: (credentials) => authenticateUser(signInWithEmailAndPassword, credentials),
    createAccount: (credentials) => authenticateUser(createUserWithEmailAndPassword, credentials),
    persistSignIn: () => runStorageOperation(() => setPersistence(auth, persistence)),
    sendPasswordReset: (email) => runRequest(() => sendPasswordResetEmail(auth, email)),
    reauthenticate: ({ uid, email }, password) =>
      runRequest(async () => {
        const credential = EmailAuthProvider.credential(email, password);
        await reauthenticateWithCredential(await getSignedInUser(auth, uid), credential);
      }),
    deleteUser: ({ uid }) => runRequest(async () => deleteUser(await getSignedInUser(auth, uid))),
    signOut: () => signOut(auth),
  };
}
