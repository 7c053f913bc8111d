import type { Widget, WidgetTimelineEntry } from 'expo-widgets';

import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { getPublishedSpan } from '@/lib/widgets/widgetDays';
import { WIDGET_NAMES, type WidgetName } from '@/lib/widgets/widgetName';
import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';
import { buildWidgetTimelines, type TimelineEntry } from '@/lib/widgets/widgetTimeline';

type TimelineWidget = Pick<Widget<TimelineEntry>, 'reload' | 'updateTimeline'>;

/** The patched provider resolves `localTime` itself, so `date` is only its fallback. */
function toDatedEntry(entry: TimelineEntry): WidgetTimelineEntry<TimelineEntry> {
  return { date: new Date(entry.localTime), props: entry };
}

/**
 * `createWidget` stores the widget's layout. Only a publish calls it, which keeps an earlier app
 * version's layout paired with that version's timeline until both are replaced.
 */
export function createTimelinePublisher(
  createWidget: (widgetName: WidgetName) => TimelineWidget,
): WidgetPublisher {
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
        const widget = createWidget(widgetName);
        if (timelines) widget.updateTimeline(timelines[widgetName].map(toDatedEntry));
        else widget.reload();
      }
      publishedKey = key;
    },
  };
}
