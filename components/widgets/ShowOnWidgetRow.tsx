import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { CHANGE_NOT_SAVED, getFailureMessage } from '@/lib/errors/failureMessage';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { useSettings, useToday } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

const TITLE = 'Show on widget';

/** Pins or unpins `trip`. It renders nothing for a completed trip, which widgets never show. */
export function ShowOnWidgetRow({ trip }: { trip: Trip }): ReactNode {
  const { settingsStore } = useStores();
  const today = useToday();
  const isPinned = useSettings().widgetTripId === trip.id;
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
          aria-checked={isPinned}
          onPress={() => toggleAction.runAction()}
        >
          <StaticRow
            icon="grid-outline"
            title={TITLE}
            description={isPinned ? 'Pinned until this trip ends' : 'Pin this trip until it ends'}
            trailing={
              <Icon
                name={isPinned ? 'checkmark-circle' : 'ellipse-outline'}
                color={isPinned ? 'primaryLabel' : 'tertiaryLabel'}
                size={26}
              />
            }
          />
        </Touchable>
      </RowGroup>
      {toggleAction.error && (
        <Banner message={getFailureMessage(CHANGE_NOT_SAVED, toggleAction.error)} />
      )}
    </>
  );
}
