import type { z } from 'zod';

import { KEY_PREFIX, type KeyValueStorage } from './keyValueStorage';
import { parseStoredValue, serializeStoredValue } from './storedValue';

/** Describes a small object that is stored under one key. */
export interface StoredDocument<Value extends object> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Returns `defaultValue` for a missing or unreadable document, which stays in storage unchanged. */
export async function readDocument<Value extends object>(
  storage: KeyValueStorage,
  { name, schema, defaultValue }: StoredDocument<Value>,
): Promise<Value> {
  const text = await storage.getItem(KEY_PREFIX + name);
  if (text === null) return defaultValue;
  const result = parseStoredValue(text, schema);
  return result.success ? result.data : defaultValue;
}

export function writeDocument<Value extends object>(
  storage: KeyValueStorage,
  { name }: StoredDocument<Value>,
  value: Value,
): Promise<void> {
  return storage.multiSet([[KEY_PREFIX + name, serializeStoredValue(value)]]);
}
