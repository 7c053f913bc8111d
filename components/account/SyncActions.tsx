import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions } from '@/store/accountActions';
import { useStores } from '@/store/StoreProvider';

interface SyncActionsProps {
  actions: AccountActions;
  onFinishDeletion: () => void;
  /** Called before the sign-out that leads to the sign-in form. */
  onSignInAgain: () => void;
}

/** Sync now, or the recovery actions for `sessionExpired` and `accountDeleting`. */
export function SyncActions({
  actions,
  onFinishDeletion,
  onSignInAgain,
}: SyncActionsProps): ReactNode {
  const { syncStore } = useStores();
  const { status, errorCode } = useStore(syncStore);
  const { runAction, isRunning, error } = useAsyncAction((action: () => Promise<void>) => action());
  const isExpired = errorCode === 'sessionExpired';
  const isDeleting = errorCode === 'accountDeleting';

  function signInAgain(): Promise<void> {
    onSignInAgain();
    return actions.signOut('keepTrips');
  }

  if (!isExpired && !isDeleting) {
    return (
      <Button
        label="Sync now"
        icon="sync-outline"
        variant="secondary"
        isBusy={status === 'syncing'}
        onPress={syncStore.syncNow}
      />
    );
  }
  return (
    <>
      {error && <Banner message={getCloudErrorMessage(error)} />}
      {isExpired && (
        <Button
          label="Sign in again"
          isDisabled={isRunning}
          onPress={() => runAction(signInAgain)}
        />
      )}
      {isDeleting && (
        <>
          <Button
            label="Finish deleting"
            variant="destructive"
            isDisabled={isRunning}
            onPress={onFinishDeletion}
          />
          <Button
            label="Cancel the deletion"
            variant="secondary"
            isDisabled={isRunning}
            onPress={() => runAction(actions.cancelDeletion)}
          />
        </>
      )}
      <Button
        label="Keep data without an account"
        variant="secondary"
        isDisabled={isRunning}
        onPress={() => runAction(() => actions.signOut('removeOwner'))}
      />
    </>
  );
}
