import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { startTicker } from '@/lib/dates/ticker';
import { formatLastSync } from '@/lib/sync/syncText';
import { useStores } from '@/store/StoreProvider';

const REFRESH_INTERVAL_MS = 60_000;

export function useLastSyncText(): string {
  const lastSyncedAt = useStore(useStores().sessionStore, (session) => session.lastSyncedAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => startTicker(REFRESH_INTERVAL_MS, () => setNow(Date.now())), []);
  return formatLastSync(lastSyncedAt, now);
}
