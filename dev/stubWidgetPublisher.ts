import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';

/** Discards the snapshots, because a browser has no widget host. */
export const stubWidgetPublisher: WidgetPublisher = {
  publishSnapshots: () => Promise.resolve(),
};
