import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { ColorScheme } from '@/lib/theme/colors';
import { readSnapshots } from '@/lib/widgets/snapshotStorage';
import { readChosenSnapshot } from '@/lib/widgets/tripChoice';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import type { WidgetSize } from '@/lib/widgets/widgetMetrics';
import { WIDGET_NAMES } from '@/lib/widgets/widgetName';
import { getWidgetState } from '@/lib/widgets/widgetTimeline';

import { CountWidget } from './CountWidget';
import { EmptyWidget } from './EmptyWidget';
import { TripListWidget } from './TripListWidget';
import { scheduleRedraw } from './widgetAlarm';

const widgetNameSchema = z.enum(WIDGET_NAMES);

function renderContent(
  content: WidgetContent,
  size: WidgetSize,
  colorScheme: ColorScheme,
): ReactElement {
  switch (content.type) {
    case 'count':
      return <CountWidget content={content} size={size} colorScheme={colorScheme} />;
    case 'list':
      return <TripListWidget content={content} size={size} colorScheme={colorScheme} />;
    default:
      return <EmptyWidget content={content} size={size} colorScheme={colorScheme} />;
  }
}

/**
 * Renders a widget from storage and schedules its next redraw. It renders both schemes, so that the
 * launcher switches between them without the app.
 */
export async function renderStoredWidget(
  storage: KeyValueStorage,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  const now = new Date();
  const widgetName = widgetNameSchema.parse(widgetInfo.widgetName);
  const chosenSnapshot = await readChosenSnapshot(storage, widgetInfo.widgetId, now);
  const snapshots = chosenSnapshot ? [chosenSnapshot] : await readSnapshots(storage);
  const { content, nextChange } = getWidgetState(widgetName, snapshots, now);
  scheduleRedraw(nextChange);
  return {
    light: renderContent(content, widgetInfo, 'light'),
    dark: renderContent(content, widgetInfo, 'dark'),
  };
}
