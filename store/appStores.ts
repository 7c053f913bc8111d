import type { AppServices, Unsubscribe } from '@/lib/services';
import { ONBOARDING_DOCUMENT, type OnboardingState } from '@/lib/settings/onboardingDocument';
import type { EditContext } from '@/lib/storage/localRecord';

import { createClockStore, type ClockStore } from './clockStore';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTripListStore, type TripListStore } from './tripListStore';
import { createTripStore, type TripStore } from './tripStore';

export interface AppStores {
  clockStore: ClockStore;
  onboardingStore: DocumentStore<OnboardingState>;
  settingsStore: SettingsStore;
  tripListStore: TripListStore;
  tripStore: TripStore;
}

function getEditContext(): EditContext {
  return { ownerId: null, now: Date.now() };
}

export function createAppStores({ lifecycle, storage }: AppServices): AppStores {
  return {
    clockStore: createClockStore(lifecycle),
    onboardingStore: createDocumentStore(storage, ONBOARDING_DOCUMENT),
    settingsStore: createSettingsStore(storage, getEditContext),
    tripListStore: createTripListStore(),
    tripStore: createTripStore(storage, getEditContext),
  };
}

/** Reads all persisted state. Rejects if storage cannot be read; calling it again retries. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.onboardingStore.loadDocument(),
    stores.settingsStore.loadDocument(),
    stores.tripStore.loadTrips(),
  ]);
}

/** Starts the work that runs without a screen. `stores` must be loaded. */
export function startBackgroundTasks(stores: AppStores): Unsubscribe {
  const stopFunctions = [stores.clockStore.startClock()];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
