import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

interface DraftSheetProps extends SheetProps {
  /** Whether the draft differs from the value with which the sheet opened. */
  hasChanges: boolean;
}

/** A sheet whose changes apply only on Done. It asks before a dismissal discards them. */
export function DraftSheet({
  hasChanges,
  onClose,
  children,
  ...sheetProps
}: DraftSheetProps): ReactNode {
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  function requestClose(): void {
    // Android's back button still reaches a sheet that is closing after Done.
    if (hasChanges && sheetProps.isVisible) {
      Keyboard.dismiss();
      setIsPromptVisible(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet onClose={requestClose} {...sheetProps}>
      {children}
      <ConfirmSheet
        title="Discard changes?"
        message="To use them, keep editing and tap Done."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isVisible={isPromptVisible}
        onClose={() => setIsPromptVisible(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
