import { isEqual } from 'es-toolkit';

import { createPendingRecord, type LocalRecord } from '@/lib/storage/localRecord';
import type { TripChanges, TripRecord, TripRecords } from '@/lib/storage/tripRecords';
import type { Tombstone, Trip } from '@/lib/trips/trip';

const MAX_FUTURE_TIMESTAMP_MS = 60_000;

export interface Versioned {
  updatedAt: number;
}

/**
 * Merges a value that the server holds, whether pulled or just pushed. `local` wins only if it is
 * pending and strictly newer. Returns `local` itself when nothing changes.
 */
export function mergeRecord<Value extends Versioned>(
  local: LocalRecord<Value> | undefined,
  serverValue: Value,
): LocalRecord<Value> {
  const merged =
    local?.pending && local.value.updatedAt > serverValue.updatedAt
      ? { value: local.value, pending: { serverUpdatedAt: serverValue.updatedAt } }
      : { value: serverValue, pending: null };
  return local && isEqual(local, merged) ? local : merged;
}

/**
 * Moves a pending `updatedAt` from the future back to `now`, keeping it above the server's.
 * Returns `record` itself when nothing changes.
 */
export function clampFutureTimestamp<Value extends Versioned>(
  record: LocalRecord<Value>,
  now: number,
): LocalRecord<Value> {
  const { value, pending } = record;
  if (!pending || value.updatedAt <= now + MAX_FUTURE_TIMESTAMP_MS) return record;
  const updatedAt = Math.max(now, pending.serverUpdatedAt + 1);
  return updatedAt < value.updatedAt ? { value: { ...value, updatedAt }, pending } : record;
}

/** Applies `mergeRecord` to each of `serverValues`, and purges the tombstones that have synced. */
export function planMerge(
  records: TripRecords,
  serverValues: readonly (Trip | Tombstone)[],
): TripChanges {
  const writes: TripRecord[] = [];
  const purgedIds: string[] = [];
  for (const serverValue of serverValues) {
    const local = records.get(serverValue.id);
    const merged = mergeRecord(local, serverValue);
    if (merged.value.deletedAt !== null && !merged.pending) purgedIds.push(serverValue.id);
    else if (merged !== local) writes.push(merged);
  }
  return { writes, purgedIds };
}

/**
 * Queues a tombstone for each trip in `serverValues` that has no local record. Its `updatedAt` is
 * 1 ms above the server's, so that any other edit of that trip wins.
 */
export function planRemoteDeletion(
  records: TripRecords,
  serverValues: readonly (Trip | Tombstone)[],
): TripChanges {
  const writes = serverValues
    .filter(({ id, deletedAt }) => deletedAt === null && !records.has(id))
    .map((value) => {
      const { id, ownerId, updatedAt } = value;
      return createPendingRecord(
        { id, ownerId, deletedAt: updatedAt },
        { value, pending: null },
        updatedAt,
      );
    });
  return { writes, purgedIds: [] };
}

export function planTimestampClamp(records: TripRecords, now: number): TripChanges {
  const writes: TripRecord[] = [];
  for (const record of records.values()) {
    const restamped = clampFutureTimestamp(record, now);
    if (restamped !== record) writes.push(restamped);
  }
  return { writes, purgedIds: [] };
}
