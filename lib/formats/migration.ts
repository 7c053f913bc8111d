export type JsonObject = Record<string, unknown>;

/** `trip` includes tombstones. A `tripRecord` or `settingsRecord` wraps its value in storage. */
export type RecordKind =
  'trip' | 'settings' | 'tripRecord' | 'settingsRecord' | 'session' | 'widgetSnapshots';

/** Pure functions that never throw: invalid input is left for the schema to reject. */
export interface Migration extends Record<RecordKind, (json: JsonObject) => JsonObject> {
  /** The trip and settings fields that the user cannot enter in the earlier format. */
  addedFields: readonly string[];
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}
