import { useState, type ReactNode } from 'react';

import { DatePicker } from '@/components/calendar/DateSheet';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { describeLaterBreach } from '@/lib/stayLimits/breachText';
import { describeAllowance } from '@/lib/stayLimits/limitText';
import { computeStayAllowance } from '@/lib/stayLimits/stayAllowance';
import { useToday, useTrips } from '@/store/hooks';

import { LimitWarning } from './LimitWarning';

export function AllowanceCalculator({ limit }: { limit: StayLimit }): ReactNode {
  const today = useToday();
  const [entryDate, setEntryDate] = useState(today);
  const allowance = computeStayAllowance(useTrips(), limit, entryDate);
  const longestStay = allowance.type === 'limited' ? allowance : undefined;
  const { title, description } = describeAllowance(allowance, entryDate, today);
  useAnnouncement(`${title}. ${description}`);

  // The answer precedes the calendar, so that a change in its height does not move the days.
  return (
    <SheetContent>
      <Card accessible>
        <AppText variant="stat">{title}</AppText>
        <AppText variant="caption" color="secondaryLabel">
          {description}
        </AppText>
      </Card>
      {longestStay?.laterBreach && (
        <LimitWarning {...describeLaterBreach('This stay', longestStay.laterBreach, today)} />
      )}
      <DatePicker
        date={entryDate}
        highlightedRange={
          longestStay && { startDate: entryDate, endDate: longestStay.lastPermittedDate }
        }
        onSelect={setEntryDate}
      />
    </SheetContent>
  );
}
