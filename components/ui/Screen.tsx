import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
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

type ScrollToView = (view: View) => void;

const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns a function that scrolls a view to the top of the enclosing `ScreenScrollView`, if any. */
export function useScrollToView(): ScrollToView | null {
  return use(ScrollToViewContext);
}

/** The scrolling content column, clear of the home bar and the on-screen keyboard. */
export function ScreenScrollView({ children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      // An animation would compete with the scroll that the opening keyboard starts.
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxxl), animated: false });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={SPACING.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View
        ref={contentRef}
        style={[layoutStyles.contentColumn, styles.column, { paddingBottom: bottom + SPACING.lg }]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.md },
}));
