import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { RowBanner } from '@/components/imports/RowBanner';
import { formatProgress, useProgressAction } from '@/components/imports/useProgressAction';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/components/ui/theme';
import { formatLastBackup } from '@/lib/backup/backupStatus';
import { useToday, useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

export const BACKUP_FAILURE_MESSAGE = 'The backup didn’t finish. Free up some space and try again.';

// The share sheet does not report whether the file was saved.
const SHARED_MESSAGE =
  'Keep the file somewhere other than this phone. If you didn’t save or send it, back up again.';

export function BackupRow(): ReactNode {
  const colors = useColors();
  const { backupStore } = useStores();
  const status = useStore(backupStore);
  const today = useToday();
  const hasTrips = useTrips().length > 0;
  const [isShared, setIsShared] = useState(false);
  const backup = useProgressAction(async (onProgress) => {
    setIsShared(false);
    await backupStore.shareBackup(onProgress);
    setIsShared(true);
  });

  function getDescription(): string {
    if (!hasTrips) return 'No trips to back up yet';
    if (backup.isRunning && backup.progress) return `Backing up ${formatProgress(backup.progress)}`;
    return formatLastBackup(status, today);
  }

  return (
    <>
      <ListRow
        icon="archive-outline"
        title="Back up to a file"
        description={getDescription()}
        isDisabled={!hasTrips || backup.isRunning}
        trailing={backup.isRunning && <ActivityIndicator color={colors.primaryLabel} />}
        onPress={backup.runAction}
      />
      {backup.error && <RowBanner message={BACKUP_FAILURE_MESSAGE} />}
      {isShared && status.lastBackupAt !== null && (
        <RowBanner tone="info" icon="information-circle-outline" message={SHARED_MESSAGE} />
      )}
    </>
  );
}
