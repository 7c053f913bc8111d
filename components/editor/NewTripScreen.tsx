import { pick } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TripNotFoundScreen } from '@/components/root/NotFoundScreen';
import { addDays } from '@/lib/dates/calendarDate';
import { getTripPath } from '@/lib/routes';
import type { TripContent } from '@/lib/trips/trip';
import { TRIP_FIELD_NAMES } from '@/lib/trips/tripFields';
import { createEmptyTripContent, createTripId } from '@/lib/trips/tripInput';
import { useToday, useTrip, useTrips } from '@/store/hooks';

import { TripEditor } from './TripEditor';

const PAST_TRIP_OFFSET_DAYS = -7;

export function NewTripScreen(): ReactNode {
  const { when, copyOf } = useLocalSearchParams<{ when?: string; copyOf?: string }>();
  const today = useToday();
  const tripCount = useTrips().length;
  const sourceTrip = useTrip(copyOf ?? null);
  const isPastTrip = when === 'past';
  // One id per editor, so that a retried save writes one trip.
  const [tripId] = useState(createTripId);
  const [content] = useState((): TripContent | undefined => {
    if (copyOf !== undefined) return sourceTrip && pick(sourceTrip, TRIP_FIELD_NAMES);
    return createEmptyTripContent(
      addDays(today, isPastTrip ? PAST_TRIP_OFFSET_DAYS : 1),
      tripCount,
    );
  });

  if (!content) return <TripNotFoundScreen />;
  const editorProps = { tripId, initialContent: content, isNewTrip: true };
  if (copyOf === undefined) {
    return <TripEditor title={isPastTrip ? 'Past trip' : 'New trip'} {...editorProps} />;
  }
  // Going back would show the original, which the user could take for the copy.
  const openCopy = (): void => router.replace(getTripPath(tripId));
  return <TripEditor title="Duplicate" onSaved={openCopy} {...editorProps} />;
}
