import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, type HexColor } from 'react-native-android-widget';

import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import type { CountContent } from '@/lib/widgets/widgetContent';
import { getWidgetMetrics, type WidgetMetrics } from '@/lib/widgets/widgetMetrics';

import { FILL_STYLE, ROW_STYLE, type LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

const BAR_STYLE = { height: 6, borderRadius: 3 } as const;

interface SectionProps {
  content: CountContent;
  metrics: WidgetMetrics;
}

function TripSummary({ content, metrics }: SectionProps): ReactElement {
  return (
    <FlexWidget style={{ width: 0, flex: 1, marginRight: SPACING.md }}>
      <WidgetText
        text={content.title}
        maxLines={metrics.titleLineCount}
        truncate="END"
        style={{ fontSize: metrics.titleSize, fontWeight: '700' }}
      />
      <WidgetText
        text={content.dateText}
        maxLines={2}
        style={{ fontSize: metrics.captionSize, fontWeight: '500' }}
      />
    </FlexWidget>
  );
}

function CountColumn({ content, metrics }: SectionProps): ReactElement {
  const { valueText, caption } = content.count;
  const { captionSize, valueFontSize, isMedium } = metrics;
  return (
    <FlexWidget style={{ alignItems: isMedium ? 'flex-end' : 'flex-start' }}>
      <WidgetText
        text={valueText}
        style={{ fontFamily: DISPLAY_FONT_FAMILY, fontSize: valueFontSize }}
      />
      {caption !== '' && (
        <WidgetText
          text={caption}
          // Digits have no descender, so the caption moves up into that space.
          style={{ fontSize: captionSize, fontWeight: '700', marginTop: -0.1 * valueFontSize }}
        />
      )}
    </FlexWidget>
  );
}

function ProgressBar({ progress }: { progress: number }): ReactElement {
  // The native side reads `flex` as an integer.
  const percentage = Math.round(progress * 100);
  return (
    <FlexWidget
      style={{
        ...ROW_STYLE,
        ...BAR_STYLE,
        marginTop: SPACING.sm,
        backgroundColor: OVERLAY_COLORS.lighten,
      }}
    >
      <FlexWidget
        style={{ ...BAR_STYLE, width: 0, flex: percentage, backgroundColor: '#FFFFFF' }}
      />
      <FlexWidget style={{ width: 0, flex: 100 - percentage }} />
    </FlexWidget>
  );
}

/** The top row and the bottom section are separate layers, so neither can displace the other. */
export function CountWidget({
  content,
  size,
  colorScheme,
}: LayoutProps<CountContent>): ReactElement {
  const { valueText, statusLabel, progress } = content.count;
  const metrics = getWidgetMetrics(size, valueText);
  const { isMedium, padding } = metrics;
  const [from, to] = content.gradients[colorScheme] as [HexColor, HexColor];
  return (
    <OverlapWidget
      accessibilityLabel={isMedium ? content.accessibilityLabel : statusLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      style={{
        ...FILL_STYLE,
        borderRadius: RADIUS.hero,
        backgroundGradient: { from, to, orientation: 'TL_BR' },
      }}
    >
      <FlexWidget
        style={{ ...ROW_STYLE, justifyContent: 'space-between', alignItems: 'center', padding }}
      >
        <WidgetText text={content.emoji} style={{ fontSize: metrics.emojiSize }} />
        {isMedium && <WidgetText text={content.flag} style={{ fontSize: metrics.flagSize }} />}
      </FlexWidget>
      <FlexWidget style={{ ...FILL_STYLE, justifyContent: 'flex-end', padding }}>
        <FlexWidget style={{ ...ROW_STYLE, alignItems: 'flex-end' }}>
          {isMedium && <TripSummary content={content} metrics={metrics} />}
          <CountColumn content={content} metrics={metrics} />
        </FlexWidget>
        {progress > 0 && <ProgressBar progress={progress} />}
      </FlexWidget>
    </OverlapWidget>
  );
}
