import { startExportCleanup } from '@/lib/files/exportCleanup';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/platformEvents';
import type { AppServices } from '@/lib/services';

import { createAccountActions, type AccountActions } from './accountActions';
import { createBackupStore, type BackupStore } from './backupStore';
import { createClockStore, type ClockStore } from './clockStore';
import type { DocumentStore } from './documentStore';
import { createImportStore, type ImportStore } from './importStore';
import { removeLocalData } from './removeLocalData';
import { createSyncedStores, type SyncedStores } from './syncedStores';
import { createTripListStore, type TripListStore } from './tripListStore';
import { startWidgetPublishing } from './widgetPublishing';

export interface AppStores extends SyncedStores {
  /** Null in a build that has no cloud settings. */
  accountActions: AccountActions | null;
  backupStore: BackupStore;
  clockStore: ClockStore;
  importStore: ImportStore;
  tripListStore: TripListStore;
}

export function createAppStores(services: AppServices, getDeviceTime = Date.now): AppStores {
  const { files, lifecycle, loadCloud, storage } = services;
  const syncedStores = createSyncedStores(services, getDeviceTime);
  const { getEditContext, settingsStore, tripStore } = syncedStores;
  const stores = {
    ...syncedStores,
    backupStore: createBackupStore(storage, files, tripStore, settingsStore, getEditContext),
    clockStore: createClockStore(lifecycle),
    importStore: createImportStore(tripStore, settingsStore),
    tripListStore: createTripListStore(),
  };
  const accountActions =
    loadCloud &&
    createAccountActions(loadCloud, stores, (options) =>
      removeLocalData(stores, services, options),
    );
  return { ...stores, accountActions };
}

function listDocumentStores(
  stores: AppStores,
): Pick<DocumentStore<object>, 'loadDocument' | 'hasNewerFormat'>[] {
  return [stores.backupStore, stores.onboardingStore, stores.sessionStore, stores.settingsStore];
}

/** Reads all persisted state. Rejects if storage cannot be read; calling it again retries. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    ...listDocumentStores(stores).map((store) => store.loadDocument()),
    stores.tripStore.loadTrips(),
  ]);
}

/** Returns whether a newer app version wrote a document that every screen depends on. */
export function isUpdateRequired(stores: AppStores): boolean {
  return listDocumentStores(stores).some((store) => store.hasNewerFormat());
}

/** Starts the work that runs without a screen. `stores` must be loaded. */
export function startBackgroundTasks(stores: AppStores, services: AppServices): Unsubscribe {
  return combineUnsubscribes([
    stores.clockStore.startClock(),
    stores.syncStore.startSync(),
    startExportCleanup(services.files, services.lifecycle, services.logger),
    startWidgetPublishing(stores, services),
  ]);
}
