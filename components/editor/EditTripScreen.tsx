import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TripNotFoundScreen } from '@/components/root/NotFoundScreen';
import { useTrip } from '@/store/hooks';

import { TripEditor } from './TripEditor';

export function EditTripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: a later change or deletion of the stored trip must not replace the typed text.
  const [trip] = useState(useTrip(id));
  if (!trip) return <TripNotFoundScreen />;
  return <TripEditor tripId={trip.id} initialContent={trip} isNewTrip={false} />;
}
