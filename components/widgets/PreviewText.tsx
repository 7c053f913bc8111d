import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface PreviewTextProps extends TextProps {
  size: number;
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
