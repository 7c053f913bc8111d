import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import { COLORS, type ColorName, type ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';
import { EMPTY_WIDGET_TEXT, getWidgetUrl } from '@/lib/widgets/widgetContent';
import type { WidgetMetrics } from '@/lib/widgets/widgetMetrics';

import { WidgetText } from './WidgetText';

interface EmptyWidgetProps {
  metrics: WidgetMetrics;
  colorScheme: ColorScheme;
}

export function EmptyWidget({ metrics, colorScheme }: EmptyWidgetProps): ReactElement {
  const colors = COLORS[colorScheme] as Record<ColorName, HexColor>;
  const { addIconSize, padding, titleSize } = metrics;
  return (
    <FlexWidget
      accessibilityLabel={EMPTY_WIDGET_TEXT}
      clickAction="OPEN_URI"
      clickActionData={{ uri: getWidgetUrl() }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding,
        borderRadius: RADIUS.hero,
        backgroundColor: colors.card,
      }}
    >
      <FlexWidget
        style={{
          width: addIconSize,
          height: addIconSize,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: addIconSize / 2,
          backgroundColor: colors.primary,
        }}
      >
        <WidgetText text="+" style={{ fontSize: addIconSize * 0.7, fontWeight: '300' }} />
      </FlexWidget>
      <WidgetText
        text={EMPTY_WIDGET_TEXT}
        style={{ color: colors.label, fontSize: titleSize, fontWeight: '700' }}
      />
    </FlexWidget>
  );
}
