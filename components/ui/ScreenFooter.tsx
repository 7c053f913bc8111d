import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';

/** Keeps a screen's main action and its error visible below the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      <View style={[layoutStyles.contentColumn, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  actions: { gap: SPACING.sm },
}));
