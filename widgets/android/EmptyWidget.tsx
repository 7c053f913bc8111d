import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADIUS } from '@/lib/theme/metrics';
import type { MessageContent } from '@/lib/widgets/widgetContent';
import { getWidgetMetrics } from '@/lib/widgets/widgetMetrics';

import { FILL_STYLE, HEX_COLORS, type LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

export function EmptyWidget({
  content,
  size,
  colorScheme,
}: LayoutProps<MessageContent>): ReactElement {
  const colors = HEX_COLORS[colorScheme];
  const { addIconSize, padding, titleSize } = getWidgetMetrics(size);
  return (
    <FlexWidget
      accessibilityLabel={content.text}
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      style={{
        ...FILL_STYLE,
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
        text={content.text}
        maxLines={2}
        style={{ color: colors.label, fontSize: titleSize, fontWeight: '700' }}
      />
    </FlexWidget>
  );
}
