import { difference, union } from 'es-toolkit';

import { settingsSchema } from '@/lib/settings/settings';

import type { RemoteDocument } from './cloudService';
import type { CycleContext, LocalReplica } from './cycleContext';
import { mergeRecord, planMerge, planRemoteDeletion } from './merge';
import { parseTripDocument } from './tripDocument';

/** Adds `fetchedIds` to the session's `skippedIds`, except `mergedIds`, which it removes. */
function updateSkippedIds(
  replica: LocalReplica,
  fetchedIds: string[],
  mergedIds: string[],
): Promise<void> {
  const candidateIds = union(replica.getSession().skippedIds, fetchedIds);
  return replica.updateSession({ skippedIds: difference(candidateIds, mergedIds) });
}

async function mergeTripDocuments(
  { uid, replica }: CycleContext,
  documents: readonly RemoteDocument[],
): Promise<void> {
  const values = documents
    .filter(({ id }) => replica.getUnreadableRecords().get(id) !== 'newerFormat')
    .flatMap((document) => parseTripDocument(document, uid) ?? []);
  await replica.updateTrips((records) => planMerge(records, values));
  await updateSkippedIds(
    replica,
    documents.map(({ id }) => id),
    values.map(({ id }) => id),
  );
}

/** Extends Delete all data to the `documents` that were on the server at `deletionCutoff`. */
async function applyDeletionCutoff(
  { uid, replica }: CycleContext,
  documents: readonly RemoteDocument[],
): Promise<void> {
  const { clockOffsetMs, deletionCutoff } = replica.getSession();
  // A cutoff in the future came from a wrong clock, and would match trips that were added later.
  if (deletionCutoff === null || deletionCutoff > replica.getDeviceTime()) return;
  const values = documents
    .filter(({ syncedAt }) => syncedAt <= deletionCutoff + clockOffsetMs)
    .flatMap((document) => parseTripDocument(document, uid) ?? []);
  await replica.updateTrips((records) => planRemoteDeletion(records, values));
}

/** Merges the trips written after the cursor. Returns their newest `syncedAt`, or 0 for none. */
export async function pullChangedTrips(context: CycleContext): Promise<number> {
  let page = await context.connection.fetchChangedTrips(context.replica.getSession().cursor);
  let newestSyncedAt = 0;
  let completedCount = 0;
  while (true) {
    await applyDeletionCutoff(context, page.documents);
    await mergeTripDocuments(context, page.documents);
    newestSyncedAt = page.documents.at(-1)?.syncedAt ?? newestSyncedAt;
    if (!page.fetchNextPage) return newestSyncedAt;

    completedCount += page.documents.length;
    context.onProgress({ direction: 'download', completedCount });
    page = await page.fetchNextPage();
  }
}

/** Merges the trips `ids`, regardless of the cursor. */
export async function pullTrips(context: CycleContext, ids: readonly string[]): Promise<void> {
  await mergeTripDocuments(context, await context.connection.fetchTrips(ids));
}

/** Repairs corrupt local records, and retries the documents that an older app version skipped. */
export function pullUnreadableTrips(context: CycleContext): Promise<void> {
  const { replica } = context;
  const localIds = [...replica.getUnreadableRecords().keys()];
  return pullTrips(context, union(localIds, replica.getSession().skippedIds));
}

export async function pullSettings({ connection, replica }: CycleContext): Promise<void> {
  const document = await connection.fetchSettings();
  if (!document) return;
  const settings = settingsSchema.safeParse(document.fields).data;
  if (settings) await replica.updateSettings((record) => mergeRecord(record, settings));
  await updateSkippedIds(replica, [document.id], settings ? [document.id] : []);
}
