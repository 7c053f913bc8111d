import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readSnapshots, writeSnapshots } from '@/lib/widgets/snapshotStorage';
import { WIDGET_NAME } from '@/lib/widgets/widgetName';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';

import { renderSnapshots } from './android/renderSnapshots';

export function initializeWidgets(storage: KeyValueStorage): WidgetPublisher {
  // Runs when a widget is added or resized, after a reboot, and once per update period.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderSnapshots(await readSnapshots(storage), widgetInfo));
  });

  return {
    async publishSnapshots(snapshots) {
      await writeSnapshots(storage, snapshots);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshots(snapshots, widgetInfo),
      });
    },
    requestPlacement: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
