import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow, StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Account } from '@/lib/sync/sessionDocument';
import { getErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions } from '@/store/accountActions';
import { useStores } from '@/store/StoreProvider';

import { DeleteAccountForm } from './DeleteAccountForm';
import { SignOutSheet } from './SignOutSheet';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

function SyncButton({ actions }: { actions: AccountActions }): ReactNode {
  const { syncStore } = useStores();
  const { status, errorCode } = useStore(syncStore);
  const signOutAction = useAsyncAction(() => actions.signOut('keepTrips'));

  if (errorCode === 'sessionExpired') {
    return (
      <>
        {signOutAction.error && <Banner message={getErrorMessage(signOutAction.error)} />}
        <Button
          label="Sign in again"
          isBusy={signOutAction.isRunning}
          onPress={signOutAction.runAction}
        />
      </>
    );
  }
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

interface AccountDetailsProps {
  account: Account;
  actions: AccountActions;
  onDeleted: () => void;
}

export function AccountDetails({ account, actions, onDeleted }: AccountDetailsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <>
      <SyncStatusCard />
      <SyncNotices />
      <SyncButton actions={actions} />
      <RowGroup title="Signed in as">
        <StaticRow icon="person-outline" title={account.email} />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      <SignOutSheet
        actions={actions}
        isVisible={openSheet === 'signOut'}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        title="Delete your account?"
        isVisible={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(null)}
      >
        <DeleteAccountForm account={account} actions={actions} onDeleted={onDeleted} />
      </Sheet>
    </>
  );
}
