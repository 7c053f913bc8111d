import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/store/StoreProvider';

import { usePinnedTrip } from './usePinnedTrip';
import { WidgetTripPicker } from './WidgetTripPicker';

export function WidgetTripRow(): ReactNode {
  const { settingsStore } = useStores();
  const pinnedTrip = usePinnedTrip();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  async function pinTrip(widgetTripId: string | null): Promise<void> {
    await settingsStore.updateSettings({ widgetTripId });
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="airplane-outline"
        title="Widget trip"
        description={pinnedTrip ? `Pinned: ${pinnedTrip.title}` : 'Automatic'}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title="Widget trip" isFullHeight isVisible={isSheetVisible} onClose={closeSheet}>
        <WidgetTripPicker
          selectedTripId={pinnedTrip?.id ?? null}
          footnote={
            pinnedTrip
              ? `Pinning another trip replaces ${pinnedTrip.title}.`
              : 'A pinned trip stays until it ends. Countdown then goes back to Automatic.'
          }
          onSelect={pinTrip}
        />
      </Sheet>
    </>
  );
}
