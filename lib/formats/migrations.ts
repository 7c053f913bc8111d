import type { z } from 'zod';

import { MIGRATION_TO_FORMAT_2 } from './format2';
import type { JsonObject, Migration, RecordKind } from './migration';

/** The migration at index `n` converts format `n + 1` to format `n + 2`. */
const MIGRATIONS: readonly Migration[] = [MIGRATION_TO_FORMAT_2];

/** The version of storage, the backup file and Firestore documents. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function listFieldsAddedAfter(formatVersion: number): string[] {
  return MIGRATIONS.slice(formatVersion - 1).flatMap(({ addedFields }) => addedFields);
}

export type UnreadableReason = 'corrupt' | 'newerFormat';

export type ParseResult<Value> =
  { success: true; data: Value } | { success: false; reason: UnreadableReason };

export interface RecordFormat<Value> {
  /** Validates the current format. */
  schema: z.ZodType<Value>;
  /** Omitted for a record that no migration changes. */
  kind?: RecordKind;
}

/** Converts `json`, which has not been validated, from `formatVersion` to `FORMAT_VERSION`. */
export function migrateRecord(
  kind: RecordKind,
  json: JsonObject,
  formatVersion: number,
): JsonObject {
  return MIGRATIONS.slice(formatVersion - 1).reduce(
    (migratedJson, migration) => migration[kind](migratedJson),
    json,
  );
}

/** Migrates `json` from its own `formatVersion`, then validates it. */
export function parseVersionedRecord<Value>(
  json: JsonObject,
  { schema, kind }: RecordFormat<Value>,
): ParseResult<Value> {
  const { formatVersion } = json;
  if (typeof formatVersion !== 'number') return { success: false, reason: 'corrupt' };
  if (formatVersion > FORMAT_VERSION) return { success: false, reason: 'newerFormat' };
  const result = schema.safeParse(kind ? migrateRecord(kind, json, formatVersion) : json);
  return result.success ? result : { success: false, reason: 'corrupt' };
}
