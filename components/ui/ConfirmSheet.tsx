import { useRef, type ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Must set `isVisible` to false. Called for both answers. */
  onClose: () => void;
  /** Called after the sheet has closed, so it may navigate. */
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const isConfirmed = useRef(false);

  function confirmAndClose(): void {
    isConfirmed.current = true;
    sheetProps.onClose();
  }

  function handleClosed(): void {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  return (
    <Sheet onClosed={handleClosed} {...sheetProps}>
      <SheetContent
        footer={
          <>
            <Button label={confirmLabel} variant="destructive" onPress={confirmAndClose} />
            <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
          </>
        }
      >
        <AppText color="secondaryLabel">{message}</AppText>
      </SheetContent>
    </Sheet>
  );
}
