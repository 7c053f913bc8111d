import { difference, union } from 'es-toolkit';

import type { RemoteDocument } from './cloudService';
import type { CycleContext, LocalReplica } from './cycleContext';
import { mergeSettingsRecord, mergeTripRecord, planMergedRecords } from './merge';
import { parseSettingsDocument, parseTripDocument, SETTINGS_DOCUMENT_ID } from './serverDocuments';
import { advanceCursor, toMilliseconds } from './timing';

/** Records that `unreadableIds` are the only documents among `requestedIds` that were skipped. */
function updateSkippedIds(
  replica: LocalReplica,
  requestedIds: readonly string[],
  unreadableIds: string[],
): Promise<void> {
  const otherIds = difference(replica.getSession().skippedIds, requestedIds);
  return replica.updateSession({ skippedIds: [...otherIds, ...unreadableIds].sort() });
}

function listIds(documents: readonly { id: string }[]): string[] {
  return documents.map(({ id }) => id);
}

async function mergeTripDocuments(
  { uid, replica }: CycleContext,
  documents: readonly RemoteDocument[],
  requestedIds: readonly string[] = listIds(documents),
): Promise<void> {
  const values = documents
    .filter(({ id }) => replica.getUnreadableRecords().get(id) !== 'newerFormat')
    .flatMap((document) => parseTripDocument(document, uid) ?? []);
  await replica.updateTrips((records) =>
    planMergedRecords(
      records,
      values.map((value) => mergeTripRecord(records.get(value.id), value)),
    ),
  );
  await updateSkippedIds(replica, requestedIds, difference(listIds(documents), listIds(values)));
}

/**
 * Merges the trips written after the cursor, continuing an interrupted pull, then advances the
 * cursor. Returns whether the next pull would return some of the same documents.
 */
export async function pullChangedTrips(
  context: CycleContext,
  serverTime: number,
): Promise<boolean> {
  const { connection, replica, runPageRequest, onProgress } = context;
  const { cursor, resumePoint } = replica.getSession();
  let lastPosition = resumePoint?.position ?? null;
  let startedAt = resumePoint?.startedAt;
  let completedCount = 0;
  while (true) {
    const { documents, isLastPage } = await runPageRequest((pageSize) =>
      connection.fetchChangedTrips({ cursor, lastPosition, pageSize }),
    );
    await mergeTripDocuments(context, documents);

    const lastDocument = documents.at(-1);
    if (lastDocument) lastPosition = { id: lastDocument.id, syncedAt: lastDocument.syncedAt };
    const newestSyncedAt = lastPosition ? toMilliseconds(lastPosition.syncedAt) : 0;
    startedAt ??= Math.max(serverTime, newestSyncedAt);
    if (isLastPage || !lastPosition) {
      // A write that became visible behind an earlier page lies within the overlap of `startedAt`.
      const nextCursor = advanceCursor(cursor, startedAt);
      await replica.updateSession({ cursor: nextCursor, resumePoint: null });
      return newestSyncedAt > nextCursor;
    }

    await replica.updateSession({ resumePoint: { position: lastPosition, startedAt } });
    completedCount += documents.length;
    onProgress({ direction: 'download', completedCount });
  }
}

/** Merges the trips `ids`, regardless of the cursor. */
export async function pullTrips(context: CycleContext, ids: readonly string[]): Promise<void> {
  await mergeTripDocuments(context, await context.connection.fetchTrips(ids), ids);
}

/** Repairs corrupt local records, and retries the documents that an older app version skipped. */
export function pullUnreadableTrips(context: CycleContext): Promise<void> {
  const { replica } = context;
  const ids = union([...replica.getUnreadableRecords().keys()], replica.getSession().skippedIds);
  return pullTrips(context, difference(ids, [SETTINGS_DOCUMENT_ID]));
}

export async function pullSettings({ connection, replica }: CycleContext): Promise<void> {
  const document = await connection.fetchSettings();
  const settings = document && parseSettingsDocument(document);
  if (settings) await replica.updateSettings((record) => mergeSettingsRecord(record, settings));
  await updateSkippedIds(
    replica,
    [SETTINGS_DOCUMENT_ID],
    document && !settings ? [document.id] : [],
  );
}
