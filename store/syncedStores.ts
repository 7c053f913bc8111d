import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import type { EditContext } from '@/lib/storage/localRecord';
import { findLocalOwnerId } from '@/lib/sync/ownership';
import { SESSION_DOCUMENT } from '@/lib/sync/sessionDocument';

import type { AccountStores } from './accountActions';
import { createDocumentStore } from './documentStore';
import { createSettingsStore } from './settingsStore';
import { createSyncStore, type SyncServices } from './syncStore';
import { createTripStore } from './tripStore';

export interface SyncedStores extends AccountStores {
  getEditContext(): EditContext;
}

/** Creates the stores that signing in and syncing change. */
export function createSyncedStores(
  services: SyncServices,
  getDeviceTime: () => number,
): SyncedStores {
  const { storage } = services;
  const sessionStore = createDocumentStore(storage, SESSION_DOCUMENT);
  const settingsStore = createSettingsStore(storage, getEditContext);
  const tripStore = createTripStore(storage, getEditContext);

  function getEditContext(): EditContext {
    const { account, clockOffsetMs, skippedIds } = sessionStore.getState();
    return {
      ownerId: account?.uid ?? findLocalOwnerId(tripStore.getRecords(), settingsStore.getState()),
      now: getDeviceTime() + clockOffsetMs,
      readOnlyIds: skippedIds,
    };
  }

  const replicaStores = { sessionStore, settingsStore, tripStore };
  return {
    ...replicaStores,
    getEditContext,
    onboardingStore: createDocumentStore(storage, ONBOARDING_DOCUMENT),
    syncStore: createSyncStore(services, replicaStores, getDeviceTime),
  };
}
