import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, type HexColor } from 'react-native-android-widget';

import { OVERLAY_COLORS, type ColorScheme } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { getWidgetGradient } from '@/lib/theme/tripColors';
import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import { getWidgetUrl, type WidgetContent } from '@/lib/widgets/widgetContent';
import type { WidgetMetrics } from '@/lib/widgets/widgetMetrics';

import { WidgetText } from './WidgetText';

const FILL_STYLE = { width: 'match_parent', height: 'match_parent' } as const;
const ROW_STYLE = { width: 'match_parent', flexDirection: 'row' } as const;
const BAR_STYLE = { height: 6, borderRadius: 3 } as const;

interface SectionProps {
  content: WidgetContent;
  metrics: WidgetMetrics;
}

function TripSummary({ content, metrics }: SectionProps): ReactElement {
  return (
    <FlexWidget style={{ width: 0, flex: 1, marginRight: SPACING.md }}>
      <WidgetText
        text={content.snapshot.title}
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

function Countdown({ content, metrics }: SectionProps): ReactElement {
  const { captionSize, valueFontSize, isMedium } = metrics;
  return (
    <FlexWidget style={{ alignItems: isMedium ? 'flex-end' : 'flex-start' }}>
      <WidgetText
        text={content.valueText}
        style={{ fontFamily: DISPLAY_FONT_FAMILY, fontSize: valueFontSize }}
      />
      {!content.isOngoing && (
        <WidgetText
          text={`${content.unit} to go`}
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
export function TripWidget({
  content,
  metrics,
  colorScheme,
}: SectionProps & { colorScheme: ColorScheme }): ReactElement {
  const { snapshot } = content;
  const { isMedium, padding } = metrics;
  const [from, to] = getWidgetGradient(snapshot.color, colorScheme) as [HexColor, HexColor];
  return (
    <OverlapWidget
      accessibilityLabel={isMedium ? content.accessibilityLabel : content.statusLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: getWidgetUrl(snapshot) }}
      style={{
        ...FILL_STYLE,
        borderRadius: RADIUS.hero,
        backgroundGradient: { from, to, orientation: 'TL_BR' },
      }}
    >
      <FlexWidget
        style={{ ...ROW_STYLE, justifyContent: 'space-between', alignItems: 'center', padding }}
      >
        <WidgetText text={snapshot.emoji} style={{ fontSize: metrics.emojiSize }} />
        {isMedium && <WidgetText text={snapshot.flag} style={{ fontSize: metrics.flagSize }} />}
      </FlexWidget>
      <FlexWidget style={{ ...FILL_STYLE, justifyContent: 'flex-end', padding }}>
        <FlexWidget style={{ ...ROW_STYLE, alignItems: 'flex-end' }}>
          {isMedium && <TripSummary content={content} metrics={metrics} />}
          <Countdown content={content} metrics={metrics} />
        </FlexWidget>
        {content.isOngoing && <ProgressBar progress={content.progress} />}
      </FlexWidget>
    </OverlapWidget>
  );
}
