import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  Link,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  luminanceToAlpha,
  minimumScaleFactor,
  opacity,
  padding,
  privacySensitive,
  progressViewStyle,
  tint,
  widgetURL,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LockScreenText } from '@/lib/widgets/countText';
import type {
  CountContent,
  ListContent,
  MessageContent,
  RowContent,
  WidgetContent,
} from '@/lib/widgets/widgetContent';
import type { TimelineEntry } from '@/lib/widgets/widgetTimeline';

/**
 * Every iOS widget and family. Babel compiles this function to a string that the widget extension
 * evaluates, so it can refer to nothing outside its body but the `@expo/ui` names above.
 *
 * `props` is empty in the placeholder that WidgetKit renders without a timeline.
 */
export function WidgetLayout(
  props: Partial<TimelineEntry>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const { content } = props;
  const family = environment.widgetFamily;
  const renderingMode = environment.widgetRenderingMode ?? 'fullColor';
  const colorScheme = environment.colorScheme ?? 'light';
  const isHomeScreen = family.startsWith('system');
  const hasTripDetails = family === 'systemMedium' || family === 'systemLarge';
  const isFullColor = isHomeScreen && renderingMode === 'fullColor';
  const primaryStyle: ShapeStyle = { type: 'hierarchical', style: 'primary' };
  const labelColor = colorScheme === 'dark' ? '#F7F8F6' : '#111412';
  const textColor = content?.type === 'count' ? '#FFFFFF' : labelColor;
  const foreground = isFullColor ? textColor : primaryStyle;
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
  // Tinting keeps only the alpha channel, which would reduce an emoji to a solid shape.
  const emojiModifiers = renderingMode === 'accented' ? [luminanceToAlpha()] : [];

  // The native Text applies its modifiers twice, so padding and filters belong on a stack.
  function renderText(
    text: string,
    size: number,
    weight: 'bold' | 'semibold' = 'bold',
  ): ReactElement {
    return (
      <Text modifiers={[font({ size, weight }), lineLimit(1), minimumScaleFactor(0.4)]}>
        {text}
      </Text>
    );
  }

  function renderTitle(title: string, size: number, lineCount: number): ReactElement {
    return <Text modifiers={[font({ size, weight: 'bold' }), lineLimit(lineCount)]}>{title}</Text>;
  }

  function renderLockScreen(lockScreen: LockScreenText, progress: number): ReactElement {
    if (family === 'accessoryInline') return <Text>{lockScreen.inline}</Text>;
    if (family === 'accessoryRectangular') {
      return (
        <VStack alignment="leading" spacing={2} modifiers={[fillWidth]}>
          {renderText(lockScreen.rectangular[0], 13, 'semibold')}
          {renderText(lockScreen.rectangular[1], 21)}
        </VStack>
      );
    }
    const hasGauge = progress > 0;
    // The widget renderer drops a Gauge's labels, so the text is a layer above it.
    return (
      <ZStack>
        {hasGauge ? (
          <Gauge value={progress} modifiers={[gaugeStyle('circularCapacity')]} />
        ) : (
          <AccessoryWidgetBackground />
        )}
        <VStack spacing={-1} modifiers={[padding({ horizontal: 10 })]}>
          {renderText(lockScreen.circular[0], hasGauge ? 10 : 24)}
          {renderText(lockScreen.circular[1], hasGauge ? 17 : 10)}
        </VStack>
      </ZStack>
    );
  }

  function renderMessage({ type, text, lockScreen }: MessageContent): ReactElement {
    if (!isHomeScreen) return renderLockScreen(lockScreen, 0);
    return (
      <VStack alignment="leading" modifiers={[fillWidth]}>
        <Image
          systemName={type === 'empty' ? 'plus.circle.fill' : 'arrow.clockwise.circle.fill'}
          size={42}
          modifiers={[foregroundStyle(isFullColor ? '#AD5A33' : foreground)]}
        />
        <Spacer />
        {renderText(text, 19)}
      </VStack>
    );
  }

  function renderCount({ emoji, flag, title, dateText, count }: CountContent): ReactElement {
    const { valueText, caption, progress } = count;
    if (!isHomeScreen) return renderLockScreen(count.lockScreen, progress);
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack modifiers={emojiModifiers}>
          {renderText(emoji, 32)}
          <Spacer />
          {hasTripDetails && renderText(flag, 24)}
        </HStack>
        <Spacer minLength={0} />
        <HStack
          alignment="lastTextBaseline"
          spacing={12}
          modifiers={[padding({ bottom: progress > 0 ? 8 : 0 }), layoutPriority(1)]}
        >
          {hasTripDetails && (
            <VStack alignment="leading" spacing={2} modifiers={[fillWidth]}>
              {renderTitle(title, 17, 2)}
              {renderText(dateText, 13, 'semibold')}
            </VStack>
          )}
          <VStack
            alignment={hasTripDetails ? 'trailing' : 'leading'}
            spacing={-6}
            modifiers={[layoutPriority(1)]}
          >
            {renderText(valueText, Math.min(56, Math.floor(224 / valueText.length)))}
            {caption !== '' && renderText(caption, 13)}
          </VStack>
        </HStack>
        {progress > 0 && (
          <ProgressView
            value={progress}
            modifiers={[progressViewStyle('linear'), tint(foreground)]}
          />
        )}
      </VStack>
    );
  }

  function renderRow(row: RowContent): ReactElement {
    const tileModifiers = [
      frame({ width: 34, height: 34 }),
      background(isFullColor ? row.color : '#FFFFFF26'),
      clipShape('roundedRectangle', 10),
    ];
    // A Link tints its label, so the row sets the foreground again.
    const rowModifiers = [
      frame({ minHeight: 0, maxHeight: Infinity }),
      foregroundStyle(foreground),
    ];
    return (
      <Link destination={row.url} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
        <HStack spacing={10} modifiers={rowModifiers}>
          <ZStack modifiers={emojiModifiers.concat(tileModifiers)}>
            {renderText(row.emoji, 18)}
          </ZStack>
          <VStack alignment="leading" spacing={1} modifiers={[fillWidth]}>
            {renderTitle(row.title, 15, 1)}
            <ZStack modifiers={[opacity(0.7)]}>{renderText(row.detailText, 12, 'semibold')}</ZStack>
          </VStack>
          <HStack alignment="lastTextBaseline" spacing={3} modifiers={[layoutPriority(1)]}>
            {renderText(row.valueText, Math.min(22, Math.floor(154 / row.valueText.length)))}
            {row.unit !== '' && renderText(row.unit, 12)}
          </HStack>
        </HStack>
      </Link>
    );
  }

  function renderList({ rows }: ListContent): ReactElement {
    // A transparent shape fills each unused slot, so the row height does not depend on the row count.
    const slots = Array.from({ length: family === 'systemLarge' ? 7 : 3 }, (_, index) => {
      const row = rows[index];
      return row ? renderRow(row) : <Rectangle modifiers={[opacity(0)]} />;
    });
    return <VStack spacing={0}>{slots}</VStack>;
  }

  function renderContent(shownContent: WidgetContent): ReactElement {
    if (shownContent.type === 'count') return renderCount(shownContent);
    return shownContent.type === 'list' ? renderList(shownContent) : renderMessage(shownContent);
  }

  function getBackground(): ShapeStyle {
    if (!isHomeScreen) return '#00000000';
    if (content?.type !== 'count') return colorScheme === 'dark' ? '#141715' : '#FFFFFF';
    return {
      type: 'linearGradient',
      colors: content.gradients[colorScheme],
      startPoint: { x: 0.2, y: 0 },
      endPoint: { x: 0.8, y: 1 },
    };
  }

  function getLabel(shownContent: CountContent | MessageContent): string {
    if (shownContent.type !== 'count') return shownContent.text;
    return hasTripDetails ? shownContent.accessibilityLabel : shownContent.count.statusLabel;
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const isMissingContainer = isHomeScreen && !environment.widgetContentMargins;
  const modifiers = isMissingContainer ? [padding({ all: 16 }), background(getBackground())] : [];
  modifiers.push(foregroundStyle(foreground), containerBackground(getBackground(), 'widget'));
  if (!content)
    return (
      <ZStack modifiers={modifiers}>
        <Spacer />
      </ZStack>
    );

  modifiers.push(widgetURL(content.url));
  // Each row of a list is an accessibility element of its own.
  if (content.type !== 'list') {
    modifiers.push(accessibilityElement('ignore'), accessibilityLabel(getLabel(content)));
  }
  // Today View can show a widget, with its titles and dates, while the phone is locked.
  // A modifier applies to those before it, so this one must follow the label.
  if (hasTripDetails && (content.type === 'count' || content.type === 'list')) {
    modifiers.push(privacySensitive());
  }
  return <ZStack modifiers={modifiers}>{renderContent(content)}</ZStack>;
}
