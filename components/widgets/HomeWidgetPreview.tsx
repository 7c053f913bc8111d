import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppColorScheme, useColors } from '@/components/ui/theme';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { CountContent, MessageContent, WidgetContent } from '@/lib/widgets/widgetContent';
import { getWidgetMetrics, type WidgetSize } from '@/lib/widgets/widgetMetrics';

import { ListWidgetPreview } from './ListWidgetPreview';
import { PreviewText, PreviewValue } from './PreviewText';

interface LayoutProps<Content extends WidgetContent> {
  content: Content;
  size: WidgetSize;
}

function EmptyLayout({ content, size }: LayoutProps<MessageContent>): ReactNode {
  const colors = useColors();
  const { addIconSize, padding, titleSize } = getWidgetMetrics(size);
  return (
    <View style={[styles.emptyLayout, { padding, backgroundColor: colors.card }]}>
      <View style={[styles.addIcon, { width: addIconSize, backgroundColor: colors.primary }]}>
        <Icon name="add" size={addIconSize * 0.6} color="onPrimary" />
      </View>
      <PreviewText size={titleSize} color="label" numberOfLines={2}>
        {content.text}
      </PreviewText>
    </View>
  );
}

function CountLayout({ content, size }: LayoutProps<CountContent>): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { valueText, caption, statusLabel, progress } = content.count;
  const metrics = getWidgetMetrics(size, valueText);
  const { captionSize, valueFontSize, isMedium, padding } = metrics;
  return (
    <LinearGradient
      colors={content.gradients[colorScheme]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.countLayout, { padding }]}
    >
      <View style={[styles.topRow, { padding }]}>
        <Emoji emoji={content.emoji} size={metrics.emojiSize} />
        {isMedium && <Emoji emoji={content.flag} size={metrics.flagSize} />}
      </View>
      <View style={styles.bottomRow}>
        {isMedium && (
          <View style={layoutStyles.fill}>
            <PreviewText size={metrics.titleSize} numberOfLines={metrics.titleLineCount}>
              {content.title}
            </PreviewText>
            <PreviewText size={captionSize} numberOfLines={2} style={styles.dates}>
              {content.dateText}
            </PreviewText>
          </View>
        )}
        <View style={isMedium && styles.trailingColumn}>
          <PreviewValue size={valueFontSize}>{valueText}</PreviewValue>
          {caption !== '' && (
            <PreviewText size={captionSize} style={{ marginTop: -0.05 * valueFontSize }}>
              {caption}
            </PreviewText>
          )}
        </View>
      </View>
      {progress > 0 && (
        <ProgressBar
          label={statusLabel}
          progress={progress}
          fillColor={colors.onPrimary}
          trackColor={OVERLAY_COLORS.lighten}
        />
      )}
    </LinearGradient>
  );
}

function ContentLayout({ content, size }: LayoutProps<WidgetContent>): ReactNode {
  switch (content.type) {
    case 'count':
      return <CountLayout content={content} size={size} />;
    case 'list':
      return <ListWidgetPreview content={content} height={size.height} />;
    default:
      return <EmptyLayout content={content} size={size} />;
  }
}

function describeContent(content: WidgetContent, size: WidgetSize): string {
  switch (content.type) {
    case 'count':
      return getWidgetMetrics(size).isMedium
        ? content.accessibilityLabel
        : content.count.statusLabel;
    case 'list':
      return content.rows.map((row) => row.accessibilityLabel).join('. ');
    default:
      return content.text;
  }
}

export function HomeWidgetPreview({
  name,
  content,
  size,
}: LayoutProps<WidgetContent> & { name: string }): ReactNode {
  const label = `${name} widget: ${describeContent(content, size)}`;
  return (
    <View accessible role="img" aria-label={label} style={[styles.widget, size]}>
      <ContentLayout content={content} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  emptyLayout: { flex: 1, justifyContent: 'space-between' },
  addIcon: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  countLayout: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  topRow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  dates: { marginTop: 2, fontWeight: '500' },
  trailingColumn: { alignItems: 'flex-end' },
});
