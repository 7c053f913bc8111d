import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppColorScheme } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { HOME_SCREEN_COLORS } from '@/lib/theme/wallpaperColors';
import type { WidgetContent } from '@/lib/widgets/widgetContent';

import { HomeWidgetPreview } from './HomeWidgetPreview';

const GAP = SPACING.lg;
const MAX_MEDIUM_WIDTH = 350;
const APP_ICON_COUNT = 4;

/** The small and medium widgets on a wallpaper, beside blank app icons for scale. */
export function HomeScreenPreview({ content }: { content: WidgetContent | undefined }): ReactNode {
  const { wallpaper, appIcon } = HOME_SCREEN_COLORS[useAppColorScheme()];
  // The screen gutter and the wallpaper's padding apply on both sides.
  const mediumWidth = Math.min(MAX_MEDIUM_WIDTH, useWindowDimensions().width - 4 * GAP);
  const side = (mediumWidth - GAP) / 2;
  const smallSize = { width: side, height: side };
  return (
    <View style={[styles.wallpaper, { backgroundColor: wallpaper }]}>
      <View style={styles.row}>
        <HomeWidgetPreview content={content} size={smallSize} />
        <View style={[styles.appIconGrid, smallSize]}>
          {range(APP_ICON_COUNT).map((index) => (
            <View key={index} style={[styles.appIcon, { backgroundColor: appIcon }]} />
          ))}
        </View>
      </View>
      <HomeWidgetPreview content={content} size={{ width: mediumWidth, height: side }} />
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
