import { useState, type ReactNode } from 'react';

import { openTripDetail } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import type { Trip } from '@/lib/trips/trip';

import { MapTripList } from './MapTripList';

const MAX_COMPACT_TRIP_COUNT = 5;

export interface TripGroup {
  title: string;
  trips: readonly Trip[];
}

interface TripListSheetProps extends TripGroup {
  onClosed: () => void;
}

/** A sheet that opens when mounted. Choosing a trip closes it and opens Trip detail. */
export function TripListSheet({ title, trips, onClosed }: TripListSheetProps): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  const [selectedTripId, setSelectedTripId] = useState<string>();
  const isCompact = trips.length <= MAX_COMPACT_TRIP_COUNT;

  function finishClosing(): void {
    onClosed();
    if (selectedTripId) openTripDetail(selectedTripId);
  }

  return (
    <Sheet
      title={title}
      isFullHeight={!isCompact}
      isVisible={!isDismissed && selectedTripId === undefined}
      onClose={() => setIsDismissed(true)}
      onClosed={finishClosing}
    >
      <MapTripList trips={trips} isCompact={isCompact} onOpen={setSelectedTripId} />
    </Sheet>
  );
}
