import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerFormatError } from '@/lib/errors/newerFormatError';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readDocument, writeDocument, type StoredDocument } from '@/lib/storage/storedDocument';

import { createStorageQueue } from './serialQueue';

/** A store whose whole state is one stored document. */
export interface DocumentStore<Value> extends StoreApi<Value> {
  loadDocument(): Promise<void>;
  /** Returns whether the loaded document has a newer format, in which case every write rejects. */
  hasNewerFormat(): boolean;
  /** Writes the result of `update`, then changes the state. Returning `current` writes nothing. */
  updateDocument(update: (current: Value) => Value): Promise<void>;
}

export function createDocumentStore<Value extends object>(
  storage: KeyValueStorage,
  document: StoredDocument<Value>,
): DocumentStore<Value> {
  const store = createStore<Value>(() => document.defaultValue);
  const enqueueTask = createStorageQueue(readState);
  let hasNewerFormat = false;

  async function readState(): Promise<void> {
    const result = await readDocument(storage, document);
    hasNewerFormat = result.hasNewerFormat;
    store.setState(result.value, true);
  }

  return {
    ...store,
    loadDocument: () => enqueueTask(readState),
    hasNewerFormat: () => hasNewerFormat,
    updateDocument: (update) =>
      enqueueTask(async () => {
        const value = update(store.getState());
        if (value === store.getState()) return;
        if (hasNewerFormat) throw new NewerFormatError(document.name);
        await writeDocument(storage, document, document.schema.parse(value));
        store.setState(value, true);
      }),
  };
}
