import { z } from 'zod';

import { timestampSchema } from '@/lib/trips/trip';

import { createGroupTimestamps, type GroupTimestamps } from './fieldGroups';

export interface Versioned {
  /** Never below a timestamp in `fieldUpdatedAt`. */
  updatedAt: number;
  /** A tombstone has none. */
  fieldUpdatedAt?: GroupTimestamps;
}

/** Marks a change that no server has acknowledged, and names the server version that it is based on. */
export interface PendingMarker {
  /** 0 if the device has seen no server version. */
  serverUpdatedAt: number;
  /** Null in a marker that was migrated from format 1. A restored trip has those of its backup. */
  serverFieldUpdatedAt: GroupTimestamps | null;
  /** Identifies the trip values that the user has seen and replaced since that version. */
  replacedValueHashes?: number[];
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
  /** The records whose server documents this app version cannot read. */
  readOnlyIds?: readonly string[];
}

export const groupTimestampsSchema: z.ZodType<GroupTimestamps> = z.record(
  z.string(),
  timestampSchema,
);

export const pendingMarkerSchema = z.object({
  serverUpdatedAt: timestampSchema,
  serverFieldUpdatedAt: groupTimestampsSchema.nullable(),
  replacedValueHashes: z.array(z.int()).optional(),
});

/** Returns the marker for a change that is based on `serverValue`, or on no server version. */
export function createPendingMarker(serverValue?: Versioned): PendingMarker {
  return {
    serverUpdatedAt: serverValue?.updatedAt ?? 0,
    serverFieldUpdatedAt: serverValue?.fieldUpdatedAt ?? {},
  };
}

/** Returns the marker for a change that replaces `previous`. */
export function getNextMarker(previous: LocalRecord<Versioned> | undefined): PendingMarker {
  return previous?.pending ?? createPendingMarker(previous?.value);
}

/** Exceeds the `updatedAt` of `previous`, even if the clock has moved backwards. */
export function getNextUpdatedAt(
  previous: LocalRecord<Versioned> | undefined,
  now: number,
): number {
  return Math.max(now, (previous?.value.updatedAt ?? 0) + 1);
}

/** Returns the record for a local edit that changes `editedGroups` of `previous`. */
export function createPendingRecord<Fields>(
  fields: Fields,
  editedGroups: readonly string[],
  previous: LocalRecord<Versioned> | undefined,
  now: number,
): LocalRecord<Fields & Required<Versioned>> {
  const updatedAt = getNextUpdatedAt(previous, now);
  const fieldUpdatedAt = {
    ...previous?.value.fieldUpdatedAt,
    ...createGroupTimestamps(editedGroups, updatedAt),
  };
  return { value: { ...fields, updatedAt, fieldUpdatedAt }, pending: getNextMarker(previous) };
}
