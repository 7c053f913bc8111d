import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  luminanceToAlpha,
  minimumScaleFactor,
  padding,
  privacySensitive,
  progressViewStyle,
  tint,
  widgetURL,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '@/lib/widgets/widgetContent';
import type { TimelineProps, TimelineSnapshot } from '@/lib/widgets/widgetTimeline';

/**
 * Every iOS widget family. Babel compiles this function to a string that the widget extension
 * evaluates, so it can refer to nothing outside its body but the `@expo/ui` names above.
 */
export function CountdownWidget(
  props: TimelineProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  // Entries are rendered before their date, and the last one again after it on each reload.
  const instant = new Date(Math.max(environment.date.getTime(), Date.now()));
  const todayMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  const today = new Date(todayMs).toISOString().slice(0, 10);
  const snapshots = props.snapshots ?? [];
  const latestSnapshot = snapshots.findLast(({ showFrom }) => showFrom <= today) ?? snapshots[0];
  const currentSnapshot =
    latestSnapshot && today <= latestSnapshot.endDate ? latestSnapshot : undefined;

  function getDaysUntil(date: string): number {
    const millisecondsPerDay = 86_400_000;
    return (Date.parse(date) - todayMs) / millisecondsPerDay;
  }

  /** Inserts a thousands separator before the last three digits of `value`. */
  function formatNumber(value: number): string {
    const digits = String(value);
    return value < 1000 ? digits : `${digits.slice(0, -3)},${digits.slice(-3)}`;
  }

  /** Equivalent to `getWidgetContent`, which a contract test enforces. */
  function getContent(snapshot: TimelineSnapshot): WidgetContent {
    const daysUntil = getDaysUntil(snapshot.startDate);
    const currentDay = 1 - daysUntil;
    const durationDays = currentDay + getDaysUntil(snapshot.endDate);
    const isOngoing = daysUntil <= 0;
    const count = isOngoing
      ? `${formatNumber(currentDay)}/${formatNumber(durationDays)}`
      : formatNumber(daysUntil);
    const dayNoun = daysUntil === 1 ? 'day' : 'days';
    const statusLabel = isOngoing
      ? `Day ${formatNumber(currentDay)} of ${formatNumber(durationDays)}`
      : `${count} ${dayNoun} to go`;
    const isSameYear = snapshot.endDate.slice(0, 4) === today.slice(0, 4);
    const dateText = isSameYear ? snapshot.sameYearDateText : snapshot.otherYearDateText;
    return {
      snapshot,
      isOngoing,
      count,
      unit: isOngoing ? 'Day' : dayNoun,
      valueText: isOngoing ? `Day ${count}` : count,
      progress: isOngoing ? currentDay / durationDays : 0,
      dateText,
      statusLabel,
      accessibilityLabel: `${snapshot.title}, ${dateText.replace('–', 'to')}, ${statusLabel}`,
    };
  }

  const content = currentSnapshot && getContent(currentSnapshot);
  const emptyText = 'Add a trip';
  const colorScheme = environment.colorScheme ?? 'light';
  const isMedium = environment.widgetFamily === 'systemMedium';
  const isHomeScreen = isMedium || environment.widgetFamily === 'systemSmall';
  const isFullColor =
    isHomeScreen && (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const foreground: ShapeStyle =
    isFullColor && content ? '#FFFFFF' : { type: 'hierarchical', style: 'primary' };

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

  function renderInline(): ReactElement {
    if (!content) return <Text>✈ {emptyText}</Text>;
    return (
      <Text>✈ {content.isOngoing ? content.valueText : `${content.count} ${content.unit}`}</Text>
    );
  }

  function renderCircular(): ReactElement {
    // The widget renderer drops a Gauge's labels, so the text is a layer above it.
    return (
      <ZStack>
        {content?.isOngoing ? (
          <Gauge value={content.progress} modifiers={[gaugeStyle('circularCapacity')]} />
        ) : (
          <AccessoryWidgetBackground />
        )}
        <VStack spacing={-1} modifiers={[padding({ horizontal: 10 })]}>
          {!content && [renderText('Add', 16), renderText('a trip', 12)]}
          {content?.isOngoing === true && [renderText('DAY', 10), renderText(content.count, 17)]}
          {content?.isOngoing === false && [
            renderText(content.count, 24),
            renderText(content.unit.toUpperCase(), 10),
          ]}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular(): ReactElement {
    return (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderText(content?.isOngoing ? 'Travelling now' : 'Next trip', 13, 'semibold')}
        {renderText(
          content?.isOngoing ? content.valueText : (content?.statusLabel ?? emptyText),
          21,
        )}
      </VStack>
    );
  }

  function renderEmptyHomeScreen(): ReactElement {
    return (
      <VStack alignment="leading" modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
        <Image
          systemName="plus.circle.fill"
          size={42}
          modifiers={[foregroundStyle(isFullColor ? '#AD5A33' : foreground)]}
        />
        <Spacer />
        {renderText(emptyText, 19)}
      </VStack>
    );
  }

  function renderHomeScreen(): ReactElement {
    if (!content) return renderEmptyHomeScreen();
    const { snapshot, valueText, isOngoing } = content;
    // Tinting keeps only the alpha channel, which would reduce an emoji to a solid shape.
    const emojiModifiers =
      environment.widgetRenderingMode === 'accented' ? [luminanceToAlpha()] : [];
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack modifiers={emojiModifiers}>
          {renderText(snapshot.emoji, 32)}
          <Spacer />
          {isMedium && renderText(snapshot.flag, 24)}
        </HStack>
        <Spacer minLength={0} />
        <HStack
          alignment="lastTextBaseline"
          spacing={12}
          modifiers={[padding({ bottom: isOngoing ? 8 : 0 }), layoutPriority(1)]}
        >
          {isMedium && (
            <VStack
              alignment="leading"
              spacing={2}
              modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
              <Text modifiers={[font({ size: 17, weight: 'bold' }), lineLimit(2)]}>
                {snapshot.title}
              </Text>
              {renderText(content.dateText, 13, 'semibold')}
            </VStack>
          )}
          <VStack
            alignment={isMedium ? 'trailing' : 'leading'}
            spacing={-6}
            modifiers={[layoutPriority(1)]}
          >
            {renderText(valueText, Math.min(56, Math.floor(224 / valueText.length)))}
            {!isOngoing && renderText(`${content.unit} to go`, 13)}
          </VStack>
        </HStack>
        {isOngoing && (
          <ProgressView
            value={content.progress}
            modifiers={[progressViewStyle('linear'), tint(foreground)]}
          />
        )}
      </VStack>
    );
  }

  function renderFamily(): ReactElement {
    if (environment.widgetFamily === 'accessoryInline') return renderInline();
    if (environment.widgetFamily === 'accessoryCircular') return renderCircular();
    if (environment.widgetFamily === 'accessoryRectangular') return renderRectangular();
    return renderHomeScreen();
  }

  function getBackground(): ShapeStyle {
    if (!isHomeScreen) return '#00000000';
    if (!currentSnapshot) return colorScheme === 'dark' ? '#141715' : '#FFFFFF';
    return {
      type: 'linearGradient',
      colors: currentSnapshot.gradients[colorScheme],
      startPoint: { x: 0.2, y: 0 },
      endPoint: { x: 0.8, y: 1 },
    };
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const isMissingContainer = isHomeScreen && !environment.widgetContentMargins;
  const modifiers = isMissingContainer ? [padding({ all: 16 }), background(getBackground())] : [];
  // Today View can show a medium widget, with its title and dates, while the phone is locked.
  if (isMedium && content) modifiers.push(privacySensitive());
  modifiers.push(
    foregroundStyle(foreground),
    accessibilityElement('ignore'),
    accessibilityLabel(
      (isMedium ? content?.accessibilityLabel : content?.statusLabel) ?? emptyText,
    ),
    widgetURL(currentSnapshot?.url ?? 'daybound:///new-trip'),
    containerBackground(getBackground(), 'widget'),
  );
  return <ZStack modifiers={modifiers}>{renderFamily()}</ZStack>;
}
