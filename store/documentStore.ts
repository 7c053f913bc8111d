import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readDocument, writeDocument, type StoredDocument } from '@/lib/storage/storedDocument';

import { createSerialQueue } from './serialQueue';

/** A store whose whole state is one stored document. */
export interface DocumentStore<Value> extends StoreApi<Value> {
  loadDocument(): Promise<void>;
  /** Writes the result of `update`, then changes the state. Returning `current` writes nothing. */
  updateDocument(update: (current: Value) => Value): Promise<void>;
}

export function createDocumentStore<Value extends object>(
  storage: KeyValueStorage,
  document: StoredDocument<Value>,
): DocumentStore<Value> {
  const store = createStore<Value>(() => document.defaultValue);
  const enqueueTask = createSerialQueue();

  return {
    ...store,
    loadDocument: () =>
      enqueueTask(async () => store.setState(await readDocument(storage, document), true)),
    updateDocument: (update) =>
      enqueueTask(async () => {
        const value = update(store.getState());
        if (value === store.getState()) return;
        await writeDocument(storage, document, document.schema.parse(value));
        store.setState(value, true);
      }),
  };
}
