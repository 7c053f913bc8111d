import { z } from 'zod';

import type { StoredDocument } from '@/lib/storage/storedDocument';
import { timestampSchema } from '@/lib/trips/trip';

const accountSchema = z.object({ uid: z.string(), email: z.string() });

const resumePointSchema = z.object({
  /** The last document that was merged. */
  position: z.object({
    id: z.string(),
    syncedAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
  }),
  /** The latest server time known when the first page arrived. */
  startedAt: timestampSchema,
});

const sessionSchema = z.object({
  /** Null while signed out. */
  account: accountSchema.nullable(),
  /** Every trip whose `syncedAt` is at or below this server time has been pulled. */
  cursor: timestampSchema,
  /** Where an interrupted pull continues. */
  resumePoint: resumePointSchema.nullable(),
  /** Server time minus device time. */
  clockOffsetMs: z.int(),
  /** True from the last request of an account deletion, whose response can be lost. */
  isUserDeletionSent: z.boolean(),
  /** The device time of the last complete cycle. */
  lastSyncedAt: timestampSchema.nullable(),
  /** The ids of the server documents that this app version could not read or store. */
  skippedIds: z.array(z.string()),
});

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** Makes the next pull fetch every trip. */
export const RESET_PULL_STATE = { cursor: 0, resumePoint: null } satisfies Partial<Session>;

export const SIGNED_OUT_SESSION: Session = {
  account: null,
  ...RESET_PULL_STATE,
  clockOffsetMs: 0,
  isUserDeletionSent: false,
  lastSyncedAt: null,
  skippedIds: [],
};

export const SESSION_DOCUMENT: StoredDocument<Session> = {
  name: 'session',
  kind: 'session',
  schema: sessionSchema,
  defaultValue: SIGNED_OUT_SESSION,
};
