import { z } from 'zod';

import { isCountryCode } from '@/lib/countries/countries';
import { MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendarDate';
import { formatNumber } from '@/lib/text/formatCount';
import { formatTextLimitError } from '@/lib/text/textValidation';
import { SINGLE_EMOJI } from '@/lib/text/unicode';

import { TRIP_FIELD_GROUPS } from './tripFields';
import { getDurationDays } from './tripStatus';

/** Text lengths are in code points. */
export const TRIP_LIMITS = {
  titleLength: 60,
  locationLength: 80,
  notesLength: 2000,
  highlightLength: 120,
  highlightCount: 20,
  additionalStopCount: 49,
  durationDays: 3650,
} as const;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, formatTextLimitError(maxLength));
}

const MIN_DATE = `${MIN_YEAR}-01-01`;
const MAX_DATE = `${MAX_YEAR}-12-31`;

export const calendarDateSchema = z.iso
  .date({ error: 'Choose a valid date', abort: true })
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `Choose a date between ${MIN_YEAR} and ${MAX_YEAR}`,
  );

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

export const countryCodeSchema = z.string().refine(isCountryCode, 'Choose a country');

const locationShape = {
  location: createTextSchema(TRIP_LIMITS.locationLength),
  lat: z.number('Latitude must be between −90 and 90').min(-90).max(90).nullable(),
  lng: z.number('Longitude must be between −180 and 180').min(-180).max(180).nullable(),
};

const INCOMPLETE_PIN_ISSUE = {
  path: ['lat'],
  error: 'A pin needs both a latitude and a longitude',
};

function isPinValid({ lat, lng }: Record<'lat' | 'lng', number | null>): boolean {
  return (lat === null) === (lng === null);
}

/** A stop after the trip's own destination. A null `countryCode` means at sea. */
export const additionalStopSchema = z
  .object({
    countryCode: countryCodeSchema.nullable(),
    ...locationShape,
    arrivalDate: calendarDateSchema,
  })
  .refine(isPinValid, INCOMPLETE_PIN_ISSUE);

/** The fields that the user enters. Error messages are shown in the interface. */
export const tripContentSchema = z
  .object({
    title: createTextSchema(TRIP_LIMITS.titleLength).min(1, 'Give your trip a title'),
    countryCode: countryCodeSchema,
    ...locationShape,
    emoji: z.string().regex(SINGLE_EMOJI, 'Choose one emoji'),
    color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Choose a colour'),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    /** `HH:mm` on the device's local clock. */
    departureTime: z.iso.time({ precision: -1, error: 'Choose a valid time' }).nullable(),
    /** Read these through `listTripStops`: an `arrivalDate` can lie outside the trip. */
    additionalStops: z
      .array(additionalStopSchema)
      .max(
        TRIP_LIMITS.additionalStopCount,
        `Keep to ${TRIP_LIMITS.additionalStopCount + 1} stops or fewer`,
      ),
    notes: createTextSchema(TRIP_LIMITS.notesLength),
    highlights: z
      .array(createTextSchema(TRIP_LIMITS.highlightLength))
      .max(TRIP_LIMITS.highlightCount, `Keep to ${TRIP_LIMITS.highlightCount} highlights or fewer`),
  })
  .refine((trip) => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    error: 'End date must be on or after start date',
  })
  .refine((trip) => getDurationDays(trip) <= TRIP_LIMITS.durationDays, {
    path: ['endDate'],
    error: `A trip can last at most ${formatNumber(TRIP_LIMITS.durationDays)} days`,
  })
  .refine(isPinValid, INCOMPLETE_PIN_ISSUE);

export const tripTimestampsSchema = z.object(
  Object.fromEntries(TRIP_FIELD_GROUPS.map((group) => [group, timestampSchema.optional()])),
);

const identityShape = { id: z.guid(), ownerId: z.string().nullable(), updatedAt: timestampSchema };

export const tripSchema = tripContentSchema.safeExtend({
  ...identityShape,
  createdAt: timestampSchema,
  fieldUpdatedAt: tripTimestampsSchema,
  deletedAt: z.null(),
});

/** What remains of a deleted trip until the deletion has synced. It holds no trip content. */
export const tombstoneSchema = z.object({ ...identityShape, deletedAt: timestampSchema });

export type AdditionalStop = z.infer<typeof additionalStopSchema>;
export type TripContent = z.infer<typeof tripContentSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
