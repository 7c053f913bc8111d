import { z } from 'zod';

import type { StoredDocument } from '@/lib/storage/storedDocument';
import { timestampSchema } from '@/lib/trips/trip';

const accountSchema = z.object({ uid: z.string(), email: z.string() });

const sessionSchema = z.object({
  /** Null while signed out. */
  account: accountSchema.nullable(),
  /** Every trip whose `syncedAt` is at or below this server time has been pulled. */
  cursor: timestampSchema,
  /** Server time minus device time. */
  clockOffsetMs: z.int(),
  /** The device time of a Delete all data that has yet to be applied to a complete pull. */
  deletionCutoff: timestampSchema.nullable(),
  /** The device time of the last complete cycle. */
  lastSyncedAt: timestampSchema.nullable(),
  /** The ids of the server documents that this app version could not read or store. */
  skippedIds: z.array(z.string()),
});

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const SIGNED_OUT_SESSION: Session = {
  account: null,
  cursor: 0,
  clockOffsetMs: 0,
  deletionCutoff: null,
  lastSyncedAt: null,
  skippedIds: [],
};

export const SESSION_DOCUMENT: StoredDocument<Session> = {
  name: 'session',
  schema: sessionSchema,
  defaultValue: SIGNED_OUT_SESSION,
};
