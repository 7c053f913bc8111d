import type { ReactNode } from 'react';

import { FailureBanner } from '@/components/ui/FailureBanner';
import { CheckboxIcon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { useToday } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { usePinnedTrip } from './usePinnedTrip';

const TITLE = 'Show on widget';

function describePin(trip: Trip, pinnedTrip: Trip | undefined): string {
  if (!pinnedTrip) return 'Pin this trip until it ends';
  return pinnedTrip.id === trip.id
    ? 'Pinned until this trip ends'
    : `Pin this trip in place of ${pinnedTrip.title}`;
}

/** Pins or unpins `trip`. It renders nothing for a completed trip, which has no countdown. */
export function ShowOnWidgetRow({ trip }: { trip: Trip }): ReactNode {
  const { settingsStore } = useStores();
  const today = useToday();
  const pinnedTrip = usePinnedTrip();
  const isPinned = pinnedTrip?.id === trip.id;
  const description = describePin(trip, pinnedTrip);
  const toggleAction = useAsyncAction(() =>
    settingsStore.updateSettings({ widgetTripId: isPinned ? null : trip.id }),
  );

  if (getTripStatus(trip, today) === 'completed') return null;
  return (
    <>
      <RowGroup>
        <Touchable
          role="switch"
          aria-label={TITLE}
          accessibilityHint={description}
          aria-checked={isPinned}
          onPress={() => toggleAction.runAction()}
        >
          <StaticRow
            icon="grid-outline"
            title={TITLE}
            description={description}
            trailing={<CheckboxIcon isChecked={isPinned} />}
          />
        </Touchable>
      </RowGroup>
      <FailureBanner error={toggleAction.error} />
    </>
  );
}
