import { chunk, delay } from 'es-toolkit';

export type ProgressListener = (completedCount: number, totalCount: number) => void;

export interface BatchOptions {
  onProgress?: ProgressListener;
  /** Aborting it rejects the operation with an `AbortError` before its next batch. */
  signal?: AbortSignal;
}

export const BATCH_SIZE = 500;

/** Lets the interface draw and handle touches. Rejects if `signal` is aborted. */
export function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  return delay(0, { signal });
}

/** Calls `processItem` for each item, and yields between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  { onProgress, signal }: BatchOptions = {},
): Promise<void> {
  let completedCount = 0;
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (completedCount > 0) await yieldToEventLoop(signal);
    batch.forEach((item, index) => processItem(item, completedCount + index));
    completedCount += batch.length;
    onProgress?.(completedCount, items.length);
  }
}

/** An `Array.prototype.map` that yields between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  options: BatchOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(items, (item, index) => results.push(mapItem(item, index)), options);
  return results;
}
