import type { ReactElement } from 'react';
import type { WidgetRepresentation } from 'react-native-android-widget';

import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { ColorScheme } from '@/lib/theme/colors';
import { getWidgetContent } from '@/lib/widgets/widgetContent';
import { getWidgetMetrics, type WidgetSize } from '@/lib/widgets/widgetMetrics';
import type { WidgetSnapshot } from '@/lib/widgets/widgetSnapshot';

import { EmptyWidget } from './EmptyWidget';
import { TripWidget } from './TripWidget';

/** Renders the current date in both schemes, so the launcher switches them without the app. */
export function renderSnapshots(
  snapshots: readonly WidgetSnapshot[],
  size: WidgetSize,
): WidgetRepresentation {
  const content = getWidgetContent(snapshots, getDeviceTimeZone().getDate(new Date()));
  const metrics = getWidgetMetrics(size, content?.valueText);

  function renderScheme(colorScheme: ColorScheme): ReactElement {
    return content ? (
      <TripWidget content={content} metrics={metrics} colorScheme={colorScheme} />
    ) : (
      <EmptyWidget metrics={metrics} colorScheme={colorScheme} />
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
