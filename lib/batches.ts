import { chunk, delay } from 'es-toolkit';

export type ProgressListener = (completedCount: number, totalCount: number) => void;

const BATCH_SIZE = 500;

/** Calls `processItem` for each item. Yields between batches, so that progress can be drawn. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let completedCount = 0;
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (completedCount > 0) await delay(0);
    batch.forEach((item, index) => processItem(item, completedCount + index));
    completedCount += batch.length;
    onProgress?.(completedCount, items.length);
  }
}
