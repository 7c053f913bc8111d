import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppColorScheme } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { HOME_SCREEN_COLORS } from '@/lib/theme/wallpaperColors';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import { LIST_METRICS } from '@/lib/widgets/widgetMetrics';
import { WIDGET_LABELS, type WidgetName } from '@/lib/widgets/widgetName';

import { HomeWidgetPreview } from './HomeWidgetPreview';

const GAP = SPACING.lg;
const MAX_MEDIUM_WIDTH = 350;
const APP_ICON_COUNT = 4;
const LIST_ROW_HEIGHT = 48;

interface HomeScreenPreviewProps {
  widgetName: WidgetName;
  content: WidgetContent;
}

/** The sizes of one widget on a wallpaper. Blank app icons beside the small size give the scale. */
export function HomeScreenPreview({ widgetName, content }: HomeScreenPreviewProps): ReactNode {
  const { wallpaper, appIcon } = HOME_SCREEN_COLORS[useAppColorScheme()];
  const { title } = WIDGET_LABELS[widgetName];
  // The screen gutter and the wallpaper's padding apply on both sides.
  const width = Math.min(MAX_MEDIUM_WIDTH, useWindowDimensions().width - 4 * GAP);
  const side = (width - GAP) / 2;
  const smallSize = { width: side, height: side };
  const rowCount = content.type === 'list' ? content.rows.length : 0;
  const wideSize = {
    width,
    height: Math.max(side, rowCount * LIST_ROW_HEIGHT + 2 * LIST_METRICS.padding),
  };
  return (
    <View style={[styles.wallpaper, { backgroundColor: wallpaper }]}>
      {widgetName !== 'ComingUp' && (
        <View style={styles.row}>
          <HomeWidgetPreview name={`Small ${title}`} content={content} size={smallSize} />
          <View style={[styles.appIconGrid, smallSize]}>
            {range(APP_ICON_COUNT).map((index) => (
              <View key={index} style={[styles.appIcon, { backgroundColor: appIcon }]} />
            ))}
          </View>
        </View>
      )}
      {widgetName !== 'LastTrip' && (
        <HomeWidgetPreview name={`Wide ${title}`} content={content} size={wideSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', gap: GAP, padding: GAP, borderRadius: RADIUS.sheet },
  row: { flexDirection: 'row', gap: GAP },
  appIconGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    justifyContent: 'space-between',
  },
  appIcon: { width: '44%', height: '44%', borderRadius: RADIUS.card },
});
