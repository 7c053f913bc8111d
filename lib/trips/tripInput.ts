import uuid from 'react-native-uuid';
import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { replaceLoneSurrogates } from '@/lib/text/unicode';
import { getDefaultTripColor } from '@/lib/theme/tripColors';

import { tripContentSchema, type TripContent } from './trip';

export const DEFAULT_EMOJI = '✈️';

function normalizeText(text: string): string {
  return replaceLoneSurrogates(text).trim();
}

function normalizeTripContent(content: TripContent): TripContent {
  return {
    ...content,
    title: normalizeText(content.title),
    location: normalizeText(content.location),
    emoji: normalizeText(content.emoji),
    additionalStops: content.additionalStops.map((stop) => ({
      ...stop,
      location: normalizeText(stop.location),
    })),
    notes: normalizeText(content.notes),
    highlights: content.highlights.map(normalizeText).filter((highlight) => highlight !== ''),
  };
}

/**
 * Normalises typed or imported text, then validates it. Text over a limit is never truncated.
 * It is compiled, because an import or a restore runs it for every trip.
 */
export const tripInputSchema = z.compile(z.transform(normalizeTripContent).pipe(tripContentSchema));

export function createTripId(): string {
  return uuid.v4();
}

/** Returns the content of a new one-day trip. Consecutive `tripIndex` values differ in colour. */
export function createEmptyTripContent(startDate: CalendarDate, tripIndex: number): TripContent {
  return {
    title: '',
    countryCode: '',
    location: '',
    lat: null,
    lng: null,
    emoji: DEFAULT_EMOJI,
    color: getDefaultTripColor(tripIndex),
    startDate,
    endDate: startDate,
    departureTime: null,
    additionalStops: [],
    notes: '',
    highlights: [],
  };
}
