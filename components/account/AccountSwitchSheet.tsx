import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { formatPendingCount, getErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions, AccountSwitch } from '@/store/accountActions';

interface AccountSwitchSheetProps {
  actions: AccountActions;
  /** Null hides the sheet. */
  accountSwitch: AccountSwitch | null;
  onClose: () => void;
}

export function AccountSwitchSheet({
  actions,
  accountSwitch,
  onClose,
}: AccountSwitchSheetProps): ReactNode {
  const switchAction = useAsyncAction(async (confirmedSwitch: AccountSwitch | null) => {
    await (confirmedSwitch ? actions.confirmSwitch(confirmedSwitch) : actions.cancelSwitch());
    onClose();
  });
  const pendingCount = accountSwitch?.pendingCount ?? 0;

  function cancelSignIn(): void {
    if (!switchAction.isRunning) void switchAction.runAction(null);
  }

  return (
    <Sheet
      title="Remove the other account’s trips?"
      isVisible={accountSwitch !== null}
      onClose={cancelSignIn}
    >
      <SheetContent
        footer={
          <>
            <Button
              label="Remove and sign in"
              variant="destructive"
              isBusy={switchAction.isRunning}
              onPress={() => switchAction.runAction(accountSwitch)}
            />
            <Button label="Cancel sign-in" variant="secondary" onPress={cancelSignIn} />
          </>
        }
      >
        <AppText color="secondaryLabel">
          This phone holds trips from another account. To sign in, remove them from the phone.
          Whatever has synced stays in that account. If it was deleted, cancel and back up to a file
          first.
        </AppText>
        {pendingCount > 0 && (
          <Banner
            message={`${formatPendingCount(pendingCount)} will be lost. To keep everything, cancel and sign in to that account first.`}
          />
        )}
        {switchAction.error && <Banner message={getErrorMessage(switchAction.error)} />}
      </SheetContent>
    </Sheet>
  );
}
