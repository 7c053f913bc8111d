import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { navigateBack } from './navigation';

/** The average for the `pageTitle` variant. */
const CHARACTER_WIDTH = 15;
const CONTROL_WIDTH = SIZE.touchTarget + SPACING.md;

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, children }: ScreenHeaderProps): ReactNode {
  const columnWidth = Math.min(useWindowDimensions().width, SIZE.maxContentWidth) - 2 * SPACING.lg;
  const controlCount = [hasBackButton, children].filter(Boolean).length;
  // A long title, such as a name that the user typed, would shrink too far on one line.
  const isLongTitle = title.length * CHARACTER_WIDTH > columnWidth - controlCount * CONTROL_WIDTH;
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      <AppText
        role="heading"
        variant={isLongTitle ? 'section' : 'pageTitle'}
        numberOfLines={isLongTitle ? 2 : 1}
        adjustsFontSizeToFit
        style={layoutStyles.fill}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget + 2 * SPACING.md,
  },
});
