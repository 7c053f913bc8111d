import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** The upper bound for the advance of a display-font digit, divided by the font size. */
export const DIGIT_WIDTH_RATIO = 0.5;

/** A label in a drawing of fixed size. The chart must also give its values as scalable text. */
export function ChartText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      color="tertiaryLabel"
      allowFontScaling={false}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
