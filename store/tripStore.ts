import { chunk } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressListener } from '@/lib/batches';
import { getEditedFields } from '@/lib/storage/editedFields';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { EditContext } from '@/lib/storage/localRecord';
import type { UnreadableReason } from '@/lib/storage/storedValue';
import {
  listTrips,
  planDeletion,
  planSave,
  type TripChanges,
  type TripRecords,
} from '@/lib/storage/tripRecords';
import {
  readTripRecords,
  removeTripRecords,
  writeTripRecords,
  type StoredTrips,
} from '@/lib/storage/tripStorage';
import type { Trip, TripContent } from '@/lib/trips/trip';

import { createSerialQueue } from './serialQueue';

interface TripState {
  /** The trips that are not deleted, in no particular order. A new array after every change. */
  trips: readonly Trip[];
  unreadableRecords: ReadonlyMap<string, UnreadableReason>;
}

type ChangePlanner = (records: TripRecords, context: EditContext) => TripChanges;

export interface TripStore extends StoreApi<TripState> {
  /** Returns a live view of all records, with their tombstones and pending markers. */
  getRecords(): TripRecords;
  loadTrips(): Promise<void>;
  /** Creates or replaces trip `id`. Rejects if `content` is invalid or the write fails. */
  saveTrip(id: string, content: TripContent): Promise<void>;
  /**
   * Saves only the fields of `content` that differ from `initialContent`, so that a concurrent change
   * to another field survives. Writes nothing if none differs. Rejects as `saveTrip` does.
   */
  updateTrip(id: string, initialContent: TripContent, content: TripContent): Promise<void>;
  deleteTrip(id: string): Promise<void>;
  /**
   * The only write path. `planChanges` runs once all earlier writes have settled, so it sees
   * current records. If a batch fails, the state keeps the batches stored before it.
   */
  applyChanges(planChanges: ChangePlanner, onProgress?: ProgressListener): Promise<void>;
}

const BATCH_SIZE = 500;

export function createTripStore(
  storage: KeyValueStorage,
  getEditContext: () => EditContext,
): TripStore {
  const store = createStore<TripState>(() => ({ trips: [], unreadableRecords: new Map() }));
  const enqueueTask = createSerialQueue();
  // Mutated in place, because copying a large Map would dominate the cost of saving one trip.
  let stored: StoredTrips = { records: new Map(), unreadableRecords: new Map() };

  function publishState(): void {
    store.setState({
      trips: listTrips(stored.records),
      unreadableRecords: new Map(stored.unreadableRecords),
    });
  }

  async function storeChanges(changes: TripChanges, onProgress?: ProgressListener): Promise<void> {
    // A valid copy may repair a corrupt record, but would discard the fields of a newer format.
    const writes = changes.writes.filter(
      ({ value }) => stored.unreadableRecords.get(value.id) !== 'newerFormat',
    );
    const totalCount = writes.length + changes.purgedIds.length;
    let completedCount = 0;

    function completeBatch(ids: string[]): void {
      for (const id of ids) stored.unreadableRecords.delete(id);
      completedCount += ids.length;
      onProgress?.(completedCount, totalCount);
    }

    try {
      for (const records of chunk(writes, BATCH_SIZE)) {
        await writeTripRecords(storage, records);
        for (const record of records) stored.records.set(record.value.id, record);
        completeBatch(records.map((record) => record.value.id));
      }
      for (const ids of chunk(changes.purgedIds, BATCH_SIZE)) {
        await removeTripRecords(storage, ids);
        for (const id of ids) stored.records.delete(id);
        completeBatch(ids);
      }
    } finally {
      if (completedCount > 0) publishState();
    }
  }

  function applyChanges(planChanges: ChangePlanner, onProgress?: ProgressListener): Promise<void> {
    return enqueueTask(() =>
      storeChanges(planChanges(stored.records, getEditContext()), onProgress),
    );
  }

  return {
    ...store,
    applyChanges,
    getRecords: () => stored.records,
    loadTrips: () =>
      enqueueTask(async () => {
        stored = await readTripRecords(storage);
        publishState();
      }),
    saveTrip: (id, content) =>
      applyChanges((records, context) => planSave(records, id, content, context)),
    async updateTrip(id, initialContent, content) {
      const editedFields = getEditedFields(initialContent, content);
      if (Object.keys(editedFields).length === 0) return;
      await applyChanges((records, context) => {
        const current = records.get(id)?.value;
        const baseContent = current?.deletedAt === null ? current : initialContent;
        return planSave(records, id, { ...baseContent, ...editedFields }, context);
      });
    },
    deleteTrip: (id) => applyChanges((records, context) => planDeletion(records, [id], context)),
  };
}
