import { chunk } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressListener } from '@/lib/batches';
import { NewerFormatError } from '@/lib/errors/newerFormatError';
import type { UnreadableReason } from '@/lib/formats/migrations';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { EditContext } from '@/lib/storage/localRecord';
import {
  planConflictResolution,
  planDeletion,
  planSave,
  planUpdate,
  type ConflictResolution,
} from '@/lib/storage/tripEdits';
import { listTrips, type TripChanges, type TripRecords } from '@/lib/storage/tripRecords';
import {
  readTripRecords,
  removeTripRecords,
  writeTripRecords,
  type StoredTrips,
} from '@/lib/storage/tripStorage';
import type { Trip, TripContent } from '@/lib/trips/trip';

import { createStorageQueue } from './serialQueue';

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
  /** Creates or replaces trip `id`. Rejects if `content` is invalid, the trip is read-only or the write fails. */
  saveTrip(id: string, content: TripContent): Promise<void>;
  /** Saves the field groups that differ from `initialContent`. Rejects as `saveTrip` does. */
  updateTrip(id: string, initialContent: TripContent, content: TripContent): Promise<void>;
  resolveConflict(id: string, resolution: ConflictResolution): Promise<void>;
  deleteTrip(id: string): Promise<void>;
  /**
   * The only write path. `planChanges` runs once all earlier writes have settled, so it sees
   * current records. If a write fails, the state is reread from storage.
   */
  applyChanges(planChanges: ChangePlanner, onProgress?: ProgressListener): Promise<void>;
}

const WRITE_BATCH_SIZE = 500;

export function createTripStore(
  storage: KeyValueStorage,
  getEditContext: () => EditContext,
): TripStore {
  const store = createStore<TripState>(() => ({ trips: [], unreadableRecords: new Map() }));
  const enqueueTask = createStorageQueue(readState);
  // Mutated in place, because copying a large Map would dominate the cost of saving one trip.
  let stored: StoredTrips = { records: new Map(), unreadableRecords: new Map() };

  function publishState(): void {
    store.setState({
      trips: listTrips(stored.records),
      unreadableRecords: new Map(stored.unreadableRecords),
    });
  }

  async function readState(): Promise<void> {
    stored = await readTripRecords(storage);
    publishState();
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

    for (const records of chunk(writes, WRITE_BATCH_SIZE)) {
      await writeTripRecords(storage, records);
      for (const record of records) stored.records.set(record.value.id, record);
      completeBatch(records.map((record) => record.value.id));
    }
    for (const ids of chunk(changes.purgedIds, WRITE_BATCH_SIZE)) {
      await removeTripRecords(storage, ids);
      for (const id of ids) stored.records.delete(id);
      completeBatch(ids);
    }
    if (completedCount > 0) publishState();
  }

  function applyChanges(planChanges: ChangePlanner, onProgress?: ProgressListener): Promise<void> {
    return enqueueTask(() =>
      storeChanges(planChanges(stored.records, getEditContext()), onProgress),
    );
  }

  function applyUserEdit(id: string, planChanges: ChangePlanner): Promise<void> {
    return applyChanges((records, context) => {
      if (context.readOnlyIds?.includes(id)) throw new NewerFormatError(id);
      return planChanges(records, context);
    });
  }

  return {
    ...store,
    applyChanges,
    getRecords: () => stored.records,
    loadTrips: () => enqueueTask(readState),
    saveTrip: (id, content) =>
      applyUserEdit(id, (records, context) => planSave(records, id, content, context)),
    updateTrip: (id, initialContent, content) =>
      applyUserEdit(id, (records, context) =>
        planUpdate(records, id, { initialContent, content }, context),
      ),
    resolveConflict: (id, resolution) =>
      applyUserEdit(id, (records, context) =>
        planConflictResolution(records, id, resolution, context),
      ),
    deleteTrip: (id) =>
      applyUserEdit(id, (records, context) => planDeletion(records, [id], context)),
  };
}
