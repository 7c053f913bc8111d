import { useState, type ReactNode } from 'react';

import { ListRow, StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Account } from '@/lib/sync/sessionDocument';
import type { AccountActions } from '@/store/accountActions';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { SyncActions } from './SyncActions';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

interface AccountDetailsProps {
  account: Account;
  actions: AccountActions;
  onDeleted: () => void;
  onSignInAgain: () => void;
}

export function AccountDetails({
  account,
  actions,
  onDeleted,
  onSignInAgain,
}: AccountDetailsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <>
      <SyncStatusCard />
      <SyncNotices />
      <SyncActions
        actions={actions}
        onFinishDeletion={() => setOpenSheet('deleteAccount')}
        onSignInAgain={onSignInAgain}
      />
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
      <DeleteAccountSheet
        account={account}
        actions={actions}
        isVisible={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(null)}
        onDeleted={onDeleted}
      />
    </>
  );
}
