import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/platformEvents';
import type { AppServices } from '@/lib/services';
import { startSyncEngine, type SyncEngine, type SyncState } from '@/lib/sync/syncEngine';

import { createLocalReplica, type ReplicaStores } from './localReplica';
import { createSerialQueue } from './serialQueue';

export type SyncServices = Pick<AppServices, 'lifecycle' | 'loadCloud' | 'network' | 'storage'>;

export interface SyncStore extends StoreApi<SyncState> {
  /** Syncs the stored session, if there is one, until the returned function is called. */
  startSync(): Unsubscribe;
  /** Resolves with whether a complete pull and push succeeded. Resolves false while signed out. */
  syncNow(): Promise<boolean>;
  /** Syncs, then returns the ids of the account's trips. Returns null if `syncNow` fails. */
  fetchAccountTripIds(): Promise<ReadonlySet<string> | null>;
  /** Makes the next pull delete the trips that are in the account now but not on the device. */
  queueRemoteDeletion(): Promise<void>;
  /** Stops sync, runs `task`, then syncs whichever session is stored, even if `task` rejects. */
  runWhilePaused(task: () => Promise<void>): Promise<void>;
}

const INITIAL_STATE: SyncState = {
  status: 'idle',
  pendingCount: 0,
  errorCode: null,
  progress: null,
};

export function createSyncStore(
  { lifecycle, loadCloud, network }: SyncServices,
  stores: ReplicaStores,
  getDeviceTime: () => number,
): SyncStore {
  const store = createStore<SyncState>(() => INITIAL_STATE);
  const enqueueTask = createSerialQueue();
  let engine: SyncEngine | null = null;

  function startEngine(): void {
    store.setState(INITIAL_STATE);
    const { account } = stores.sessionStore.getState();
    if (!account || !loadCloud) return;
    engine = startSyncEngine({
      account,
      lifecycle,
      loadCloud,
      network,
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

  async function fetchAccountTripIds(): Promise<ReadonlySet<string> | null> {
    if (!(await syncNow())) return null;
    const { skippedIds } = stores.sessionStore.getState();
    return new Set([...stores.tripStore.getRecords().keys(), ...skippedIds]);
  }

  return {
    ...store,
    startSync() {
      startEngine();
      return stopEngine;
    },
    syncNow,
    fetchAccountTripIds,
    queueRemoteDeletion: () =>
      stores.sessionStore.updateDocument((session) => ({
        ...session,
        deletionCutoff: getDeviceTime(),
      })),
    runWhilePaused: (task) =>
      enqueueTask(async () => {
        try {
          await stopEngine();
          store.setState({ status: 'syncing', errorCode: null, progress: null });
          await task();
        } finally {
          startEngine();
        }
      }),
  };
}
