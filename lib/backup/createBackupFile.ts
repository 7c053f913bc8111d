import { pick } from 'es-toolkit';

import { processInBatches, type ProgressListener } from '@/lib/batches';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { TextFile } from '@/lib/files/fileService';

import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  backupTripSchema,
  type Backup,
} from './backupFormat';

const TRIP_FIELDS = backupTripSchema.keyof().options;

/** Writes one trip per line. `format` comes first, so that a truncated file is recognisable. */
export async function createBackupFile(
  { createdAt, settings, trips }: Backup,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  const tripLines: string[] = [];
  await processInBatches(
    trips,
    (trip) => tripLines.push(`    ${JSON.stringify(pick(trip, TRIP_FIELDS))}`),
    onProgress,
  );
  const text = `{
  "format": "${BACKUP_FORMAT_NAME}",
  "formatVersion": ${BACKUP_FORMAT_VERSION},
  "createdAt": ${createdAt},
  "settings": ${JSON.stringify(settings)},
  "trips": [
${tripLines.join(',\n')}
  ]
}
`;
  const date = getDeviceTimeZone().getDate(new Date(createdAt));
  return { name: `${BACKUP_FORMAT_NAME}-${date}.json`, mimeType: 'application/json', text };
}
