import type { OnboardingState } from '@/lib/settings/onboardingDocument';
import {
  cancelAccountDeletion,
  deleteCloudAccount,
  type DeletionRequest,
  type DeletionRisk,
} from '@/lib/sync/accountDeletion';
import type { CloudLoader } from '@/lib/sync/cloudService';
import type { Credentials } from '@/lib/sync/credentials';
import {
  countUnownedData,
  findLocalOwnerId,
  planOwnerRemoval,
  removeSettingsOwner,
  type UnownedCounts,
} from '@/lib/sync/ownership';
import { RESET_PULL_STATE, SIGNED_OUT_SESSION, type Account } from '@/lib/sync/sessionDocument';

import type { DocumentStore } from './documentStore';
import type { ReplicaStores } from './localReplica';
import type { SyncStore } from './syncStore';

/** A sign-in that waits for the user's consent. Its token is in memory only. */
export interface SignInRequest {
  account: Account;
  /** What the sign-in would upload. */
  unownedCounts: UnownedCounts;
  /** True if the sign-in would remove another account's data from the device. */
  hasOtherOwner: boolean;
}

export interface AccountStores extends ReplicaStores {
  onboardingStore: DocumentStore<OnboardingState>;
  syncStore: SyncStore;
}

/** `keepTrips` leaves the data with its owner, and `removeOwner` keeps it with no account. */
type TripRetention = 'keepTrips' | 'removeTrips' | 'removeOwner';

export interface AccountActions {
  /** Resolves with null once signed in, or with a request to confirm or cancel. */
  signIn(credentials: Credentials): Promise<SignInRequest | null>;
  /** Resolves as `signIn` does. */
  createAccount(credentials: Credentials): Promise<SignInRequest | null>;
  confirmSignIn(request: SignInRequest): Promise<void>;
  cancelSignIn(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(retention: TripRetention): Promise<void>;
  /**
   * Resolves with null once the account is deleted, or with a risk to accept first. The data stays on
   * the device, with no owner.
   */
  deleteAccount(request: DeletionRequest): Promise<DeletionRisk | null>;
  /** Keeps an account whose deletion has not finished. The device then uploads its data again. */
  cancelDeletion(): Promise<void>;
}

export function createAccountActions(
  loadCloud: CloudLoader,
  { onboardingStore, sessionStore, settingsStore, syncStore, tripStore }: AccountStores,
  removeLocalData: (options: { keepsUnownedTrips: boolean }) => Promise<void>,
): AccountActions {
  const { runWhilePaused, runWithConnection } = syncStore;

  async function startSession({ account, hasOtherOwner }: SignInRequest): Promise<void> {
    if (hasOtherOwner) await removeLocalData({ keepsUnownedTrips: true });
    await sessionStore.updateDocument(() => ({ ...SIGNED_OUT_SESSION, account }));
    await (await loadCloud()).persistSignIn();
    await onboardingStore.updateDocument(() => ({ isCompleted: true }));
  }

  function confirmSignIn(request: SignInRequest): Promise<void> {
    return runWhilePaused(() => startSession(request));
  }

  async function requestSignIn(account: Account): Promise<SignInRequest | null> {
    const records = tripStore.getRecords();
    const settings = settingsStore.getState();
    const ownerId = findLocalOwnerId(records, settings);
    const request = {
      account,
      unownedCounts: countUnownedData(records, settings),
      hasOtherOwner: ownerId !== null && ownerId !== account.uid,
    };
    const hasUnownedData = Object.values(request.unownedCounts).some((count) => count > 0);
    if (hasUnownedData || request.hasOtherOwner) return request;
    await confirmSignIn(request);
    return null;
  }

  /** The session is cleared last, so the next cycle undoes an interrupted removal. */
  async function endSession(retention: TripRetention): Promise<void> {
    if (retention !== 'keepTrips') {
      await sessionStore.updateDocument((session) => ({ ...session, ...RESET_PULL_STATE }));
    }
    if (retention === 'removeTrips') await removeLocalData({ keepsUnownedTrips: false });
    if (retention === 'removeOwner') {
      await tripStore.applyChanges(planOwnerRemoval);
      await settingsStore.updateDocument(removeSettingsOwner);
    }
    await (await loadCloud()).signOut();
    await sessionStore.updateDocument(() => SIGNED_OUT_SESSION);
  }

  return {
    signIn: async (credentials) => requestSignIn(await (await loadCloud()).signIn(credentials)),
    createAccount: async (credentials) =>
      requestSignIn(await (await loadCloud()).createAccount(credentials)),
    confirmSignIn,
    cancelSignIn: async () => (await loadCloud()).signOut(),
    sendPasswordReset: async (email) => (await loadCloud()).sendPasswordReset(email),
    signOut: (retention) => runWhilePaused(() => endSession(retention)),
    deleteAccount: (request) =>
      runWithConnection(async (context) => {
        const risk = await deleteCloudAccount(await loadCloud(), context, request);
        if (!risk) await endSession('removeOwner');
        return risk;
      }),
    cancelDeletion: () => runWithConnection(cancelAccountDeletion),
  };
}
