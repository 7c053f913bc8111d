import type { Settings } from '@/lib/settings/settings';
import type { LocalRecord } from '@/lib/storage/localRecord';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import type { CycleContext, LocalReplica } from './cycleContext';
import { SETTINGS_DOCUMENT_ID } from './serverDocuments';

export interface Upload<Value> {
  value: Value;
  /** The server version that `value` was merged with. */
  baseUpdatedAt: number;
}

/** A change to a document that this app version cannot read waits until it can be merged. */
function createUpload<Value>(
  replica: LocalReplica,
  id: string,
  { value, pending }: LocalRecord<Value>,
): Upload<Value> | null {
  if (!pending || replica.getSession().skippedIds.includes(id)) return null;
  return { value, baseUpdatedAt: pending.serverUpdatedAt };
}

/** Returns the uploads among the trips `ids`, which never include another account's trip. */
export function listTripUploads(
  { uid, replica }: CycleContext,
  ids: readonly string[] = [...replica.getTripRecords().keys()],
): Upload<Trip | Tombstone>[] {
  const records = replica.getTripRecords();
  return ids.flatMap((id) => {
    const record = records.get(id);
    return record?.value.ownerId === uid ? (createUpload(replica, id, record) ?? []) : [];
  });
}

export function getSettingsUpload({ replica }: CycleContext): Upload<Settings> | null {
  return createUpload(replica, SETTINGS_DOCUMENT_ID, replica.getSettings());
}

/** Counts the changes that no server has acknowledged, whether or not they can be uploaded yet. */
export function countPendingChanges(
  records: Iterable<LocalRecord<unknown>>,
  settings: LocalRecord<unknown>,
): number {
  return [...records, settings].filter(({ pending }) => pending).length;
}
