import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatProgress, useProgressAction } from '@/components/imports/useProgressAction';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/components/ui/theme';
import { formatLastBackup } from '@/lib/backup/backupStatus';
import { SPACING } from '@/lib/theme/metrics';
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
      {backup.error && (
        <View style={styles.message}>
          <Banner message={BACKUP_FAILURE_MESSAGE} />
        </View>
      )}
      {isShared && status.lastBackupAt !== null && (
        <View style={styles.message}>
          <Banner tone="info" icon="information-circle-outline" message={SHARED_MESSAGE} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
