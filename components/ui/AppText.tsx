import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';

import { useColors } from './theme';

/** Text that is already large scales less, as the systems' own title styles do. */
const MAX_SCALED_FONT_SIZE = 46;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'label',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
