import { useState } from 'react';

import { useProgressAction, type Progress } from '@/components/ui/useProgressAction';
import type { BackupStatus } from '@/lib/backup/backupStatus';
import { BackupTooLargeError } from '@/lib/backup/createBackupFile';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import { useStores } from '@/store/StoreProvider';

import { useBackupItems } from './useBackupItems';

interface BackupAction {
  /** False if there is no trip, visited country or stay limit. */
  hasData: boolean;
  startBackup: () => Promise<void>;
  isRunning: boolean;
  progress: Progress | null;
  errorMessage: string | null;
  /** The result of the latest share, until the user says whether the file was saved. */
  unconfirmedStatus: BackupStatus | null;
  clearUnconfirmedStatus: () => void;
}

function describeBackupError(error: Error): string {
  return error instanceof BackupTooLargeError
    ? 'You have more trips than one backup can hold. An account can keep a copy of them all.'
    : getFailureMessage('The backup didn’t finish.', error);
}

export function useBackup(): BackupAction {
  const { backupStore } = useStores();
  const hasData = useBackupItems().length > 0;
  const [unconfirmedStatus, setUnconfirmedStatus] = useState<BackupStatus | null>(null);
  const { runAction, isRunning, progress, error } = useProgressAction(async (onProgress) => {
    setUnconfirmedStatus(null);
    setUnconfirmedStatus(await backupStore.shareBackup(onProgress));
  });

  // Delete all data also discards an unanswered question.
  if (!hasData && unconfirmedStatus) setUnconfirmedStatus(null);

  return {
    hasData,
    startBackup: runAction,
    isRunning,
    progress,
    errorMessage: error && describeBackupError(error),
    unconfirmedStatus,
    clearUnconfirmedStatus: () => setUnconfirmedStatus(null),
  };
}
