import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetProps } from 'react-native-android-widget';

/** White text that ignores the system font scale, because the widget is a fixed-size bitmap. */
export function WidgetText({ style, ...textProps }: TextWidgetProps): ReactElement {
  return (
    <TextWidget
      allowFontScaling={false}
      maxLines={1}
      style={{ color: '#FFFFFF', ...style }}
      {...textProps}
    />
  );
}
