import type { Logger } from '@/lib/errors/logger';
import { combineUnsubscribes, type AppLifecycle, type NetworkMonitor } from '@/lib/platformEvents';

import { throwIfAborted } from './abort';
import { CloudError, type CloudErrorCode } from './cloudError';
import type { CloudConnection, CloudLoader } from './cloudService';
import type { LocalReplica, SyncProgress } from './cycleContext';
import { assignSettingsOwner, planOwnerAssignment } from './ownership';
import type { SizedRequestRunners } from './requestSize';
import type { Account } from './sessionDocument';
import { runSyncCycle, type CycleKind, type CycleResult } from './syncCycle';
import { createSyncScheduler } from './syncScheduler';
import { countPendingChanges } from './uploadQueue';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error';

export interface SyncState {
  status: SyncStatus;
  pendingCount: number;
  /** Why the last cycle failed. It stays set during a retry. */
  errorCode: CloudErrorCode | null;
  progress: SyncProgress | null;
}

interface EngineOptions {
  account: Account;
  lifecycle: AppLifecycle;
  logger: Logger;
  network: NetworkMonitor;
  requestRunners: SizedRequestRunners;
  loadCloud: CloudLoader;
  /** Returns a replica whose updates reject once `signal` is aborted. */
  createReplica(signal: AbortSignal): LocalReplica;
  onStateChange(changes: Partial<SyncState>): void;
}

export interface SyncEngine {
  /** Resolves with whether a cycle that started after the call succeeded. */
  syncNow(): Promise<boolean>;
  /** From the call on, no response changes the replica or the state. */
  stopSync(): Promise<void>;
}

function getSettledStatus(errorCode: CloudErrorCode | null): SyncStatus {
  if (errorCode === null) return 'idle';
  return errorCode === 'offline' ? 'offline' : 'error';
}

/** Keeps the replica in sync with `account`: owns the connection and the triggers of a cycle. */
export function startSyncEngine(options: EngineOptions): SyncEngine {
  const { account, lifecycle, logger, network, requestRunners, loadCloud, onStateChange } = options;
  const { uid } = account;
  const abortController = new AbortController();
  const { signal } = abortController;
  const replica = options.createReplica(signal);
  const scheduler = createSyncScheduler({
    runCycle,
    signal,
    onSettled: (errorCode) =>
      onStateChange({ status: getSettledStatus(errorCode), errorCode, progress: null }),
  });
  let connection: CloudConnection | null = null;

  async function getConnection(): Promise<CloudConnection> {
    if (!(await network.checkIsOnline())) throw new CloudError('offline');
    const cloud = await loadCloud();
    throwIfAborted(signal);
    if (!connection) {
      connection = cloud.openConnection(account);
      connection.watchChanges(scheduler.requestCycle);
    }
    return connection;
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  function onProgress(progress: SyncProgress): void {
    onStateChange({ progress });
  }

  async function runCycle(kind: CycleKind): Promise<CycleResult> {
    try {
      await replica.updateTrips((records) => planOwnerAssignment(records, uid));
      await replica.updateSettings((record) => assignSettingsOwner(record, uid));
      const context = {
        ...requestRunners,
        uid,
        logger,
        replica,
        onProgress,
        connection: await getConnection(),
      };
      onStateChange({ status: 'syncing' });
      return await runSyncCycle(context, kind);
    } catch (error) {
      if (!signal.aborted) logger.logError('runSyncCycle', error);
      // A failed connection delays its own reconnection, its unsent writes would hide the server's
      // documents, and its listeners fire when a refused write is rolled back, bypassing the backoff.
      await closeConnection();
      throw error;
    }
  }

  function syncNow(): Promise<boolean> {
    scheduler.resetBackoff();
    return scheduler.requestCycle();
  }

  function getPendingCount(): number {
    return countPendingChanges(replica.getTripRecords().values(), replica.getSettings());
  }

  function handleLocalChange(): void {
    const pendingCount = getPendingCount();
    onStateChange({ pendingCount });
    if (pendingCount > 0) void scheduler.requestCycle();
  }

  const unsubscribe = combineUnsubscribes([
    replica.subscribeToChanges(handleLocalChange),
    lifecycle.subscribeToForeground(syncNow),
    network.subscribeToConnectivity(syncNow),
  ]);
  onStateChange({ status: 'syncing', pendingCount: getPendingCount() });
  void syncNow();

  return {
    syncNow,
    stopSync() {
      abortController.abort();
      unsubscribe();
      return closeConnection();
    },
  };
}
