import { attempt, isEmptyObject } from 'es-toolkit';
import { z } from 'zod';

import { processInBatches, type ProgressListener } from '@/lib/batches';
import type { TextFileResult } from '@/lib/files/pickTextFile';
import { isJsonObject } from '@/lib/formats/migration';
import { FORMAT_VERSION, listFieldsAddedAfter, migrateRecord } from '@/lib/formats/migrations';
import { IMPORT_LIMITS } from '@/lib/imports/importLimits';
import { describeTripError, type RejectedEntry } from '@/lib/imports/rejectedEntry';
import { settingsSchema } from '@/lib/settings/settings';
import { formatNumber } from '@/lib/text/formatCount';
import { tripInputSchema } from '@/lib/trips/tripInput';

import {
  BACKUP_FORMAT_NAME,
  backupTimestampSchema,
  backupTripSchema,
  type Backup,
  type BackupTrip,
} from './backupFormat';

export type BackupFailureReason =
  'tooLarge' | 'tooManyTrips' | 'empty' | 'wrongFormat' | 'corrupt' | 'newerFormat';

export interface ParsedBackup {
  fileName: string;
  backup: Backup;
  rejectedEntries: readonly RejectedEntry[];
}

export type BackupResult =
  ({ success: true } & ParsedBackup) | { success: false; reason: BackupFailureReason };

/** The length of the file prefix that holds the `format` field. */
const SIGNATURE_LENGTH = 64;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });
const compiledTripSchema = z.compile(backupTripSchema);
const titledEntrySchema = z.object({ title: z.string().trim().min(1) });

/** Invalid metadata falls back to values that change nothing, so the trips are still restored. */
const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  createdAt: backupTimestampSchema.catch(0),
  settings: z.looseObject({}).catch({}),
  trips: z.array(z.unknown()),
});

const REJECTED_SETTINGS: RejectedEntry = {
  label: 'Settings, visited countries and stay limits',
  reason: 'Damaged in this file',
};

function rejectMalformedFile(filePrefix: string): BackupResult {
  const hasSignature = filePrefix.includes(`"${BACKUP_FORMAT_NAME}"`);
  return { success: false, reason: hasSignature ? 'corrupt' : 'wrongFormat' };
}

function getEntryLabel(entry: unknown, index: number): string {
  const position = `Trip ${formatNumber(index + 1)}`;
  const title = titledEntrySchema.safeParse(entry).data?.title;
  return title === undefined ? position : `${position}: ${title}`;
}

function parseEntry(entry: unknown): { trip: BackupTrip } | { reason: string } {
  const fields = compiledTripSchema.safeParse(entry);
  if (!fields.success) return { reason: describeTripError(fields.error) };
  const content = tripInputSchema.safeParse(fields.data);
  if (!content.success) return { reason: describeTripError(content.error) };
  return { trip: { ...fields.data, ...content.data } };
}

/** Validates a picked file. Of several entries with one `id`, the newest is kept. */
export async function parseBackup(
  file: TextFileResult,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  if (!file.success) {
    if (file.reason !== 'notUtf8') return file;
    // A backup that is truncated inside a multi-byte character fails to decode.
    return rejectMalformedFile(String.fromCharCode(...file.bytes.subarray(0, SIGNATURE_LENGTH)));
  }

  const [syntaxError, json] = attempt((): unknown => JSON.parse(file.text));
  if (syntaxError) return rejectMalformedFile(file.text.slice(0, SIGNATURE_LENGTH));
  if (!formatSchema.safeParse(json).success) return { success: false, reason: 'wrongFormat' };
  if (newerVersionSchema.safeParse(json).success) return { success: false, reason: 'newerFormat' };
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { success: false, reason: 'corrupt' };

  const { formatVersion, createdAt, trips: entries } = envelope.data;
  if (entries.length > IMPORT_LIMITS.entryCount) return { success: false, reason: 'tooManyTrips' };
  const settingsJson = migrateRecord('settings', envelope.data.settings, formatVersion);
  const settings = settingsSchema.safeParse(settingsJson).data ?? null;
  const tripsById = new Map<string, BackupTrip>();
  const rejectedEntries: RejectedEntry[] = [];
  if (!settings && !isEmptyObject(envelope.data.settings)) rejectedEntries.push(REJECTED_SETTINGS);

  function collectEntry(entry: unknown, index: number): void {
    const result = parseEntry(
      isJsonObject(entry) ? migrateRecord('trip', entry, formatVersion) : entry,
    );
    if ('reason' in result) {
      rejectedEntries.push({ label: getEntryLabel(entry, index), reason: result.reason });
    } else if (result.trip.updatedAt > (tripsById.get(result.trip.id)?.updatedAt ?? -1)) {
      tripsById.set(result.trip.id, result.trip);
    }
  }

  await processInBatches(entries, collectEntry, { onProgress });
  const backup = {
    createdAt,
    settings,
    trips: [...tripsById.values()],
    missingFields: listFieldsAddedAfter(formatVersion),
  };
  return { success: true, fileName: file.fileName, backup, rejectedEntries };
}
