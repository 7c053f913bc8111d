import { startExportCleanup } from '@/lib/files/exportCleanup';
import type { Unsubscribe } from '@/lib/platformEvents';
import type { AppServices } from '@/lib/services';

import { createBackupStore, type BackupStore } from './backupStore';
import { createClockStore, type ClockStore } from './clockStore';
import { createSyncedStores, type SyncedStores } from './syncedStores';
import { createTripListStore, type TripListStore } from './tripListStore';
import { startWidgetPublishing } from './widgetPublishing';

export interface AppStores extends SyncedStores {
  backupStore: BackupStore;
  clockStore: ClockStore;
  tripListStore: TripListStore;
}

export function createAppStores(services: AppServices, getDeviceTime = Date.now): AppStores {
  const { files, lifecycle, storage } = services;
  const syncedStores = createSyncedStores(services, getDeviceTime);
  const { settingsStore, syncStore, tripStore } = syncedStores;
  return {
    ...syncedStores,
    backupStore: createBackupStore(storage, files, tripStore, settingsStore, syncStore),
    clockStore: createClockStore(lifecycle),
    tripListStore: createTripListStore(),
  };
}

/** Reads all persisted state. Rejects if storage cannot be read; calling it again retries. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.backupStore.loadDocument(),
    stores.onboardingStore.loadDocument(),
    stores.sessionStore.loadDocument(),
    stores.settingsStore.loadDocument(),
    stores.tripStore.loadTrips(),
  ]);
}

/** Starts the work that runs without a screen. `stores` must be loaded. */
export function startBackgroundTasks(stores: AppStores, services: AppServices): Unsubscribe {
  const stopFunctions = [
    stores.clockStore.startClock(),
    stores.syncStore.startSync(),
    startExportCleanup(services.files, services.lifecycle, services.logger),
    startWidgetPublishing(stores, services),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
