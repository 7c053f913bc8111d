import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/lib/dates/formatDate';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { LOCK_SCREEN_GRADIENT } from '@/lib/theme/wallpaperColors';
import { getLockScreenText } from '@/lib/widgets/lockScreenText';
import { EMPTY_WIDGET_TEXT, type WidgetContent } from '@/lib/widgets/widgetContent';
import { useToday } from '@/store/hooks';

import { CircularWidgetPreview } from './CircularWidgetPreview';
import { PreviewText } from './PreviewText';

/** The inline, circular and rectangular widgets around a decorative clock. */
export function LockScreenPreview({ content }: { content: WidgetContent | undefined }): ReactNode {
  const today = useToday();
  const { inline, rectangular } = getLockScreenText(content);
  const statusLabel = content?.statusLabel ?? EMPTY_WIDGET_TEXT;
  return (
    <LinearGradient colors={LOCK_SCREEN_GRADIENT} style={styles.wallpaper}>
      <View
        accessible
        role="img"
        aria-label={`Inline widget: ${statusLabel}`}
        style={styles.dateRow}
      >
        <PreviewText size={17}>{formatDate(today, 'ddd D')}</PreviewText>
        <PreviewText size={17}>{inline}</PreviewText>
      </View>
      <PreviewText aria-hidden size={80} style={styles.clock}>
        9:41
      </PreviewText>
      <View style={styles.widgetRow}>
        <View accessible role="img" aria-label={`Circular widget: ${statusLabel}`}>
          <CircularWidgetPreview content={content} />
        </View>
        <View accessible role="img" aria-label={`Rectangular widget: ${statusLabel}`}>
          <PreviewText size={13}>{rectangular[0]}</PreviewText>
          <PreviewText size={21}>{rectangular[1]}</PreviewText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', paddingVertical: SPACING.xl, borderRadius: RADIUS.sheet },
  dateRow: { flexDirection: 'row', gap: SPACING.sm },
  clock: { opacity: 0.5 },
  widgetRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
