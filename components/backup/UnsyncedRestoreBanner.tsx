import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useStores } from '@/store/StoreProvider';

/** A restore can undo a deletion in the account only straight after a successful sync. */
export function UnsyncedRestoreBanner(): ReactNode {
  const errorCode = useStore(useStores().syncStore, (state) => state.errorCode);
  if (errorCode === null) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      message="Daybound can’t sync right now. To bring back trips deleted from your account, restore once it can."
    />
  );
}
