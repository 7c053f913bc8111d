import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { WEEK_STARTS, type WeekStart } from '@/lib/dates/calendarMonth';
import { HEMISPHERES, type Hemisphere } from '@/lib/settings/settings';
import { SORT_LABELS, SORT_ORDERS, type SortOrder } from '@/lib/trips/sortTrips';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

const WEEK_START_LABELS: Record<WeekStart, string> = { mon: 'Monday', sun: 'Sunday' };
const HEMISPHERE_LABELS: Record<Hemisphere, string> = {
  north: 'Northern hemisphere',
  south: 'Southern hemisphere',
};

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
