import { startExportCleanup } from '@/lib/files/exportCleanup';
import type { AppServices, Unsubscribe } from '@/lib/services';
import { ONBOARDING_DOCUMENT, type OnboardingState } from '@/lib/settings/onboardingDocument';
import type { EditContext } from '@/lib/storage/localRecord';

import { createBackupStore, type BackupStore } from './backupStore';
import { createClockStore, type ClockStore } from './clockStore';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTripListStore, type TripListStore } from './tripListStore';
import { createTripStore, type TripStore } from './tripStore';
import { startWidgetPublishing } from './widgetPublishing';

export interface AppStores {
  backupStore: BackupStore;
  clockStore: ClockStore;
  onboardingStore: DocumentStore<OnboardingState>;
  settingsStore: SettingsStore;
  tripListStore: TripListStore;
  tripStore: TripStore;
}

function getEditContext(): EditContext {
  return { ownerId: null, now: Date.now() };
}

export function createAppStores({ files, lifecycle, storage }: AppServices): AppStores {
  const settingsStore = createSettingsStore(storage, getEditContext);
  const tripStore = createTripStore(storage, getEditContext);
  return {
    backupStore: createBackupStore(storage, files, tripStore, settingsStore),
    clockStore: createClockStore(lifecycle),
    onboardingStore: createDocumentStore(storage, ONBOARDING_DOCUMENT),
    settingsStore,
    tripListStore: createTripListStore(),
    tripStore,
  };
}

/** Reads all persisted state. Rejects if storage cannot be read; calling it again retries. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.backupStore.loadDocument(),
    stores.onboardingStore.loadDocument(),
    stores.settingsStore.loadDocument(),
    stores.tripStore.loadTrips(),
  ]);
}

/** Starts the work that runs without a screen. `stores` must be loaded. */
export function startBackgroundTasks(stores: AppStores, services: AppServices): Unsubscribe {
  const stopFunctions = [
    stores.clockStore.startClock(),
    startExportCleanup(services.files, services.lifecycle),
    startWidgetPublishing(stores, services),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
