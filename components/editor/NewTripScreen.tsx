import { useState, type ReactNode } from 'react';

import { addDays } from '@/lib/dates/calendarDate';
import { createEmptyTripContent, createTripId } from '@/lib/trips/tripInput';
import { useToday, useTrips } from '@/store/hooks';

import { TripEditor } from './TripEditor';

export function NewTripScreen(): ReactNode {
  const today = useToday();
  const tripCount = useTrips().length;
  // One id per editor, so that saving twice writes one trip.
  const [tripId] = useState(createTripId);
  const [content] = useState(() => createEmptyTripContent(addDays(today, 1), tripCount));
  return <TripEditor tripId={tripId} initialContent={content} isNewTrip />;
}
