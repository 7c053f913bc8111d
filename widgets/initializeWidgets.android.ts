import type { ComponentType } from 'react';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { writeSnapshots } from '@/lib/widgets/snapshotStorage';
import { writeTripChoice } from '@/lib/widgets/tripChoice';
import { WIDGET_NAMES } from '@/lib/widgets/widgetName';
import type { WidgetConfigurationProps, WidgetPublisher } from '@/lib/widgets/widgetPublisher';

import { connectConfigurationScreen } from './android/connectConfigurationScreen';
import { renderStoredWidget } from './android/renderStoredWidget';

/** Updates by id, because `requestWidgetUpdate` neither awaits a render nor reports its failure. */
async function redrawWidgets(storage: KeyValueStorage): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    for (const { widgetId } of await getWidgetInfo(widgetName)) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => renderStoredWidget(storage, widgetInfo),
      });
    }
  }
}

export function initializeWidgets(
  storage: KeyValueStorage,
  ConfigurationScreen: ComponentType<WidgetConfigurationProps>,
): WidgetPublisher {
  // Runs when a widget is added, resized or removed, after a reboot or a clock change, on the alarm
  // and once per update period.
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') {
      await writeTripChoice(storage, widgetInfo.widgetId, null);
    } else {
      renderWidget(await renderStoredWidget(storage, widgetInfo));
    }
  });
  registerWidgetConfigurationScreen(connectConfigurationScreen(storage, ConfigurationScreen));

  return {
    async publishSnapshots(snapshots) {
      await writeSnapshots(storage, snapshots);
      await redrawWidgets(storage);
    },
    requestPlacement: (widgetName) => requestPinWidget({ widgetName }),
  };
}
