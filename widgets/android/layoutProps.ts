import type { HexColor } from 'react-native-android-widget';

import { COLORS, type ColorName, type ColorScheme } from '@/lib/theme/colors';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import type { WidgetSize } from '@/lib/widgets/widgetMetrics';

export interface LayoutProps<Content extends WidgetContent> {
  content: Content;
  size: WidgetSize;
  colorScheme: ColorScheme;
}

/** The app's colours, with the type that the library's styles require. */
export const HEX_COLORS = COLORS as Record<ColorScheme, Record<ColorName, HexColor>>;

export const FILL_STYLE = { width: 'match_parent', height: 'match_parent' } as const;
export const ROW_STYLE = { width: 'match_parent', flexDirection: 'row' } as const;
