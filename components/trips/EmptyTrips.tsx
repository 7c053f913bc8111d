import type { ReactNode } from 'react';

import { RestoreButton } from '@/components/backup/RestoreLinks';
import { ImportButton } from '@/components/csv/ImportLinks';
import { Button } from '@/components/ui/Button';
import { openNewTrip } from '@/components/ui/navigation';
import { ScreenScrollView } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

import { SuitcaseIllustration } from './SuitcaseIllustration';
import { UnreadableTripsBanner } from './UnreadableTripsBanner';

export function EmptyTrips(): ReactNode {
  return (
    <ScreenScrollView>
      <UnreadableTripsBanner />
      <StateMessage
        illustration={<SuitcaseIllustration />}
        title="No trips yet"
        description="Add one you’re looking forward to, or one you’ve already taken."
      >
        <Button label="Add your first trip" onPress={openNewTrip} />
        <ImportButton />
        <RestoreButton />
      </StateMessage>
    </ScreenScrollView>
  );
}
