import { createWidget } from 'expo-widgets';

import { WIDGET_NAME } from '@/lib/widgets/widgetName';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';
import { buildWidgetTimeline } from '@/lib/widgets/widgetTimeline';

import { CountdownWidget } from './ios/CountdownWidget';

export function initializeWidgets(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, CountdownWidget);
  return {
    async publishSnapshots(snapshots) {
      widget.updateTimeline(buildWidgetTimeline(snapshots, new Date()));
    },
  };
}
