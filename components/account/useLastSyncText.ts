import { useStore } from 'zustand';

import { useCurrentTime } from '@/components/ui/useCurrentTime';
import { formatLastSync } from '@/lib/sync/syncText';
import { useStores } from '@/store/StoreProvider';

export function useLastSyncText(): string {
  const lastSyncedAt = useStore(useStores().sessionStore, (session) => session.lastSyncedAt);
  const now = useCurrentTime();
  return formatLastSync(lastSyncedAt, now.getTime());
}
