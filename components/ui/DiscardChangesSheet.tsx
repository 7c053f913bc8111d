import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import type { ExitGuard } from './useExitGuard';

export function DiscardChangesSheet({ exitGuard }: { exitGuard: ExitGuard }): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isVisible={exitGuard.isPromptVisible}
      onClose={exitGuard.closePrompt}
      onConfirm={exitGuard.resumeExit}
    />
  );
}
