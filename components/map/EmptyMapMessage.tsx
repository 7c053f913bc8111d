import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openNewTrip } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';

export function EmptyMapMessage(): ReactNode {
  return (
    <StateMessage
      title="Your map is waiting"
      description="Every trip gets a marker, and the countries you’ve been to are shaded."
    >
      <Button label="Add a trip" onPress={openNewTrip} />
    </StateMessage>
  );
}
