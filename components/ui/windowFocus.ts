import { createContext, use, useEffect, useState, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

import { DURATION_MS } from '@/lib/theme/metrics';

/** False inside a modal whose window cannot open the on-screen keyboard yet. */
export const WindowFocusContext = createContext(true);

interface ModalWindowFocus {
  hasWindowFocus: boolean;
  /** The modal's `onShow` handler. */
  handleShow?: () => void;
}

/**
 * On Android, `Modal` shows its dialog with FLAG_NOT_FOCUSABLE and clears the flag afterwards. No
 * event reports the focus that follows, so it is assumed one opening animation after `onShow`.
 */
export function useModalWindowFocus(isModalVisible: boolean): ModalWindowFocus {
  const [state, setState] = useState<'hidden' | 'shown' | 'focused'>('hidden');
  if (!isModalVisible && state !== 'hidden') setState('hidden');

  useEffect(() => {
    if (state !== 'shown') return;
    const timer = setTimeout(() => setState('focused'), DURATION_MS.long);
    return () => clearTimeout(timer);
  }, [state]);

  if (Platform.OS !== 'android') return { hasWindowFocus: true };
  return { hasWindowFocus: state === 'focused', handleShow: () => setState('shown') };
}

/**
 * Returns the `autoFocus` prop for the input of `inputRef`. Android ignores a keyboard request from
 * an unfocused window, so an input that mounts in one is focused once the window has focus.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus: boolean): boolean {
  const hasWindowFocus = use(WindowFocusContext);
  const [isDeferred] = useState(autoFocus && !hasWindowFocus);

  useEffect(() => {
    if (!isDeferred || !hasWindowFocus) return;
    // `focus` does nothing for an input that the window has focused by default.
    inputRef.current?.blur();
    inputRef.current?.focus();
  }, [hasWindowFocus, inputRef, isDeferred]);

  return autoFocus && !isDeferred;
}
