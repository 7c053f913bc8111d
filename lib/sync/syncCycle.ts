import { CloudError } from './cloudError';
import type { CycleContext, LocalReplica } from './cycleContext';
import { planTimestampClamp, clampFutureTimestamp } from './merge';
import { hasOtherOwner } from './ownership';
import { pullChangedTrips, pullSettings, pullUnreadableTrips } from './pull';
import { pushSettings, pushTrips } from './push';
import { advanceCursor, getClockOffsetMs, REQUEST_TIMEOUT_MS } from './timing';

/** A `full` cycle always refreshes the server time, and refetches the unreadable trips. */
export type CycleKind = 'full' | 'incremental';

export interface CycleResult {
  /** True if the next pull would return documents that this cycle has already merged. */
  needsFollowUp: boolean;
}

/** Includes the trips that have yet to be assigned to account `uid`. */
export function countPendingChanges(replica: LocalReplica, uid: string): number {
  const pendingTrips = [...replica.getTripRecords().values()].filter(
    (record) => record.pending && !hasOtherOwner(record, uid),
  );
  return pendingTrips.length + (replica.getSettings().pending ? 1 : 0);
}

/** Stores the clock offset, and returns the current server time. */
async function measureClockOffset({ connection, replica }: CycleContext): Promise<number> {
  const requestTime = replica.getDeviceTime();
  const serverTime = await connection.fetchServerTime(true);
  const responseTime = replica.getDeviceTime();
  // Timers stop while the app is suspended, so a response can be much older than its timeout.
  if (responseTime - requestTime > REQUEST_TIMEOUT_MS) throw new CloudError('offline');
  await replica.updateSession({ clockOffsetMs: getClockOffsetMs(serverTime, responseTime) });
  return serverTime;
}

/** Must follow the pull, so that an edit is never restamped below the version that it replaces. */
async function pushChanges(context: CycleContext): Promise<void> {
  const { replica } = context;
  const now = replica.getDeviceTime() + replica.getSession().clockOffsetMs;
  await replica.updateTrips((records) => planTimestampClamp(records, now));
  await replica.updateSettings((record) => clampFutureTimestamp(record, now));

  const rejectedCount = (await pushTrips(context)) + (await pushSettings(context));
  if (rejectedCount > 0) throw new CloudError('recordRejected');
}

/** Pulls, then pushes. A cycle that is interrupted at any step can be run again. */
export async function runSyncCycle(context: CycleContext, kind: CycleKind): Promise<CycleResult> {
  const { uid, connection, replica } = context;
  // A push needs a refreshed token, which proves both the time and that the account still exists.
  const shouldPush = countPendingChanges(replica, uid) > 0;
  const serverTime =
    shouldPush || kind === 'full'
      ? await measureClockOffset(context)
      : await connection.fetchServerTime(false);

  const { deletionCutoff } = replica.getSession();
  if (kind === 'full') await pullUnreadableTrips(context);
  const newestSyncedAt = await pullChangedTrips(context);
  await pullSettings(context);
  const cursor = advanceCursor(replica.getSession().cursor, Math.max(serverTime, newestSyncedAt));
  await replica.updateSession({ cursor });
  // A cutoff that was set during this pull remains for the next one.
  if (deletionCutoff !== null && deletionCutoff === replica.getSession().deletionCutoff) {
    await replica.updateSession({ deletionCutoff: null });
  }

  if (shouldPush) await pushChanges(context);
  await replica.updateSession({ lastSyncedAt: replica.getDeviceTime() });
  return { needsFollowUp: shouldPush || newestSyncedAt > cursor };
}
