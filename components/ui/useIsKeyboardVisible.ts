import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Returns true while the on-screen keyboard is open for an input on the caller's own screen. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        KeyboardEvents.addListener('keyboardWillShow', () => setIsVisible(true)),
        KeyboardEvents.addListener('keyboardWillHide', () => setIsVisible(false)),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
        setIsVisible(false);
      };
    }, []),
  );
  return isVisible;
}
