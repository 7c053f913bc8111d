import type { ReactNode } from 'react';

import { TripLink } from '@/components/trips/TripLink';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import type { TimelineRow } from '@/lib/trips/timeline';
import { STATUS_LABELS } from '@/lib/trips/tripText';

interface TimelineRowContentProps {
  row: TimelineRow;
  today: CalendarDate;
  /** Shown at the end of a section row. */
  sortLabel?: string;
}

export function TimelineRowContent({ row, today, sortLabel }: TimelineRowContentProps): ReactNode {
  switch (row.type) {
    case 'section':
      return (
        <SectionHeader
          title={STATUS_LABELS[row.status]}
          detail={formatNumber(row.tripCount)}
          trailingText={sortLabel}
        />
      );
    case 'year':
      return (
        <AppText role="heading" variant="overline" color="tertiaryLabel">
          {`${row.year} · ${formatCount(row.tripCount, 'trip')}`}
        </AppText>
      );
    case 'trip':
      return <TripLink trip={row.trip} today={today} />;
  }
}
