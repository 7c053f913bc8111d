import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/platformEvents';
import type { AppServices } from '@/lib/services';
import { CloudError } from '@/lib/sync/cloudError';
import type { CycleContext } from '@/lib/sync/cycleContext';
import { createSizedRequestRunners } from '@/lib/sync/requestSize';
import { startSyncEngine, type SyncEngine, type SyncState } from '@/lib/sync/syncEngine';

import { createLocalReplica, type ReplicaStores } from './localReplica';
import { createSerialQueue } from './serialQueue';

export type SyncServices = Pick<
  AppServices,
  'lifecycle' | 'loadCloud' | 'logger' | 'network' | 'storage'
>;

export interface SyncStore extends StoreApi<SyncState> {
  /** Syncs the stored session, if there is one, until the returned function is called. */
  startSync(): Unsubscribe;
  /** Resolves with whether a complete pull and push succeeded. Resolves false while signed out. */
  syncNow(): Promise<boolean>;
  /** Stops sync, runs `task`, then syncs whichever session is stored, even if `task` rejects. */
  runWhilePaused<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Runs `task` as `runWhilePaused` does, with its own connection. Rejects while offline. */
  runWithConnection<Result>(task: (context: CycleContext) => Promise<Result>): Promise<Result>;
}

const INITIAL_STATE: SyncState = {
  status: 'idle',
  pendingCount: 0,
  errorCode: null,
  progress: null,
};

export function createSyncStore(
  { lifecycle, loadCloud, logger, network }: SyncServices,
  stores: ReplicaStores,
  getDeviceTime: () => number,
): SyncStore {
  const store = createStore<SyncState>(() => INITIAL_STATE);
  const enqueueTask = createSerialQueue();
  const requestRunners = createSizedRequestRunners();
  let engine: SyncEngine | null = null;

  function startEngine(): void {
    store.setState(INITIAL_STATE);
    const { account } = stores.sessionStore.getState();
    if (!account || !loadCloud) return;
    engine = startSyncEngine({
      account,
      lifecycle,
      loadCloud,
      logger,
      network,
      requestRunners,
      createReplica: (signal) => createLocalReplica(stores, getDeviceTime, signal),
      onStateChange: store.setState,
    });
  }

  async function stopEngine(): Promise<void> {
    const stoppingEngine = engine;
    engine = null;
    await stoppingEngine?.stopSync();
  }

  async function syncNow(): Promise<boolean> {
    return engine?.syncNow() ?? false;
  }

  function runWhilePaused<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      try {
        await stopEngine();
        store.setState({ status: 'syncing', progress: null });
        return await task();
      } finally {
        startEngine();
      }
    });
  }

  async function openContext(): Promise<CycleContext> {
    const { account } = stores.sessionStore.getState();
    if (!account || !loadCloud) throw new CloudError('sessionExpired');
    if (!(await network.checkIsOnline())) throw new CloudError('offline');
    return {
      ...requestRunners,
      uid: account.uid,
      connection: (await loadCloud()).openConnection(account),
      logger,
      replica: createLocalReplica(stores, getDeviceTime, new AbortController().signal),
      onProgress: (progress) => store.setState({ progress }),
    };
  }

  return {
    ...store,
    startSync() {
      startEngine();
      return stopEngine;
    },
    syncNow,
    runWhilePaused,
    runWithConnection: (task) =>
      runWhilePaused(async () => {
        const context = await openContext();
        try {
          return await task(context);
        } finally {
          await context.connection.close();
        }
      }),
  };
}
