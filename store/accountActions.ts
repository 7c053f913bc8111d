import type { OnboardingState } from '@/lib/settings/onboardingDocument';
import { SETTINGS_DOCUMENT } from '@/lib/settings/settingsDocument';
import { markPending } from '@/lib/storage/localRecord';
import type { TripRecord } from '@/lib/storage/tripRecords';
import type { CloudLoader, CloudService } from '@/lib/sync/cloudService';
import type { Credentials } from '@/lib/sync/credentials';
import { hasOtherOwner, planFullUpload, planOwnerRemoval, planPurge } from '@/lib/sync/ownership';
import { SIGNED_OUT_SESSION, type Account } from '@/lib/sync/sessionDocument';

import type { DocumentStore } from './documentStore';
import type { ReplicaStores } from './localReplica';
import type { SyncStore } from './syncStore';

/** A sign-in that waits for consent to remove another account's records from the device. */
export interface AccountSwitch {
  account: Account;
  /** How many of those records have not synced. */
  pendingCount: number;
}

export interface AccountStores extends ReplicaStores {
  onboardingStore: DocumentStore<OnboardingState>;
  syncStore: SyncStore;
}

type TripRetention = 'keepTrips' | 'removeTrips';

export interface AccountActions {
  /** Resolves with null once signed in, or with a switch to confirm or cancel. */
  signIn(credentials: Credentials): Promise<AccountSwitch | null>;
  /** Resolves as `signIn` does. */
  createAccount(credentials: Credentials): Promise<AccountSwitch | null>;
  confirmSwitch(accountSwitch: AccountSwitch): Promise<void>;
  cancelSwitch(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(retention: TripRetention): Promise<void>;
  /** Deletes the account and its documents. The trips stay on the device, with no owner. */
  deleteAccount(account: Account, password: string): Promise<void>;
}

async function deleteAllDocuments(cloud: CloudService, account: Account): Promise<void> {
  const connection = cloud.openConnection(account);
  try {
    await connection.deleteAllDocuments();
  } finally {
    await connection.close();
  }
}

export function createAccountActions(
  loadCloud: CloudLoader,
  { onboardingStore, sessionStore, settingsStore, syncStore, tripStore }: AccountStores,
): AccountActions {
  const { runWhilePaused } = syncStore;

  async function startSession(account: Account): Promise<void> {
    await sessionStore.updateDocument(() => ({ ...SIGNED_OUT_SESSION, account }));
    await onboardingStore.updateDocument(() => ({ isCompleted: true }));
  }

  function clearSession(): Promise<void> {
    return sessionStore.updateDocument(() => SIGNED_OUT_SESSION);
  }

  function resetCursor(): Promise<void> {
    return sessionStore.updateDocument((session) => ({ ...session, cursor: 0 }));
  }

  /** Also resets the settings, which belong to the same account as the records. */
  async function removeRecords(predicate: (record: TripRecord) => boolean): Promise<void> {
    await settingsStore.updateDocument(() => SETTINGS_DOCUMENT.defaultValue);
    await tripStore.applyChanges((records) => planPurge(records, predicate));
  }

  async function completeSignIn(account: Account): Promise<AccountSwitch | null> {
    const otherRecords = [...tripStore.getRecords().values()].filter((record) =>
      hasOtherOwner(record, account.uid),
    );
    if (otherRecords.length > 0) {
      return { account, pendingCount: otherRecords.filter(({ pending }) => pending).length };
    }
    await runWhilePaused(() => startSession(account));
    return null;
  }

  async function switchAccount(account: Account): Promise<void> {
    await removeRecords((record) => hasOtherOwner(record, account.uid));
    await startSession(account);
  }

  async function signOut(retention: TripRetention): Promise<void> {
    if (retention === 'removeTrips') {
      // With the cursor reset first, an interrupted removal is undone by the next pull.
      await resetCursor();
      await removeRecords(() => true);
    }
    await (await loadCloud()).signOut();
    await clearSession();
  }

  async function deleteAccount(cloud: CloudService, account: Account): Promise<void> {
    // After an interruption, the next cycle pulls the remaining documents and pushes the others.
    await resetCursor();
    await tripStore.applyChanges(planFullUpload);
    await settingsStore.updateDocument((record) =>
      record.value.updatedAt > 0 ? markPending(record) : record,
    );

    await deleteAllDocuments(cloud, account);
    await cloud.deleteUser(account);
    await clearSession();
    await tripStore.applyChanges(planOwnerRemoval);
  }

  return {
    signIn: async (credentials) => completeSignIn(await (await loadCloud()).signIn(credentials)),
    createAccount: async (credentials) =>
      completeSignIn(await (await loadCloud()).createAccount(credentials)),
    confirmSwitch: ({ account }) => runWhilePaused(() => switchAccount(account)),
    cancelSwitch: async () => (await loadCloud()).signOut(),
    sendPasswordReset: async (email) => (await loadCloud()).sendPasswordReset(email),
    signOut: (retention) => runWhilePaused(() => signOut(retention)),
    async deleteAccount(account, password) {
      const cloud = await loadCloud();
      await cloud.reauthenticate(account, password);
      // The device is about to hold the only copy. A sync error must not block the deletion.
      await syncStore.syncNow();
      await runWhilePaused(() => deleteAccount(cloud, account));
    },
  };
}
