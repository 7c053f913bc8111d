import { z } from 'zod';

import { timestampSchema } from '@/lib/trips/trip';

/** Marks a change that no server has acknowledged. */
export interface PendingMarker {
  /** The last `updatedAt` known on the server, or 0 if the record has never been there. */
  serverUpdatedAt: number;
}

/** A syncable value as stored on the device. The pending records are the sync queue. */
export interface LocalRecord<Value> {
  value: Value;
  pending: PendingMarker | null;
}

/** The account and the clock that apply to a local edit. */
export interface EditContext {
  ownerId: string | null;
  /** Milliseconds since the Unix epoch. */
  now: number;
}

export function createLocalRecordSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<LocalRecord<Value>> {
  return z.object({
    value: valueSchema,
    pending: z.object({ serverUpdatedAt: timestampSchema }).nullable(),
  });
}

/** Returns the marker for a change that replaces `previous`. */
export function createPendingMarker(previous?: LocalRecord<{ updatedAt: number }>): PendingMarker {
  return previous?.pending ?? { serverUpdatedAt: previous?.value.updatedAt ?? 0 };
}

export function markPending<Value extends { updatedAt: number }>(
  record: LocalRecord<Value>,
): LocalRecord<Value> {
  return { value: record.value, pending: createPendingMarker(record) };
}

/**
 * Returns the pending record for a local edit. Its `updatedAt` exceeds that of `previous`, even if
 * the clock has moved backwards.
 */
export function createPendingRecord<Fields>(
  fields: Fields,
  previous: LocalRecord<{ updatedAt: number }> | undefined,
  now: number,
): LocalRecord<Fields & { updatedAt: number }> {
  const updatedAt = Math.max(now, (previous?.value.updatedAt ?? 0) + 1);
  return { value: { ...fields, updatedAt }, pending: createPendingMarker(previous) };
}
