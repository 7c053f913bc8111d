import { retry } from 'es-toolkit';

import type { ProgressListener } from '@/lib/batches';
import { NewerFormatError } from '@/lib/errors/newerFormatError';
import { FORMAT_VERSION } from '@/lib/formats/migrations';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { CLEARED_AT_KEY } from '@/lib/settings/settingsGroups';
import { timestampSchema } from '@/lib/trips/trip';

import { getErrorCode } from './cloudError';
import type { DocumentPosition, DocumentWrite, RemoteDocument, TripPage } from './cloudService';
import type { CycleContext } from './cycleContext';
import { assertAccountIsActive } from './deletionMarker';
import { getCorrectedTime, measureClockOffset } from './serverClock';
import { createSettingsWrite, createTripWrite } from './serverDocuments';

/** The rules deny a write if another device changed the document after it was read. */
const CONTENTION_RETRY_OPTIONS = {
  retries: 5,
  shouldRetry: (error: unknown) => getErrorCode(error) === 'permissionDenied',
};

function createTombstoneWrite(
  { uid, replica }: CycleContext,
  { id, fields }: RemoteDocument,
): DocumentWrite {
  const baseUpdatedAt = timestampSchema.parse(fields.updatedAt);
  const updatedAt = Math.max(getCorrectedTime(replica), baseUpdatedAt + 1);
  return createTripWrite({ id, ownerId: uid, updatedAt, deletedAt: updatedAt }, baseUpdatedAt);
}

async function clearSettings({ connection, replica }: CycleContext): Promise<void> {
  const document = await connection.fetchSettings();
  if (Number(document?.fields.formatVersion) > FORMAT_VERSION)
    throw new NewerFormatError('settings');

  const baseUpdatedAt = timestampSchema.parse(document?.fields.updatedAt ?? 0);
  const updatedAt = Math.max(getCorrectedTime(replica), baseUpdatedAt + 1);
  const settings = {
    ...DEFAULT_SETTINGS,
    updatedAt,
    fieldUpdatedAt: { [CLEARED_AT_KEY]: updatedAt },
  };
  await connection.writeSettings(createSettingsWrite(settings, baseUpdatedAt));
}

/** Replaces the trips of the page after `lastPosition` with tombstones, and returns that page. */
function clearTripPage(
  context: CycleContext,
  lastPosition: DocumentPosition | null,
): Promise<TripPage> {
  const { connection, runBatchRequest } = context;
  return runBatchRequest(async (pageSize) => {
    const page = await connection.fetchChangedTrips({ cursor: 0, lastPosition, pageSize });
    const writes = page.documents
      .filter(({ fields }) => typeof fields.deletedAt !== 'number')
      .map((document) => createTombstoneWrite(context, document));
    if (writes.length > 0) await connection.writeTrips(writes);
    return page;
  });
}

/**
 * Resolves once the server holds the default settings and a tombstone for every trip, readable or
 * not. It changes no local record, so a failure queues nothing.
 */
export async function clearAccountData(
  context: CycleContext,
  onProgress?: ProgressListener,
): Promise<void> {
  await measureClockOffset(context);
  await assertAccountIsActive(context);
  await retry(() => clearSettings(context), CONTENTION_RETRY_OPTIONS);

  const localCount = context.replica.getTripRecords().size;
  let completedCount = 0;
  let page: TripPage | undefined;
  while (!page?.isLastPage) {
    const lastPosition = page?.documents.at(-1) ?? null;
    page = await retry(() => clearTripPage(context, lastPosition), CONTENTION_RETRY_OPTIONS);
    completedCount += page.documents.length;
    if (completedCount < localCount) onProgress?.(completedCount, localCount);
  }
}
