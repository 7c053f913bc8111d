import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { KeyboardScope } from '@/components/ui/KeyboardScope';
import { openNewTrip } from '@/components/ui/navigation';
import type { Shortcut } from '@/lib/keyboard/shortcuts';
import { useStores } from '@/store/StoreProvider';

function openTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

function handleEscape(): void {
  if (router.canDismiss()) router.back();
}

interface ScreenKeyboardScopeProps {
  hasShortcuts: boolean;
  children: ReactNode;
}

/** Each stack screen has its own scope, because iOS presents a modal outside the root view. */
export function ScreenKeyboardScope({
  hasShortcuts,
  children,
}: ScreenKeyboardScopeProps): ReactNode {
  const { tripListStore, tripStore } = useStores();
  const isFocused = useIsFocused();

  function runShortcut(shortcut: Shortcut): void {
    switch (shortcut.action) {
      case 'newTrip':
        return openNewTrip();
      case 'search':
        // Trips has no search field until there is a trip.
        tripListStore.setIsSearchFocusRequested(tripStore.getState().trips.length > 0);
        return openTab('/');
      case 'tab':
        return openTab(shortcut.path);
    }
  }

  return (
    <KeyboardScope
      isActive={isFocused}
      onEscape={handleEscape}
      onShortcut={hasShortcuts ? runShortcut : undefined}
    >
      {children}
    </KeyboardScope>
  );
}
