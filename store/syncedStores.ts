import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import type { EditContext } from '@/lib/storage/localRecord';
import { SESSION_DOCUMENT } from '@/lib/sync/sessionDocument';

import { createAccountActions, type AccountActions, type AccountStores } from './accountActions';
import { createDocumentStore } from './documentStore';
import { createSettingsStore } from './settingsStore';
import { createSyncStore, type SyncServices } from './syncStore';
import { createTripStore } from './tripStore';

export interface SyncedStores extends AccountStores {
  /** Null in a build that has no cloud settings. */
  accountActions: AccountActions | null;
}

/** Creates the stores that signing in and syncing change. */
export function createSyncedStores(
  services: SyncServices,
  getDeviceTime: () => number,
): SyncedStores {
  const { loadCloud, storage } = services;
  const sessionStore = createDocumentStore(storage, SESSION_DOCUMENT);

  function getEditContext(): EditContext {
    const { account, clockOffsetMs } = sessionStore.getState();
    return { ownerId: account?.uid ?? null, now: getDeviceTime() + clockOffsetMs };
  }

  const replicaStores = {
    sessionStore,
    settingsStore: createSettingsStore(storage, getEditContext),
    tripStore: createTripStore(storage, getEditContext),
  };
  const stores = {
    ...replicaStores,
    onboardingStore: createDocumentStore(storage, ONBOARDING_DOCUMENT),
    syncStore: createSyncStore(services, replicaStores, getDeviceTime),
  };
  return { ...stores, accountActions: loadCloud && createAccountActions(loadCloud, stores) };
}
