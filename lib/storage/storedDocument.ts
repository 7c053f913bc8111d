import { runStorageOperation } from '@/lib/errors/storageError';
import type { RecordFormat } from '@/lib/formats/migrations';

import { KEY_PREFIX, type KeyValueStorage } from './keyValueStorage';
import { parseStoredValue, serializeStoredValue } from './storedValue';

/** Describes a small object that is stored under one key. */
export interface StoredDocument<Value extends object> extends RecordFormat<Value> {
  name: string;
  defaultValue: Value;
}

interface DocumentReadResult<Value> {
  /** `defaultValue` for a missing or unreadable document, which stays in storage unchanged. */
  value: Value;
  hasNewerFormat: boolean;
}

export async function readDocument<Value extends object>(
  storage: KeyValueStorage,
  document: StoredDocument<Value>,
): Promise<DocumentReadResult<Value>> {
  const text = await runStorageOperation(() => storage.getItem(KEY_PREFIX + document.name));
  const result = text === null ? null : parseStoredValue(text, document);
  if (result?.success) return { value: result.data, hasNewerFormat: false };
  return { value: document.defaultValue, hasNewerFormat: result?.reason === 'newerFormat' };
}

export function writeDocument<Value extends object>(
  storage: KeyValueStorage,
  { name }: StoredDocument<Value>,
  value: Value,
): Promise<void> {
  const text = serializeStoredValue(value);
  return runStorageOperation(() => storage.multiSet([[KEY_PREFIX + name, text]]));
}

export function removeDocument<Value extends object>(
  storage: KeyValueStorage,
  { name }: StoredDocument<Value>,
): Promise<void> {
  return runStorageOperation(() => storage.multiRemove([KEY_PREFIX + name]));
}
