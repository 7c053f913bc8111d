import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardExtendedBaseView } from 'react-native-external-keyboard';

import type {
  FocusTargetProps,
  KeyboardService,
  KeyListenerProps,
} from '@/lib/keyboard/keyboardService';

import { useKeyStrokeHandlers } from './useKeyStrokeHandlers';

function KeyListener({ onKeyStroke, ...viewProps }: KeyListenerProps): ReactNode {
  const keyHandlers = useKeyStrokeHandlers(onKeyStroke);
  return (
    <KeyboardExtendedBaseView
      // On Android, false also blocks focus for every descendant, including text inputs.
      canBeFocused={Platform.OS === 'android'}
      style={styles.listener}
      {...keyHandlers}
      {...viewProps}
    />
  );
}

// The library's own Pressable ignores `disabled` on iOS, and delays every touch on Android.
function FocusTarget({ isDisabled, onActivate, ...viewProps }: FocusTargetProps): ReactNode {
  const keyHandlers = useKeyStrokeHandlers(({ key }) => {
    if (!isDisabled && (key === 'Enter' || key === 'Space')) onActivate();
  });
  return (
    <KeyboardExtendedBaseView
      canBeFocused={!isDisabled}
      haloEffect={false}
      defaultFocusHighlightEnabled={false}
      // Android sends a click to the focused Pressable itself.
      {...(Platform.OS === 'ios' && keyHandlers)}
      {...viewProps}
    />
  );
}

export const nativeKeyboard: KeyboardService = { KeyListener, FocusTarget };

const styles = StyleSheet.create({ listener: { flex: 1 } });
