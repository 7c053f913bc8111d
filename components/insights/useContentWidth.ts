import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme/metrics';

interface ContentWidth {
  /** The width inside the gutters of `layoutStyles.contentColumn`. */
  contentWidth: number;
  /** The `onLayout` handler for the column's parent. The window width applies until it runs. */
  measureContainer: (event: LayoutChangeEvent) => void;
}

export function useContentWidth(): ContentWidth {
  const [containerWidth, setContainerWidth] = useState(useWindowDimensions().width);

  function measureContainer({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has a width of 0.
    if (layout.width > 0) setContainerWidth(layout.width);
  }

  const contentWidth = Math.min(containerWidth, SIZE.maxContentWidth) - 2 * SPACING.lg;
  return { contentWidth, measureContainer };
}
