import { createWidget } from 'expo-widgets';

import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { getPublishedSpan } from '@/lib/widgets/widgetDays';
import { WIDGET_NAMES } from '@/lib/widgets/widgetName';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';
import { buildWidgetTimelines } from '@/lib/widgets/widgetTimeline';

import { WidgetLayout } from './ios/WidgetLayout';

export function initializeWidgets(): WidgetPublisher {
  let publishedKey: string | undefined;
  return {
    async publishSnapshots(snapshots) {
      const span = getPublishedSpan(getDeviceTimeZone().getDate(new Date()));
      const key = JSON.stringify([
        span,
        snapshots.map((snapshot) => ({ ...snapshot, writtenAt: 0 })),
      ]);
      // Most publishes change no snapshot, and the timelines can exceed a megabyte.
      const timelines = key === publishedKey ? undefined : buildWidgetTimelines(snapshots, span);
      // After a failure below, the stored timelines match neither key.
      publishedKey = undefined;
      for (const widgetName of WIDGET_NAMES) {
        // createWidget stores the layout. Calling it only here keeps an earlier app version's layout
        // paired with that version's timeline until both are replaced.
        const widget = createWidget(widgetName, WidgetLayout);
        if (timelines) widget.updateTimeline(timelines[widgetName]);
        else widget.reload();
      }
      publishedKey = key;
    },
  };
}
