import type { AppLifecycle, Unsubscribe } from '@/lib/services';

import type { FileService } from './fileService';

/** The receiving app may still be reading an exported file after the share sheet has closed. */
const EXPORT_RETENTION_MS = 10 * 60_000;

/** Deletes expired exports now and whenever the app enters the foreground. */
export function startExportCleanup(files: FileService, lifecycle: AppLifecycle): Unsubscribe {
  function deleteExpiredExports(): void {
    files
      .deleteExportedFiles(Date.now() - EXPORT_RETENTION_MS)
      .catch((error: unknown) => console.warn('deleteExportedFiles failed', error));
  }

  deleteExpiredExports();
  return lifecycle.subscribeToForeground(deleteExpiredExports);
}
