import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { navigateBack } from './navigation';

/** A longer title, such as a name that the user typed, would shrink too far on one line. */
const MAX_PAGE_TITLE_LENGTH = 22;

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, children }: ScreenHeaderProps): ReactNode {
  const isLongTitle = title.length > MAX_PAGE_TITLE_LENGTH;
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
