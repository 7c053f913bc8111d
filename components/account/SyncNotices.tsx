import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ExcessLimitsBanner } from '@/components/stayLimits/ExcessLimitsBanner';
import { Banner } from '@/components/ui/Banner';
import { CLOUD_ERROR_MESSAGES } from '@/lib/sync/syncText';
import { formatCount } from '@/lib/text/formatCount';
import { useStores } from '@/store/StoreProvider';

/** Explains why sync is incomplete. */
export function SyncNotices(): ReactNode {
  const { sessionStore, syncStore } = useStores();
  const errorCode = useStore(syncStore, (state) => state.errorCode);
  const skippedCount = useStore(sessionStore, (session) => session.skippedIds.length);
  return (
    <>
      {errorCode === 'offline' && (
        <Banner
          tone="info"
          icon="airplane-outline"
          message="Carry on as usual. Your changes are saved on this phone and will sync when you’re back online."
        />
      )}
      {errorCode && errorCode !== 'offline' && <Banner message={CLOUD_ERROR_MESSAGES[errorCode]} />}
      {skippedCount > 0 && (
        <Banner
          message={`${formatCount(skippedCount, 'item')} in your account couldn’t be opened. Nothing has been removed. Update Daybound to see everything.`}
        />
      )}
      <ExcessLimitsBanner />
    </>
  );
}
