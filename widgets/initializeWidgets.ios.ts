import { createWidget } from 'expo-widgets';

import type { WidgetPublisher } from '@/lib/widgets/widgetPublisher';

import { createTimelinePublisher } from './ios/timelinePublisher';
import { WidgetLayout } from './ios/WidgetLayout';

export function initializeWidgets(): WidgetPublisher {
  return createTimelinePublisher((widgetName) => createWidget(widgetName, WidgetLayout));
}
