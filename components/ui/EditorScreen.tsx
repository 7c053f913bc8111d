import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { EditorHeader, type EditorHeaderProps } from './EditorHeader';
import { navigateBack } from './navigation';
import { Screen } from './Screen';
import type { ExitGuard } from './useExitGuard';

interface EditorScreenProps extends Omit<EditorHeaderProps, 'onCancel'> {
  exitGuard: ExitGuard;
  children: ReactNode;
}

/** A modal screen with Cancel and Save, which asks before it discards a change. */
export function EditorScreen({
  exitGuard,
  children,
  ...headerProps
}: EditorScreenProps): ReactNode {
  return (
    // An iOS modal sheet has different insets from the window behind it.
    <SafeAreaProvider>
      <Screen>
        <EditorHeader onCancel={navigateBack} {...headerProps} />
        {children}
        <DiscardChangesSheet exitGuard={exitGuard} />
      </Screen>
    </SafeAreaProvider>
  );
}
