import { attempt, pick } from 'es-toolkit';
import { z } from 'zod';

import { tripContentSchema, type Trip, type TripContent } from '@/lib/trips/trip';
import { TRIP_FIELD_NAMES } from '@/lib/trips/tripFields';

const UID_SUFFIX = '@daybound';
/** iCalendar text allows no control character but a tab and an escaped line feed. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;

const compiledContentSchema = z.compile(tripContentSchema);

export function formatEventUid(trip: Trip): string {
  return `${trip.id}${UID_SUFFIX}`;
}

export function parseEventUid(uid: string): string | undefined {
  return uid.endsWith(UID_SUFFIX) ? uid.slice(0, -UID_SUFFIX.length) : undefined;
}

/** Returns `text` as it reads after an export and an import. */
export function sanitizeEventText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').trim();
}

/** Returns the value of X-DAYBOUND-TRIP, which holds what the standard properties cannot. */
export function formatTripJson(trip: Trip): string {
  return JSON.stringify(pick(trip, TRIP_FIELD_NAMES));
}

/** Returns undefined unless `json` is a valid trip. */
export function parseTripJson(json: string): TripContent | undefined {
  const [, value] = attempt((): unknown => JSON.parse(json));
  return compiledContentSchema.safeParse(value).data;
}
