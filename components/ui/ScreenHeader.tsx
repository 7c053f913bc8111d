import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { navigateBack } from './navigation';

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      <AppText
        role="heading"
        variant="pageTitle"
        numberOfLines={1}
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
