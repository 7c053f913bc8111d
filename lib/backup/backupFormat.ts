import { z } from 'zod';

import type { Settings } from '@/lib/settings/settings';
import { timestampSchema, tripContentSchema, tripTimestampsSchema } from '@/lib/trips/trip';

export const BACKUP_FORMAT_NAME = 'daybound-backup';

/** Bounded so that a restored value is a valid `Date` and later edits can increment it. */
export const backupTimestampSchema = timestampSchema.max(
  Date.parse('9999-01-01'),
  'Too far in the future',
);

export const backupTripSchema = tripContentSchema.safeExtend({
  id: z.guid(),
  createdAt: backupTimestampSchema,
  updatedAt: backupTimestampSchema,
  fieldUpdatedAt: tripTimestampsSchema,
});

export type BackupTrip = z.infer<typeof backupTripSchema>;

export interface Backup {
  createdAt: number;
  /** Null if the file's settings are invalid. */
  settings: Settings | null;
  trips: readonly BackupTrip[];
  /** The fields that the file's format lacks. A restore never applies their default values. */
  missingFields?: readonly string[];
}
