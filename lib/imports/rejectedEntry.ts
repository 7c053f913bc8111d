import { mapValues, uniqBy } from 'es-toolkit';
import type { z } from 'zod';

import { TRIP_FIELDS } from '@/lib/trips/tripFields';

/** A part of a file that is not a valid trip. Both fields are shown in the interface. */
export interface RejectedEntry {
  /** Locates the entry in the file. */
  label: string;
  reason: string;
}

const FIELD_LABELS: Record<string, string> = {
  ...mapValues(TRIP_FIELDS, ({ label }) => label),
  id: 'Trip ID',
  createdAt: 'Date added',
  updatedAt: 'Date changed',
};

function describeIssue({ code, path, message }: z.core.$ZodIssue): string {
  const label = FIELD_LABELS[String(path[0])];
  if (label === undefined) return 'This isn’t a trip';

  // The schema's other messages are editor prompts, such as "Choose a country".
  const statesRule = code === 'too_big' || (code === 'custom' && path[0] !== 'countryCode');
  if (!statesRule) return `${label}: Missing or not recognised`;
  return message.startsWith(label) ? message : `${label}: ${message}`;
}

/** Returns one line for each trip field that failed validation. */
export function describeTripError({ issues }: z.ZodError): string {
  return uniqBy(issues, ({ path }) => path[0])
    .map(describeIssue)
    .join('\n');
}
