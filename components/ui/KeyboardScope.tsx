import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createFocusScope, type FocusScope } from '@/lib/keyboard/focusScope';
import type { KeyStroke } from '@/lib/keyboard/keyboardService';
import { findShortcut, type Shortcut } from '@/lib/keyboard/shortcuts';
import { useServices } from '@/store/StoreProvider';

const FocusScopeContext = createContext<FocusScope | null>(null);

/** Returns the scope of the nearest screen or sheet, or null outside the navigator. */
export function useFocusScope(): FocusScope | null {
  return use(FocusScopeContext);
}

interface KeyboardScopeProps {
  /** False for a covered screen and for a closing sheet. */
  isActive?: boolean;
  onEscape: () => void;
  onShortcut?: (shortcut: Shortcut) => void;
  children: ReactNode;
}

/**
 * Handles the keys of one screen or sheet. A nested scope suspends its parent, and focus returns to
 * the parent's last control when it unmounts.
 */
export function KeyboardScope({
  isActive = true,
  onEscape,
  onShortcut,
  children,
}: KeyboardScopeProps): ReactNode {
  const { KeyListener } = useServices().keyboard;
  const parentScope = useFocusScope();
  const [scope] = useState(createFocusScope);

  useEffect(() => parentScope?.suspendScope(), [parentScope]);
  useEffect(() => (isActive ? undefined : scope.suspendScope()), [isActive, scope]);

  function handleKeyStroke(keyStroke: KeyStroke): void {
    // iOS passes a key that is pressed in a sheet on to the screen that presented it.
    if (scope.isSuspended()) return;
    const shortcut = findShortcut(keyStroke);
    if (shortcut) onShortcut?.(shortcut);
    else if (keyStroke.key === 'Escape') onEscape();
  }

  return (
    <FocusScopeContext value={scope}>
      <KeyListener onKeyStroke={handleKeyStroke} onTouchStart={scope.clearFocusedControl}>
        {children}
      </KeyListener>
    </FocusScopeContext>
  );
}
