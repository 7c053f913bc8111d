import { chunk } from 'es-toolkit';

import type { LocalRecord } from '@/lib/storage/localRecord';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import { getErrorCode } from './cloudError';
import type { CycleContext } from './cycleContext';
import { mergeRecord, planMerge, type Versioned } from './merge';
import { listPendingRecords } from './ownership';
import { pullSettings, pullTrips } from './pull';

const BATCH_SIZE = 200;

type TripBatch = readonly (Trip | Tombstone)[];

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

/** After a denied write and a pull, a value that is still queued was invalid rather than stale. */
function isStillQueued(record: LocalRecord<Versioned> | undefined, sent: Versioned): boolean {
  return Boolean(record?.pending && record.value.updatedAt === sent.updatedAt);
}

/** Returns whether the server accepted `batch`. A record edited meanwhile stays pending. */
async function sendBatch(
  { connection, replica }: CycleContext,
  batch: TripBatch,
): Promise<boolean> {
  const isAccepted = await checkIsAccepted(connection.writeTrips(batch));
  if (isAccepted) await replica.updateTrips((records) => planMerge(records, batch));
  return isAccepted;
}

/** Returns the number of rejected values. One denied value fails a batch, so each is then resent. */
async function pushBatch(context: CycleContext, batch: TripBatch): Promise<number> {
  if (await sendBatch(context, batch)) return 0;

  const deniedIds: string[] = [];
  for (const value of batch) {
    if (!(await sendBatch(context, [value]))) deniedIds.push(value.id);
  }
  await pullTrips(context, deniedIds);
  const records = context.replica.getTripRecords();
  return batch.filter((value) => isStillQueued(records.get(value.id), value)).length;
}

/** Uploads the pending trips, and returns the number that the server rejected. */
export async function pushTrips(context: CycleContext): Promise<number> {
  const { uid, replica, onProgress } = context;
  const values = listPendingRecords(replica.getTripRecords(), uid).map(({ value }) => value);
  const totalCount = values.length;
  let completedCount = 0;
  let rejectedCount = 0;
  for (const batch of chunk(values, BATCH_SIZE)) {
    if (totalCount > BATCH_SIZE) onProgress({ direction: 'upload', completedCount, totalCount });
    rejectedCount += await pushBatch(context, batch);
    completedCount += batch.length;
    // A server that rejects every write would otherwise receive one request per trip.
    if (rejectedCount >= BATCH_SIZE) break;
  }
  return rejectedCount;
}

/** Uploads pending settings, and returns 1 if the server rejected them, otherwise 0. */
export async function pushSettings(context: CycleContext): Promise<number> {
  const { connection, replica } = context;
  const { value, pending } = replica.getSettings();
  if (!pending) return 0;

  if (await checkIsAccepted(connection.writeSettings(value))) {
    await replica.updateSettings((record) => mergeRecord(record, value));
  } else {
    await pullSettings(context);
  }
  return isStillQueued(replica.getSettings(), value) ? 1 : 0;
}
