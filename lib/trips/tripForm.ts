import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { hasVisibleText } from '@/lib/text/textValidation';

import {
  additionalStopSchema,
  tripContentSchema,
  type AdditionalStop,
  type TripContent,
} from './trip';
import { createEmptyTripContent, tripInputSchema } from './tripInput';

const ITINERARY_FIELDS = ['startDate', 'endDate', 'additionalStops'] as const;

function clearInvisibleText(text: string): string {
  return hasVisibleText(text) ? text : '';
}

function clearInvisibleFields(content: TripContent): TripContent {
  return {
    ...content,
    title: clearInvisibleText(content.title),
    location: clearInvisibleText(content.location),
    additionalStops: content.additionalStops.map((stop) => ({
      ...stop,
      location: clearInvisibleText(stop.location),
    })),
    notes: clearInvisibleText(content.notes),
    highlights: content.highlights.map(clearInvisibleText),
  };
}

/** Returns the error that Save would report for `range`, whatever the other fields hold. */
export function getDateRangeError({ startDate, endDate }: DateRange): string | undefined {
  const content = { ...createEmptyTripContent(startDate, 0), endDate };
  const issues = tripContentSchema.safeParse(content).error?.issues;
  return issues?.find(({ path }) => path[0] === 'endDate')?.message;
}

export function getArrivalError(
  arrivalDate: CalendarDate,
  { startDate, endDate }: DateRange,
): string | undefined {
  if (arrivalDate < startDate) return `Arrives before the trip starts on ${formatDate(startDate)}`;
  if (arrivalDate > endDate) return `Arrives after the trip ends on ${formatDate(endDate)}`;
  return undefined;
}

export function getStopError(stop: AdditionalStop, tripRange: DateRange): string | undefined {
  const { error } = additionalStopSchema.safeParse({ ...stop, location: stop.location.trim() });
  return getArrivalError(stop.arrivalDate, tripRange) ?? error?.issues[0]?.message;
}

function hasSameItinerary(first: TripContent, second: TripContent): boolean {
  return isEqual(pick(first, ITINERARY_FIELDS), pick(second, ITINERARY_FIELDS));
}

/**
 * Returns the editor's rules, which are stricter than those for stored, synced and restored trips.
 * A merge can leave the stops of `storedTrip` outside its dates, so they are checked only once the
 * user edits the dates or the stops.
 */
export function createTripFormSchema(
  storedTrip: TripContent | null,
): z.ZodType<TripContent, TripContent> {
  return z
    .transform(clearInvisibleFields)
    .pipe(tripInputSchema)
    .superRefine((content, context) => {
      if (storedTrip && hasSameItinerary(content, storedTrip)) return;
      content.additionalStops.forEach(({ arrivalDate }, index) => {
        const message = getArrivalError(arrivalDate, content);
        const path = ['additionalStops', index, 'arrivalDate'];
        if (message) context.addIssue({ code: 'custom', message, path });
      });
    });
}
