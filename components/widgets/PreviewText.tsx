import type { ReactNode } from 'react';
import { Platform, type TextProps, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/lib/theme/colors';
import { createDisplayStyle } from '@/lib/theme/typography';

/** The scale at which the system font is no wider than the condensed display font. */
const SYSTEM_FONT_SCALE = 0.76;

interface PreviewTextProps extends TextProps {
  size: number;
  color?: ColorName;
}

/** One line of bold white text that ignores the system font scale, as widget text does. */
export function PreviewText({ size, style, ...textProps }: PreviewTextProps): ReactNode {
  return (
    <AppText
      color="onPrimary"
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight: Math.round(size * 1.25), fontWeight: '700' }, style]}
      {...textProps}
    />
  );
}

/** A count in the display font, or on iOS in the system font, as that platform's widgets set it. */
export function PreviewValue(props: Omit<PreviewTextProps, 'style'>): ReactNode {
  const displayStyle = createDisplayStyle(props.size);
  const style: TextStyle =
    Platform.OS === 'ios'
      ? { fontSize: props.size * SYSTEM_FONT_SCALE, lineHeight: displayStyle.lineHeight }
      : { ...displayStyle, fontWeight: 'normal' };
  return <PreviewText {...props} style={style} />;
}
