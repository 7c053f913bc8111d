import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { useDeferredAction } from './useDeferredAction';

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
  const { deferAction, runDeferredAction } = useDeferredAction();

  function confirmAndClose(): void {
    deferAction(onConfirm);
    sheetProps.onClose();
  }

  return (
    <Sheet onClosed={runDeferredAction} {...sheetProps}>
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
