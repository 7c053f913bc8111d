import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TripNotFoundScreen } from '@/components/root/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigation';
import { StateScreen } from '@/components/ui/StateScreen';
import { useIsTripReadOnly, useTrip } from '@/store/hooks';

import { TripEditor } from './TripEditor';

export function EditTripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: a later change or deletion of the stored trip must not replace the typed text.
  const [trip] = useState(useTrip(id));
  const [isReadOnly] = useState(useIsTripReadOnly(id));
  if (!trip) return <TripNotFoundScreen />;
  if (isReadOnly) {
    return (
      <StateScreen
        icon="lock-closed-outline"
        title="Update Daybound to edit this trip"
        description="It was changed in a newer version of the app, and an edit here could undo that."
      >
        <Button label="Close" variant="secondary" onPress={navigateBack} />
      </StateScreen>
    );
  }
  return <TripEditor title="Edit trip" tripId={trip.id} initialContent={trip} isNewTrip={false} />;
}
