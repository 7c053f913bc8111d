import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';

/**
 * Registers the platform's widget and returns its publisher. Call it while the entry module loads:
 * Android runs the widget task without mounting the app.
 */
export function initializeWidgets(storage: KeyValueStorage): WidgetPublisher;
