import type { ComponentType, ReactNode, Ref } from 'react';

export interface KeyStroke {
  /** "Escape", a lower-case letter or a digit. A service may report other keys too. */
  key: string;
  /** True when Control is held without Alt or Shift. Control with Alt types characters. */
  isControlPressed: boolean;
}

export interface KeyListenerProps {
  onKeyStroke: (keyStroke: KeyStroke) => void;
  onTouchStart: () => void;
  children: ReactNode;
}

export interface FocusHandle {
  focus(): void;
}

export interface FocusTargetProps {
  ref: Ref<FocusHandle>;
  isDisabled: boolean;
  /** A React Native view style. */
  style: object;
  /** Reports keyboard focus only. */
  onFocusChange: (isFocused: boolean) => void;
  /** Called for Enter and Space where the platform does not press the child itself. */
  onActivate: () => void;
  /** The first child must be a `Pressable`. */
  children: ReactNode;
}

/** The hardware keyboard. */
export interface KeyboardService {
  /** Fills its parent, and reports the keys pressed while a descendant has focus. */
  KeyListener: ComponentType<KeyListenerProps>;
  /** Puts a control in the Tab order. */
  FocusTarget: ComponentType<FocusTargetProps>;
}
