import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openNewTrip, openVisitedCountries } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';
import { formatCountryCount } from '@/lib/text/formatCount';

/** The message for a user with no trip. */
export function EmptyMapMessage({ visitedCount = 0 }: { visitedCount?: number }): ReactNode {
  return (
    <StateMessage
      title={
        visitedCount === 0 ? 'Your map is waiting' : `${formatCountryCount(visitedCount)} visited`
      }
      description="Every trip gets a marker, and the countries you’ve been to are shaded."
    >
      <Button label="Add a trip" onPress={openNewTrip} />
      <Button
        label="Tick where you’ve been"
        variant="secondary"
        onPress={() => openVisitedCountries()}
      />
    </StateMessage>
  );
}
