export type JsonObject = Record<string, unknown>;

/** `trip` includes tombstones. A `tripRecord` or `settingsRecord` wraps its value in storage. */
export type RecordKind = 'trip' | 'settings' | 'tripRecord' | 'settingsRecord' | 'session';

/** Pure functions that never throw: invalid input is left for the schema to reject. */
export type Migration = Record<RecordKind, (json: JsonObject) => JsonObject>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}
