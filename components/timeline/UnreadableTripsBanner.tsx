import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/text/formatCount';
import { useStores } from '@/store/StoreProvider';

export function UnreadableTripsBanner(): ReactNode {
  const records = useStore(useStores().tripStore, (state) => state.unreadableRecords);
  if (records.size === 0) return null;

  const advice = [...records.values()].includes('newerFormat')
    ? 'Update Daybound to see everything.'
    : 'Restoring a backup repairs damaged trips.';
  return (
    <Banner
      message={`${formatCount(records.size, 'trip')} couldn’t be opened. Nothing has been removed. ${advice}`}
    />
  );
}
