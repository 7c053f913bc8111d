import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FirstSyncMessage } from '@/components/account/FirstSyncMessage';
import { IconButton } from '@/components/ui/IconButton';
import { openNewTrip } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { EmptyTrips } from './EmptyTrips';
import { TripTimeline } from './TripTimeline';

export function TripsScreen(): ReactNode {
  const hasTrips = useTrips().length > 0;
  const isAwaitingFirstSync = useStore(
    useStores().sessionStore,
    ({ account, lastSyncedAt }) => account !== null && lastSyncedAt === null,
  );
  const emptyState = isAwaitingFirstSync ? <FirstSyncMessage /> : <EmptyTrips />;
  return (
    <Screen>
      <ScreenHeader title="Trips">
        <IconButton icon="add" label="Add trip" variant="primary" onPress={openNewTrip} />
      </ScreenHeader>
      {hasTrips ? <TripTimeline /> : emptyState}
    </Screen>
  );
}
