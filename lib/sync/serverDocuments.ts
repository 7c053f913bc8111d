import { cloneDeepWith, pick } from 'es-toolkit';

import { FORMAT_VERSION, parseVersionedRecord, type RecordFormat } from '@/lib/formats/migrations';
import { settingsSchema, type Settings } from '@/lib/settings/settings';
import { tripValueSchema } from '@/lib/storage/tripRecords';
import { replaceLoneSurrogates } from '@/lib/text/unicode';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import type { DocumentWrite, RemoteDocument } from './cloudService';

export const SETTINGS_DOCUMENT_ID = 'main';

function createWrite(id: string, value: object, baseUpdatedAt: number): DocumentWrite {
  const fields = cloneDeepWith(value, (field) =>
    typeof field === 'string' ? replaceLoneSurrogates(field) : undefined,
  );
  return { id, fields: { ...fields, formatVersion: FORMAT_VERSION, baseUpdatedAt } };
}

/** `baseUpdatedAt` is the server version that `value` was merged with. */
export function createTripWrite(value: Trip | Tombstone, baseUpdatedAt: number): DocumentWrite {
  const fields = value.deletedAt === null ? value : pick(value, ['updatedAt', 'deletedAt']);
  return createWrite(value.id, fields, baseUpdatedAt);
}

export function createSettingsWrite(settings: Settings, baseUpdatedAt: number): DocumentWrite {
  return createWrite(SETTINGS_DOCUMENT_ID, settings, baseUpdatedAt);
}

/** A document without `formatVersion` has format 1. */
function parseFields<Value>(fields: object, format: RecordFormat<Value>): Value | null {
  const result = parseVersionedRecord({ formatVersion: 1, ...fields }, format);
  return result.success ? result.data : null;
}

/** Returns null if the document is invalid or has a newer format. */
export function parseTripDocument(
  { id, fields }: RemoteDocument,
  ownerId: string,
): Trip | Tombstone | null {
  return parseFields({ ...fields, id, ownerId }, { kind: 'trip', schema: tripValueSchema });
}

/** Returns null if the document is invalid or has a newer format. */
export function parseSettingsDocument({ fields }: RemoteDocument): Settings | null {
  return parseFields(fields, { kind: 'settings', schema: settingsSchema });
}
