import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openPastTrip } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';

interface EmptyInsightsProps {
  year: number | null;
}

export function EmptyInsights({ year }: EmptyInsightsProps): ReactNode {
  const subject = year === null ? 'Your days and countries' : `Your figures for ${year}`;
  return (
    <StateMessage
      icon="stats-chart-outline"
      title="Complete a trip to see insights"
      description={`${subject} start adding up on the day you set off.`}
    >
      {year === null && <Button label="Add a past trip" onPress={openPastTrip} />}
    </StateMessage>
  );
}
