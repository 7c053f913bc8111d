import { useRef } from 'react';
import type { OnKeyPress } from 'react-native-external-keyboard';

import type { KeyStroke } from '@/lib/keyboard/keyboardService';

import { toKeyStroke } from './keyCodes';

interface KeyStrokeHandlers {
  onKeyDownPress: (event: OnKeyPress) => void;
  onKeyUpPress: (event: OnKeyPress) => void;
}

/**
 * Calls `onKeyStroke` on key-up, with the modifiers of the key-down. An action on key-down could
 * move focus before the key-up: Android's `Modal` would then close on that Escape, and the library
 * would drop the key's next key-down as a repeat.
 */
export function useKeyStrokeHandlers(
  onKeyStroke: (keyStroke: KeyStroke) => void,
): KeyStrokeHandlers {
  const pendingKeyStroke = useRef<KeyStroke>(null);
  return {
    onKeyDownPress: ({ nativeEvent }) => {
      pendingKeyStroke.current = toKeyStroke(nativeEvent);
    },
    onKeyUpPress: ({ nativeEvent }) => {
      const keyStroke = pendingKeyStroke.current;
      if (!keyStroke || keyStroke.key !== toKeyStroke(nativeEvent)?.key) return;
      pendingKeyStroke.current = null;
      onKeyStroke(keyStroke);
    },
  };
}
