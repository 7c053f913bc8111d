import type { ReactNode } from 'react';

import { CountryCheckboxRow } from '@/components/countries/CountryCheckboxRow';
import type { CountryItem } from '@/lib/countries/countryList';
import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { CountryStatistics } from '@/lib/statistics/countryStatistics';
import { formatCount } from '@/lib/text/formatCount';

interface VisitedCountryRowProps {
  item: CountryItem;
  /** Undefined unless the country has a counted day or is marked as visited. */
  visits: CountryStatistics | undefined;
  nextArrivalDate: CalendarDate | undefined;
  today: CalendarDate;
  onToggle: () => void;
  onEditYear: () => void;
}

function describeTrips(
  tripCount: number,
  nextArrivalDate: CalendarDate | undefined,
  today: CalendarDate,
): string | undefined {
  if (tripCount > 0) return formatCount(tripCount, 'trip');
  if (nextArrivalDate === undefined) return undefined;
  const isThisYear = getYear(nextArrivalDate) === getYear(today);
  return `Coming up in ${formatDate(nextArrivalDate, isThisYear ? 'MMMM' : 'MMMM YYYY')}`;
}

export function VisitedCountryRow({
  item,
  visits,
  nextArrivalDate,
  today,
  onToggle,
  onEditYear,
}: VisitedCountryRowProps): ReactNode {
  const { name } = item.country;
  const { tripCount = 0, markedYear } = visits ?? {};
  const yearButton = {
    label: markedYear ? String(markedYear) : '+ Year',
    spokenLabel: markedYear ? `Year for ${name}: ${markedYear}` : `Add a year for ${name}`,
    onPress: onEditYear,
  };
  return (
    <CountryCheckboxRow
      item={item}
      description={describeTrips(tripCount, nextArrivalDate, today)}
      isDisabled={tripCount > 0}
      detailButton={markedYear === undefined ? undefined : yearButton}
      onToggle={onToggle}
    />
  );
}
