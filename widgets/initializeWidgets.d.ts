import type { ComponentType } from 'react';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { WidgetConfigurationProps, WidgetPublisher } from '@/lib/widgets/widgetPublisher';

/**
 * Registers the platform's widgets and returns their publisher. Call it while the entry module
 * loads: Android runs the widget task and `ConfigurationScreen` without mounting the app.
 */
export function initializeWidgets(
  storage: KeyValueStorage,
  ConfigurationScreen: ComponentType<WidgetConfigurationProps>,
): WidgetPublisher;
