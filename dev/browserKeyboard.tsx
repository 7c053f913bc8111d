import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type {
  FocusTargetProps,
  KeyboardService,
  KeyListenerProps,
  KeyStroke,
} from '@/lib/keyboard/keyboardService';
import { findShortcut } from '@/lib/keyboard/shortcuts';

const NO_LAYOUT_STYLE = { display: 'contents' };

function toKeyStroke({ key, ctrlKey, altKey, shiftKey }: KeyboardEvent): KeyStroke {
  return { key, isControlPressed: ctrlKey && !altKey && !shiftKey };
}

/** Listens on `window`, because a browser moves focus to `body` after a navigation. */
function KeyListener({ onKeyStroke, onTouchStart, children }: KeyListenerProps): ReactNode {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!findShortcut(toKeyStroke(event))) return;
      event.preventDefault();
      onKeyStroke(toKeyStroke(event));
    }

    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key !== 'Escape') return;
      // The browser's `Modal` would handle the same event again.
      event.stopPropagation();
      onKeyStroke(toKeyStroke(event));
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', handleKeyUp, options);
    return () => controller.abort();
  }, [onKeyStroke]);

  return (
    <div style={NO_LAYOUT_STYLE} onPointerDownCapture={onTouchStart}>
      {children}
    </div>
  );
}

function FocusTarget({
  ref,
  style,
  onFocusChange,
  onActivate,
  children,
}: FocusTargetProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    focus: () => containerRef.current?.querySelector<HTMLElement>('[role]')?.focus(),
  }));
  return (
    <div
      ref={containerRef}
      style={NO_LAYOUT_STYLE}
      onFocus={({ target }) => onFocusChange(target.matches(':focus-visible'))}
      onBlur={() => onFocusChange(false)}
      onKeyDown={(event) => {
        // The browser's `Pressable` handles Space for the button role only.
        if (event.key !== ' ' || event.target instanceof HTMLButtonElement) return;
        event.preventDefault();
        onActivate();
      }}
    >
      <View style={style}>{children}</View>
    </div>
  );
}

export const browserKeyboard: KeyboardService = { KeyListener, FocusTarget };
