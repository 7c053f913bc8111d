import { attempt } from 'es-toolkit';

import { isJsonObject } from '@/lib/formats/migration';
import {
  FORMAT_VERSION,
  parseVersionedRecord,
  type ParseResult,
  type RecordFormat,
} from '@/lib/formats/migrations';

/** Serialises `value` with the format version inside it, so one write is always self-describing. */
export function serializeStoredValue(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

export function parseStoredValue<Value>(
  text: string,
  format: RecordFormat<Value>,
): ParseResult<Value> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  if (!isJsonObject(json)) return { success: false, reason: 'corrupt' };
  return parseVersionedRecord(json, format);
}
