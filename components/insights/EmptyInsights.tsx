import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openPastTrip } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';

interface EmptyInsightsProps {
  year: number | null;
  /** True when the screen already shows countries that are marked as visited. */
  hasCountries?: boolean;
}

export function EmptyInsights({ year, hasCountries = false }: EmptyInsightsProps): ReactNode {
  const subject = year === null ? 'Your travel days' : `Your figures for ${year}`;
  return (
    <StateMessage
      icon="stats-chart-outline"
      title={hasCountries ? 'Complete a trip to see more' : 'Complete a trip to see insights'}
      description={`${subject} start adding up on the day you set off.`}
    >
      {year === null && <Button label="Add a past trip" onPress={openPastTrip} />}
    </StateMessage>
  );
}
