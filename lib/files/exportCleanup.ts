import type { Logger } from '@/lib/errors/logger';
import type { AppLifecycle, Unsubscribe } from '@/lib/platformEvents';

import type { FileService } from './fileService';

/** The receiving app may still be reading an exported file after the share sheet has closed. */
const EXPORT_RETENTION_MS = 10 * 60_000;

/** Deletes expired exports now and whenever the app enters the foreground. */
export function startExportCleanup(
  files: FileService,
  lifecycle: AppLifecycle,
  logger: Logger,
): Unsubscribe {
  function deleteExpiredExports(): void {
    files
      .deleteExportedFiles(Date.now() - EXPORT_RETENTION_MS)
      .catch((error: unknown) => logger.logError('deleteExportedFiles', error));
  }

  deleteExpiredExports();
  return lifecycle.subscribeToForeground(deleteExpiredExports);
}
