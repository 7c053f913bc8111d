import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SYNC_STATUS_LABELS } from '@/lib/sync/syncText';
import { useAccount } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { STATUS_ICONS } from './SyncStatusCard';
import { useLastSyncText } from './useLastSyncText';

function SignedInRow({ email }: { email: string }): ReactNode {
  const status = useStore(useStores().syncStore, (state) => state.status);
  const lastSyncText = useLastSyncText();
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      title={SYNC_STATUS_LABELS[status]}
      description={`${email}\n${lastSyncText}`}
      onPress={() => router.navigate('/account')}
    />
  );
}

export function AccountSection(): ReactNode {
  const account = useAccount();
  return (
    <RowGroup title="Account">
      {account ? (
        <SignedInRow email={account.email} />
      ) : (
        <ListRow
          icon="person-outline"
          title="Sign in"
          description="Sync your trips across devices"
          onPress={() => router.navigate('/account')}
        />
      )}
    </RowGroup>
  );
}
