import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { WEEK_STARTS } from '@/lib/dates/calendarMonth';
import { HEMISPHERES } from '@/lib/settings/settings';
import { HEMISPHERE_LABELS, WEEK_START_LABELS } from '@/lib/settings/settingsText';
import { SORT_LABELS, SORT_ORDERS, type SortOrder } from '@/lib/trips/sortTrips';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

export function TripsSection(): ReactNode {
  const settings = useSettings();
  const { settingsStore, tripListStore } = useStores();

  async function changeDefaultSort(sort: SortOrder): Promise<void> {
    await settingsStore.updateSettings({ sort });
    tripListStore.setSortOverride(null);
  }

  return (
    <RowGroup title="Trips">
      <ChoiceRow
        icon="swap-vertical-outline"
        title="Default sort"
        options={SORT_ORDERS}
        labels={SORT_LABELS}
        value={settings.sort}
        onChange={changeDefaultSort}
      />
      <ChoiceRow
        icon="calendar-outline"
        title="Week starts on"
        options={WEEK_STARTS}
        labels={WEEK_START_LABELS}
        value={settings.weekStart}
        onChange={(weekStart) => settingsStore.updateSettings({ weekStart })}
      />
      <ChoiceRow
        icon="partly-sunny-outline"
        title="Seasons"
        options={HEMISPHERES}
        labels={HEMISPHERE_LABELS}
        value={settings.hemisphere}
        onChange={(hemisphere) => settingsStore.updateSettings({ hemisphere })}
      />
    </RowGroup>
  );
}
