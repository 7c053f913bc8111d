import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { LinkCard } from '@/components/ui/LinkCard';
import { openTripDetail } from '@/components/ui/navigation';
import type { UnreadableReason } from '@/lib/formats/migrations';
import { getSyncNotice } from '@/lib/sync/syncNotice';
import { formatCount } from '@/lib/text/formatCount';
import { useConflictedTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

function describeUnreadableRecords(records: ReadonlyMap<string, UnreadableReason>): string {
  const hintText = [...records.values()].includes('newerFormat')
    ? 'Update Daybound to see everything.'
    : 'Restoring a backup repairs damaged trips.';
  return `${formatCount(records.size, 'trip')} couldn’t be opened. Nothing has been removed. ${hintText}`;
}

/** Shows the most urgent problem with the user's data, or `fallback` if there is none. */
export function TripsBanner({ fallback }: { fallback?: ReactNode }): ReactNode {
  const { sessionStore, syncStore, tripStore } = useStores();
  const unreadableRecords = useStore(tripStore, (state) => state.unreadableRecords);
  const errorCode = useStore(syncStore, (state) => state.errorCode);
  const syncNotice = getSyncNotice(errorCode, useStore(sessionStore));
  const [conflictedTrip] = useConflictedTrips();

  if (syncNotice) {
    return (
      <LinkCard
        icon="cloud-offline-outline"
        {...syncNotice}
        onPress={() => router.navigate('/account')}
      />
    );
  }
  if (conflictedTrip) {
    return (
      <LinkCard
        icon="git-compare-outline"
        title="Changed on two devices"
        description={`Check which version of “${conflictedTrip.title}” to keep.`}
        onPress={() => openTripDetail(conflictedTrip.id)}
      />
    );
  }
  if (unreadableRecords.size > 0)
    return <Banner message={describeUnreadableRecords(unreadableRecords)} />;
  return fallback;
}
