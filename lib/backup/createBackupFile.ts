import { pick } from 'es-toolkit';

import { mapInBatches, type ProgressListener } from '@/lib/batches';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { TextFile } from '@/lib/files/fileService';
import { MAX_FILE_SIZE_BYTES } from '@/lib/files/pickTextFile';
import { FORMAT_VERSION } from '@/lib/formats/migrations';
import { IMPORT_LIMITS } from '@/lib/imports/importLimits';

import { BACKUP_FORMAT_NAME, backupTripSchema, type Backup } from './backupFormat';

const BACKUP_TRIP_FIELDS = backupTripSchema.keyof().options;

/** The backup exceeds the file size or the trip count that a restore accepts. */
export class BackupTooLargeError extends Error {
  override name = 'BackupTooLargeError';
}

/** Writes one trip per line. `format` comes first, so that a truncated file is recognisable. */
export async function createBackupFile(
  { createdAt, settings, trips }: Backup,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  if (trips.length > IMPORT_LIMITS.entryCount) {
    throw new BackupTooLargeError(
      `trips.length must be at most ${IMPORT_LIMITS.entryCount}, received ${trips.length}`,
    );
  }
  const tripLines = await mapInBatches(
    trips,
    (trip) => `    ${JSON.stringify(pick(trip, BACKUP_TRIP_FIELDS))}`,
    { onProgress },
  );
  const text = `{
  "format": "${BACKUP_FORMAT_NAME}",
  "formatVersion": ${FORMAT_VERSION},
  "createdAt": ${createdAt},
  "settings": ${JSON.stringify(settings)},
  "trips": [
${tripLines.join(',\n')}
  ]
}
`;
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new BackupTooLargeError(
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
  const date = getDeviceTimeZone().getDate(new Date(createdAt));
  return { name: `${BACKUP_FORMAT_NAME}-${date}.json`, mimeType: 'application/json', text };
}
