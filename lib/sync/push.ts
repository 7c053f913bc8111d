import { isEqual } from 'es-toolkit';

import { STAY_LIMIT_BOUNDS } from '@/lib/settings/stayLimit';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import { CloudError, getErrorCode } from './cloudError';
import type { CycleContext } from './cycleContext';
import { assertAccountIsActive } from './deletionMarker';
import { acknowledgeVersion, planMergedRecords } from './merge';
import { pullSettings, pullTrips } from './pull';
import { MAX_BATCH_SIZE } from './requestSize';
import { createSettingsWrite, createTripWrite } from './serverDocuments';
import { getSettingsUpload, listTripUploads, type Upload } from './uploadQueue';

type TripBatch = readonly Upload<Trip | Tombstone>[];

/** Returns false if the security rules deny `write`. Rethrows any other failure. */
async function checkIsAccepted(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'permissionDenied') return false;
    throw error;
  }
}

/** Returns whether the server accepted `batch`. A record edited meanwhile stays pending. */
async function sendBatch(
  { connection, replica }: CycleContext,
  batch: TripBatch,
): Promise<boolean> {
  const writes = batch.map(({ value, baseUpdatedAt }) => createTripWrite(value, baseUpdatedAt));
  if (!(await checkIsAccepted(connection.writeTrips(writes)))) return false;

  await replica.updateTrips((records) => {
    const acknowledgedRecords = batch.flatMap(({ value: sentValue }) => {
      const record = records.get(sentValue.id);
      return record ? acknowledgeVersion(record, sentValue) : [];
    });
    return planMergedRecords(records, acknowledgedRecords);
  });
  return true;
}

function listBaseVersions(batch: TripBatch): number[] {
  return batch.map(({ baseUpdatedAt }) => baseUpdatedAt);
}

/** Returns the number of invalid trips. Trips with a stale base version are merged and resent. */
async function pushBatch(context: CycleContext, ids: readonly string[]): Promise<number> {
  const batch = listTripUploads(context, ids);
  if (batch.length === 0 || (await sendBatch(context, batch))) return 0;

  await assertAccountIsActive(context);
  await pullTrips(context, ids);
  const wasStale = !isEqual(
    listBaseVersions(batch),
    listBaseVersions(listTripUploads(context, ids)),
  );
  if (wasStale) return pushBatch(context, ids);

  // One invalid trip fails a whole batch.
  let rejectedCount = 0;
  for (const upload of batch) {
    if (!(await sendBatch(context, [upload]))) rejectedCount += 1;
  }
  return rejectedCount;
}

/** Uploads the pending trips, and returns the number that the server rejected. */
export async function pushTrips(context: CycleContext): Promise<number> {
  const remainingIds = listTripUploads(context).map(({ value }) => value.id);
  const totalCount = remainingIds.length;
  let rejectedCount = 0;
  // A server that rejects every write would otherwise receive one request per trip.
  while (remainingIds.length > 0 && rejectedCount < MAX_BATCH_SIZE) {
    if (totalCount > MAX_BATCH_SIZE) {
      const completedCount = totalCount - remainingIds.length;
      context.onProgress({ direction: 'upload', completedCount, totalCount });
    }
    rejectedCount += await context.runBatchRequest((batchSize) =>
      pushBatch(context, remainingIds.splice(0, batchSize)),
    );
  }
  return rejectedCount;
}

/** Uploads pending settings, and returns 1 if the server rejected them, otherwise 0. */
export async function pushSettings(context: CycleContext): Promise<number> {
  const { connection, replica } = context;
  const upload = getSettingsUpload(context);
  if (!upload) return 0;

  const { value, baseUpdatedAt } = upload;
  // A merge or a restore can combine more limits than the rules accept.
  if (Object.keys(value.stayLimits).length > STAY_LIMIT_BOUNDS.limitCount) {
    throw new CloudError('tooManyStayLimits');
  }
  if (await checkIsAccepted(connection.writeSettings(createSettingsWrite(value, baseUpdatedAt)))) {
    await replica.updateSettings((record) => acknowledgeVersion(record, value));
    return 0;
  }

  await assertAccountIsActive(context);
  await pullSettings(context);
  const wasStale = getSettingsUpload(context)?.baseUpdatedAt !== baseUpdatedAt;
  return wasStale ? pushSettings(context) : 1;
}
