import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { formatPendingCount } from '@/lib/sync/syncText';
import { countPendingChanges } from '@/lib/sync/uploadQueue';
import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';
import { useConflictedTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

/** Names what exists only on the device, before its data is removed. */
export function UnsyncedDataWarning(): ReactNode {
  const { settingsStore, tripStore } = useStores();
  const settings = useStore(settingsStore);
  const unreadableCount = useStore(tripStore).unreadableRecords.size;
  const pendingCount = countPendingChanges(tripStore.getRecords().values(), settings);
  const conflictedCount = useConflictedTrips().length;
  const items = compact([
    pendingCount > 0 && formatPendingCount(pendingCount),
    conflictedCount > 0 &&
      `the other version of ${formatCount(conflictedCount, 'trip')} changed on two devices`,
    unreadableCount > 0 && `${formatCount(unreadableCount, 'trip')} that couldn’t be opened`,
  ]);
  if (items.length === 0) return null;
  return <Banner message={`If you remove the data, you’ll lose ${formatList(items)}.`} />;
}
