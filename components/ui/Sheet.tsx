import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardScope } from './KeyboardScope';
import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';
import { useModalHiddenEffect, useSheetTransition } from './useSheetTransition';
import { useModalWindowFocus, WindowFocusContext } from './windowFocus';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  /**
   * Called by the close button, the backdrop, a downward drag, Escape and Android's back button,
   * and when another screen covers the sheet's screen.
   */
  onClose: () => void;
  /** Fills the available height, as a virtualised list or a map requires. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /**
   * Called once the native modal is gone. Navigate or open another sheet here: iOS ignores a
   * presentation that starts while a modal is still on screen.
   */
  onClosed?: () => void;
}

/** A bottom sheet. Render it inside its screen, so that it appears above a modal screen. */
export function Sheet({ isVisible, onClose, onClosed, ...panelProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const { isModalVisible, openFraction } = useSheetTransition(isVisible);
  const { hasWindowFocus, handleShow } = useModalWindowFocus(isModalVisible);

  // `Modal` does not call `onDismiss` on Android, or once it is unmounted.
  useModalHiddenEffect(isModalVisible, () => {
    if (Platform.OS === 'android' || !isScreenFocused) onClosed?.();
  });

  // A native modal would otherwise stay above the screen that an incoming link opens.
  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    if (isVisible && !isScreenFocused) requestClose();
  }, [isVisible, isScreenFocused]);

  if (!isScreenFocused) return null;
  return (
    <Modal
      visible={isModalVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default is portrait only. iOS intersects this list with the app's orientations.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={handleShow}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      {/* A closing sheet ignores touches, which would hit whichever control slides past. */}
      <GestureHandlerRootView style={[layoutStyles.fill, !isVisible && styles.closing]}>
        <SafeAreaProvider>
          <KeyboardScope isActive={isVisible} onEscape={onClose}>
            <WindowFocusContext value={hasWindowFocus}>
              <SheetPanel openFraction={openFraction} onClose={onClose} {...panelProps} />
            </WindowFocusContext>
          </KeyboardScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  isFullHeight,
  openFraction,
  children,
}: SheetPanelProps & { openFraction: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dragDistance = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * height + dragDistance.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      dragDistance.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      {/* Not a `Pressable`, which would take keyboard focus. */}
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && layoutStyles.fill,
          { marginTop: insets.top + SPACING.lg, paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <View style={styles.header}>
              <AppText role="heading" variant="section" style={layoutStyles.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.separator}`,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
}));
