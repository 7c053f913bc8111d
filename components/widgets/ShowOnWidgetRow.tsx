import type { ReactNode } from 'react';

import { SETTING_FAILURE_MESSAGE } from '@/components/settings/ChoiceRow';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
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
  const toggle = useAsyncAction(() =>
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
          onPress={() => toggle.runAction()}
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
      {toggle.error && <Banner message={SETTING_FAILURE_MESSAGE} />}
    </>
  );
}
