import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/lib/dates/formatDate';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { LOCK_SCREEN_GRADIENT } from '@/lib/theme/wallpaperColors';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import { WIDGET_LABELS, type WidgetName } from '@/lib/widgets/widgetName';
import { useToday } from '@/store/hooks';

import { CircularWidgetPreview } from './CircularWidgetPreview';
import { PreviewText } from './PreviewText';

interface LockScreenPreviewProps {
  widgetName: WidgetName;
  content: WidgetContent;
}

/** The inline, circular and rectangular forms around a decorative clock. A list has none. */
export function LockScreenPreview({ widgetName, content }: LockScreenPreviewProps): ReactNode {
  const today = useToday();
  if (content.type === 'list') return null;

  const { title } = WIDGET_LABELS[widgetName];
  const { lockScreen, statusLabel, progress } =
    content.type === 'count'
      ? content.count
      : { lockScreen: content.lockScreen, statusLabel: content.text, progress: 0 };
  const { inline, circular, rectangular } = lockScreen;
  return (
    <LinearGradient colors={LOCK_SCREEN_GRADIENT} style={styles.wallpaper}>
      <View
        accessible
        role="img"
        aria-label={`Inline ${title} widget: ${statusLabel}`}
        style={styles.dateRow}
      >
        <PreviewText size={16}>{formatDate(today, 'ddd D')}</PreviewText>
        <PreviewText size={16}>{inline}</PreviewText>
      </View>
      <PreviewText aria-hidden size={80} style={styles.clock}>
        9:41
      </PreviewText>
      <View style={styles.widgetRow}>
        <View accessible role="img" aria-label={`Circular ${title} widget: ${statusLabel}`}>
          <CircularWidgetPreview lines={circular} progress={progress} />
        </View>
        <View accessible role="img" aria-label={`Rectangular ${title} widget: ${statusLabel}`}>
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
