import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { WEEK_STARTS, type WeekStart } from '@/lib/dates/calendarMonth';
import { SORT_LABELS, SORT_ORDERS, type SortOrder } from '@/lib/trips/sortTrips';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

const WEEK_START_LABELS: Record<WeekStart, string> = { mon: 'Monday', sun: 'Sunday' };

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
    </RowGroup>
  );
}
