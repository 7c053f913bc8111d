import { createWidget } from 'expo-widgets';

import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { getPublishedSpan } from '@/lib/widgets/widgetDays';
import { WIDGET_NAMES } from '@/lib/widgets/widgetName';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';
import { buildWidgetTimelines } from '@/lib/widgets/widgetTimeline';

import { WidgetLayout } from './ios/WidgetLayout';

export function initializeWidgets(): WidgetPublisher {
  return {
    async publishSnapshots(snapshots) {
      const today = getDeviceTimeZone().getDate(new Date());
      const timelines = buildWidgetTimelines(snapshots, getPublishedSpan(today));
      for (const widgetName of WIDGET_NAMES) {
        // createWidget stores the layout. Calling it only here keeps an earlier app version's layout
        // paired with that version's timeline until both are replaced.
        createWidget(widgetName, WidgetLayout).updateTimeline(timelines[widgetName]);
      }
    },
  };
}
