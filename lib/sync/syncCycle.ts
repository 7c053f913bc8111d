import { CloudError } from './cloudError';
import type { CycleContext } from './cycleContext';
import { assertAccountIsActive } from './deletionMarker';
import { clampFutureTimestamp, planTimestampClamp } from './futureTimestamps';
import { pullChangedTrips, pullSettings, pullUnreadableTrips } from './pull';
import { pushSettings, pushTrips } from './push';
import { getCorrectedTime, measureClockOffset } from './serverClock';
import { getSettingsUpload, listTripUploads } from './uploadQueue';

/** A `full` cycle always refreshes the server time, and refetches the unreadable trips. */
export type CycleKind = 'full' | 'incremental';

export interface CycleResult {
  /** True if the next pull would return documents that this cycle has already merged. */
  needsFollowUp: boolean;
}

/** Must follow the pull, so that an edit is never clamped below the version that it replaces. */
async function pushChanges(context: CycleContext): Promise<void> {
  const { replica } = context;
  const now = getCorrectedTime(replica);
  await replica.updateTrips((records) => planTimestampClamp(records, now));
  await replica.updateSettings((record) => clampFutureTimestamp(record, now));

  const rejectedCount = (await pushTrips(context)) + (await pushSettings(context));
  if (rejectedCount > 0) throw new CloudError('recordRejected');
}

/** Pulls, then pushes. A cycle that is interrupted at any step can be run again. */
export async function runSyncCycle(context: CycleContext, kind: CycleKind): Promise<CycleResult> {
  const { connection, replica } = context;
  // The cached token can read the deletion marker of a deleted user, and a refresh would discard it.
  const cachedServerTime = await connection.fetchServerTime(false);
  await assertAccountIsActive(context);

  const shouldPush = listTripUploads(context).length > 0 || getSettingsUpload(context) !== null;
  const serverTime =
    shouldPush || kind === 'full' ? await measureClockOffset(context) : cachedServerTime;

  if (kind === 'full') await pullUnreadableTrips(context);
  const hasOverlap = await pullChangedTrips(context, serverTime);
  await pullSettings(context);

  if (shouldPush) await pushChanges(context);
  await replica.updateSession({ lastSyncedAt: replica.getDeviceTime() });
  return { needsFollowUp: shouldPush || hasOverlap };
}
