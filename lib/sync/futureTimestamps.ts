import { mapValues } from 'es-toolkit';

import type { LocalRecord, Versioned } from '@/lib/storage/localRecord';
import type { TripChanges, TripRecord, TripRecords } from '@/lib/storage/tripRecords';

const MAX_FUTURE_TIMESTAMP_MS = 60_000;

/**
 * Moves the timestamps of a pending record from the future back to `now`, keeping them above the
 * server's version. Returns `record` itself when nothing changes.
 */
export function clampFutureTimestamp<Local extends LocalRecord<Versioned>>(
  record: Local,
  now: number,
): Local {
  const { value, pending } = record;
  if (!pending || value.updatedAt <= now + MAX_FUTURE_TIMESTAMP_MS) return record;
  const updatedAt = Math.max(now, pending.serverUpdatedAt + 1);
  if (updatedAt >= value.updatedAt) return record;
  if (!value.fieldUpdatedAt) return { ...record, value: { ...value, updatedAt } };

  const fieldUpdatedAt = mapValues(value.fieldUpdatedAt, (timestamp = 0) =>
    Math.min(timestamp, updatedAt),
  );
  return { ...record, value: { ...value, updatedAt, fieldUpdatedAt } };
}

export function planTimestampClamp(records: TripRecords, now: number): TripChanges {
  const writes: TripRecord[] = [];
  for (const record of records.values()) {
    const clampedRecord = clampFutureTimestamp(record, now);
    if (clampedRecord !== record) writes.push(clampedRecord);
  }
  return { writes, purgedIds: [] };
}
