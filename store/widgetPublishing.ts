import { debounce } from 'es-toolkit';

import type { Logger } from '@/lib/errors/logger';
import { combineUnsubscribes, type AppLifecycle, type Unsubscribe } from '@/lib/platformEvents';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';
import { buildWidgetSnapshots } from '@/lib/widgets/widgetSnapshot';

import type { ClockStore } from './clockStore';
import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

/** Short, because timers stop once the app is in the background. */
export const PUBLISH_DEBOUNCE_MS = 200;

interface PublishingStores {
  clockStore: ClockStore;
  settingsStore: SettingsStore;
  tripStore: TripStore;
}

interface PublishingServices {
  lifecycle: AppLifecycle;
  logger: Logger;
  widgetPublisher: WidgetPublisher;
}

/** Publishes at launch, on foreground, at midnight and after any change to trips or settings. */
export function startWidgetPublishing(
  { clockStore, settingsStore, tripStore }: PublishingStores,
  { lifecycle, logger, widgetPublisher }: PublishingServices,
): Unsubscribe {
  async function publishCurrentState(): Promise<void> {
    const snapshots = buildWidgetSnapshots(tripStore.getState().trips, {
      pinnedTripId: settingsStore.getState().value.widgetTripId,
      today: clockStore.getState().today,
      writtenAt: Date.now(),
    });
    await widgetPublisher.publishSnapshots(snapshots);
  }

  const schedulePublish = debounce(() => {
    // The next change or foreground retries a failed publish.
    publishCurrentState().catch((error: unknown) => logger.logError('publishSnapshots', error));
  }, PUBLISH_DEBOUNCE_MS);

  schedulePublish();
  return combineUnsubscribes([
    clockStore.subscribe(schedulePublish),
    settingsStore.subscribe(schedulePublish),
    tripStore.subscribe(schedulePublish),
    lifecycle.subscribeToForeground(schedulePublish),
    schedulePublish.cancel,
  ]);
}
