import type { ReactNode } from 'react';

import { FailureBanner } from '@/components/ui/FailureBanner';
import { ListRow } from '@/components/ui/ListRow';
import { openTripDetail } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { setTripExclusion } from '@/lib/stayLimits/limitEdits';
import type { StaySummary } from '@/lib/stayLimits/stayList';
import { useStores } from '@/store/StoreProvider';

interface StayActionsProps {
  limitId: string;
  stay: StaySummary;
  onOpenTrip: () => void;
  onSaved: () => void;
}

function StayActions({ limitId, stay, onOpenTrip, onSaved }: StayActionsProps): ReactNode {
  const { settingsStore } = useStores();
  const exclusionAction = useAsyncAction(async (isExcluded: boolean) => {
    await settingsStore.updateSettings((settings) =>
      setTripExclusion(settings, limitId, { tripId: stay.trip.id, isExcluded }),
    );
    onSaved();
  });
  return (
    <SheetContent>
      <FailureBanner error={exclusionAction.error} />
      <RowGroup>
        <ListRow icon="airplane-outline" title="Open trip" onPress={onOpenTrip} />
        {stay.section === 'excluded' ? (
          <ListRow
            icon="add-circle-outline"
            title="Count towards this limit"
            trailing={null}
            onPress={() => exclusionAction.runAction(false)}
          />
        ) : (
          <ListRow
            icon="remove-circle-outline"
            title="Leave out of this limit"
            description="For time that doesn’t count, such as on a residence permit"
            trailing={null}
            onPress={() => exclusionAction.runAction(true)}
          />
        )}
      </RowGroup>
    </SheetContent>
  );
}

interface StaySheetProps {
  limitId: string;
  stay?: StaySummary;
  isVisible: boolean;
  onClose: () => void;
}

export function StaySheet({ limitId, stay, isVisible, onClose }: StaySheetProps): ReactNode {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function closeAndOpenTrip(tripId: string): void {
    deferAction(() => openTripDetail(tripId));
    onClose();
  }

  return (
    <Sheet
      title={stay?.trip.title ?? ''}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {stay && (
        <StayActions
          limitId={limitId}
          stay={stay}
          onOpenTrip={() => closeAndOpenTrip(stay.trip.id)}
          onSaved={onClose}
        />
      )}
    </Sheet>
  );
}
