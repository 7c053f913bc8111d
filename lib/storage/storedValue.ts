import { attempt } from 'es-toolkit';
import { z } from 'zod';

const STORAGE_FORMAT_VERSION = 1;

export type UnreadableReason = 'corrupt' | 'newerFormat';

export type ParseResult<Value> =
  { success: true; data: Value } | { success: false; reason: UnreadableReason };

const versionSchema = z.object({ formatVersion: z.number() });

/** Serialises `value` with the format version inside it, so one write is always self-describing. */
export function serializeStoredValue(value: object): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, ...value });
}

export function parseStoredValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
): ParseResult<Value> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const version = versionSchema.safeParse(json);
  if (!version.success) return { success: false, reason: 'corrupt' };
  if (version.data.formatVersion > STORAGE_FORMAT_VERSION) {
    return { success: false, reason: 'newerFormat' };
  }
  const result = schema.safeParse(json);
  return result.success
    ? { success: true, data: result.data }
    : { success: false, reason: 'corrupt' };
}
