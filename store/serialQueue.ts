import { attemptAsync, limitAsync } from 'es-toolkit';

import { StorageError } from '@/lib/errors/storageError';

type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time in call order, even after one rejects. */
export function createSerialQueue(): SerialQueue {
  return limitAsync<SerialQueue>((task) => task(), 1);
}

/**
 * A serial queue for a store's reads and writes. A write that failed may have been applied in part,
 * so `reloadState` runs after it, and before each later task until it has succeeded.
 */
export function createStorageQueue(reloadState: () => Promise<void>): SerialQueue {
  const enqueueTask = createSerialQueue();
  let isStateStale = false;

  async function reloadStaleState(): Promise<void> {
    await reloadState();
    isStateStale = false;
  }

  return (task) =>
    enqueueTask(async () => {
      if (isStateStale) await reloadStaleState();
      try {
        return await task();
      } catch (error) {
        isStateStale = error instanceof StorageError;
        // A failed reload must not replace `error`. The next task repeats it and reports its failure.
        if (isStateStale) await attemptAsync(reloadStaleState);
        throw error;
      }
    });
}
