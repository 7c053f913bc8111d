import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';

interface ScreenProps {
  children: ReactNode;
}

/** The canvas of a screen, clear of the status bar and side cut-outs. */
export function Screen({ children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The scrolling content column, clear of the home bar and the on-screen keyboard. */
export function ScreenScrollView({ children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View
        style={[layoutStyles.contentColumn, styles.column, { paddingBottom: bottom + SPACING.lg }]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.md },
}));
