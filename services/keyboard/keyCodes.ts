import { Platform } from 'react-native';
import type { KeyPress } from 'react-native-external-keyboard';

import type { KeyStroke } from '@/lib/keyboard/keyboardService';

/** `UIKeyboardHIDUsage` values, which identify a key by its position on a US keyboard. */
const IOS_KEYS: Record<number, string> = {
  9: 'f',
  17: 'n',
  30: '1',
  31: '2',
  32: '3',
  33: '4',
  40: 'Enter',
  41: 'Escape',
  44: 'Space',
  88: 'Enter',
};

/** `KeyEvent.KEYCODE_*` values. */
const ANDROID_KEYS: Record<number, string> = {
  8: '1',
  9: '2',
  10: '3',
  11: '4',
  34: 'f',
  42: 'n',
  111: 'Escape',
};

/** Returns null for a `keyCode` that the app does not use. */
export function toKeyStroke(keyPress: KeyPress): KeyStroke | null {
  const { keyCode, isCtrlPressed, isAltPressed, isShiftPressed } = keyPress;
  const key = (Platform.OS === 'ios' ? IOS_KEYS : ANDROID_KEYS)[keyCode];
  if (key === undefined) return null;
  return { key, isControlPressed: isCtrlPressed && !isAltPressed && !isShiftPressed };
}
