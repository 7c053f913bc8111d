import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppColorScheme, useColors } from '@/components/ui/theme';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { getWidgetGradient } from '@/lib/theme/tripColors';
import { createDisplayStyle } from '@/lib/theme/typography';
import { EMPTY_WIDGET_TEXT, type WidgetContent } from '@/lib/widgets/widgetContent';
import { getWidgetMetrics, type WidgetMetrics, type WidgetSize } from '@/lib/widgets/widgetMetrics';

import { PreviewText } from './PreviewText';

/** The scale at which the system font is no wider than the condensed display font. */
const SYSTEM_FONT_SCALE = 0.76;

/** The iOS widget sets its value in the system font. */
function getValueStyle(valueFontSize: number): TextStyle {
  const displayStyle = createDisplayStyle(valueFontSize);
  return Platform.OS === 'ios'
    ? { fontSize: valueFontSize * SYSTEM_FONT_SCALE, lineHeight: displayStyle.lineHeight }
    : { ...displayStyle, fontWeight: 'normal' };
}

function EmptyLayout({ metrics }: { metrics: WidgetMetrics }): ReactNode {
  const colors = useColors();
  const { addIconSize, padding, titleSize } = metrics;
  return (
    <View style={[styles.emptyLayout, { padding, backgroundColor: colors.card }]}>
      <View style={[styles.addIcon, { width: addIconSize, backgroundColor: colors.primary }]}>
        <Icon name="add" size={addIconSize * 0.6} color="onPrimary" />
      </View>
      <PreviewText size={titleSize} style={{ color: colors.label }}>
        {EMPTY_WIDGET_TEXT}
      </PreviewText>
    </View>
  );
}

interface TripLayoutProps {
  content: WidgetContent;
  metrics: WidgetMetrics;
}

function TripLayout({ content, metrics }: TripLayoutProps): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { snapshot, isOngoing } = content;
  const { captionSize, valueFontSize, isMedium, padding } = metrics;
  return (
    <LinearGradient
      colors={getWidgetGradient(snapshot.color, colorScheme)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tripLayout, { padding }]}
    >
      <View style={[styles.topRow, { padding }]}>
        <Emoji emoji={snapshot.emoji} size={metrics.emojiSize} />
        {isMedium && <Emoji emoji={snapshot.flag} size={metrics.flagSize} />}
      </View>
      <View style={styles.bottomRow}>
        {isMedium && (
          <View style={layoutStyles.fill}>
            <PreviewText size={metrics.titleSize} numberOfLines={metrics.titleLineCount}>
              {snapshot.title}
            </PreviewText>
            <PreviewText size={captionSize} numberOfLines={2} style={styles.dates}>
              {content.dateText}
            </PreviewText>
          </View>
        )}
        <View style={isMedium && styles.trailingColumn}>
          <PreviewText size={valueFontSize} style={getValueStyle(valueFontSize)}>
            {content.valueText}
          </PreviewText>
          {!isOngoing && (
            <PreviewText size={captionSize} style={{ marginTop: -0.05 * valueFontSize }}>
              {content.unit} to go
            </PreviewText>
          )}
        </View>
      </View>
      {isOngoing && (
        <ProgressBar
          label={content.statusLabel}
          progress={content.progress}
          fillColor={colors.onPrimary}
          trackColor={OVERLAY_COLORS.lighten}
        />
      )}
    </LinearGradient>
  );
}

interface HomeWidgetPreviewProps {
  content: WidgetContent | undefined;
  size: WidgetSize;
}

export function HomeWidgetPreview({ content, size }: HomeWidgetPreviewProps): ReactNode {
  const metrics = getWidgetMetrics(size, content?.valueText);
  const label = metrics.isMedium
    ? `Medium widget: ${content?.accessibilityLabel ?? EMPTY_WIDGET_TEXT}`
    : `Small widget: ${content?.statusLabel ?? EMPTY_WIDGET_TEXT}`;
  return (
    <View accessible role="img" aria-label={label} style={[styles.widget, size]}>
      {content ? (
        <TripLayout content={content} metrics={metrics} />
      ) : (
        <EmptyLayout metrics={metrics} />
      )}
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
  tripLayout: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm },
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
