import { memo, type ReactNode } from 'react';

import { SelectableRow } from '@/components/imports/SelectableRow';
import { ChipButton } from '@/components/ui/ChipButton';
import { describeDifference, type RestoreItem } from '@/lib/backup/restoreItems';
import type { RestoreChoice } from '@/lib/backup/restorePlan';
import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange } from '@/lib/dates/formatDate';
import type { TripContent } from '@/lib/trips/trip';
import { getDurationDays } from '@/lib/trips/tripStatus';
import { describeTrip } from '@/lib/trips/tripText';
import { useToday } from '@/store/hooks';

function formatSummary(trip: TripContent, today: CalendarDate): string {
  const { flag, name } = getCountry(trip.countryCode);
  return `${flag} ${trip.location || name} · ${formatDateRange(trip, today)}`;
}

interface RestoreItemRowProps {
  item: RestoreItem;
  choice: RestoreChoice;
  onChoose: (items: readonly RestoreItem[], choice: RestoreChoice) => void;
  onCompare: (item: RestoreItem) => void;
}

export const RestoreItemRow = memo(function RestoreItemRow({
  item,
  choice,
  onChoose,
  onCompare,
}: RestoreItemRowProps): ReactNode {
  const today = useToday();
  const { title, trip, difference } = item;
  const selectedChoice = difference?.newerGroups.length === 0 ? 'replace' : 'merge';
  const remarks = describeDifference(item, choice);
  return (
    <SelectableRow
      title={title}
      summary={trip ? formatSummary(trip, today) : ''}
      dayCount={trip && !difference ? getDurationDays(trip) : undefined}
      remarks={remarks}
      spokenText={[trip ? describeTrip(trip, today) : title, ...remarks].join('. ')}
      action={
        difference && (
          <ChipButton
            label="Compare"
            spokenLabel={`Compare: ${title}`}
            onPress={() => onCompare(item)}
          />
        )
      }
      isSelected={choice !== 'skip'}
      onToggle={() => onChoose([item], choice === 'skip' ? selectedChoice : 'skip')}
    />
  );
});
