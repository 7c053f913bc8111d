import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

/** The window width, divided by the text scale, below which side-by-side text no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 290;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the scheme in effect, which combines the theme setting with the system's scheme. */
export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

/** Builds a style sheet for each scheme once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppColorScheme()];
  };
}

/** Returns true when the system text is so large that rows of text must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
