import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { usePinnedTrip } from './usePinnedTrip';
import { WidgetTripPicker } from './WidgetTripPicker';

export function WidgetTripRow(): ReactNode {
  const pinnedTrip = usePinnedTrip();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon="airplane-outline"
        title="Widget trip"
        description={pinnedTrip ? `Pinned: ${pinnedTrip.title}` : 'Automatic'}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title="Widget trip" isFullHeight isVisible={isSheetVisible} onClose={closeSheet}>
        <WidgetTripPicker onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
