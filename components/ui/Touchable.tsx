import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import { useServices } from '@/store/StoreProvider';

import { FocusRing } from './FocusRing';
import { useFocusScope } from './KeyboardScope';
import { splitControlStyle } from './splitControlStyle';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Its `focus` moves both keyboard and screen reader focus to the control. */
  ref?: Ref<FocusHandle>;
  children?: ReactNode;
}

/** The base of every control: a role, a required label, and pressed, focused and disabled states. */
export function Touchable({ style, onPress, ref, ...pressableProps }: TouchableProps): ReactNode {
  const { FocusTarget } = useServices().keyboard;
  const focusScope = useFocusScope();
  const targetRef = useRef<FocusHandle>(null);
  const pressableRef = useRef<View>(null);
  const [hasFocusRing, setHasFocusRing] = useState(false);
  const { wrapperStyle, contentStyle } = splitControlStyle(StyleSheet.flatten([style]));
  const isDisabled = pressableProps.disabled ?? false;

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        targetRef.current?.focus();
        // react-native-web has no `sendAccessibilityEvent`.
        if (pressableRef.current)
          AccessibilityInfo.sendAccessibilityEvent?.(pressableRef.current, 'focus');
      },
    }),
    [],
  );

  function handleFocusChange(isFocused: boolean): void {
    setHasFocusRing(isFocused);
    if (!isFocused) return;
    focusScope?.setFocusedControl({
      restoreFocus: () => targetRef.current?.focus(),
      hideFocusRing: () => setHasFocusRing(false),
    });
  }

  function handlePress(): void {
    // A control keeps keyboard focus while its sheet closes.
    if (hasFocusRing && focusScope?.isSuspended()) return;
    // A screen reader presses without a touch event, and must not return to an earlier text input.
    if (!hasFocusRing) focusScope?.clearFocusedControl();
    onPress();
  }

  return (
    <FocusTarget
      ref={targetRef}
      isDisabled={isDisabled}
      style={wrapperStyle}
      onFocusChange={handleFocusChange}
      onActivate={handlePress}
    >
      <Pressable
        ref={pressableRef}
        role="button"
        onPress={handlePress}
        style={({ pressed }) => [
          contentStyle,
          pressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}
        {...pressableProps}
      />
      {hasFocusRing && <FocusRing borderRadius={contentStyle.borderRadius} />}
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
