import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowBanner } from '@/components/ui/RowBanner';
import { useColors } from '@/components/ui/theme';
import { formatProgress } from '@/components/ui/useProgressAction';
import { formatLastBackup } from '@/lib/backup/backupStatus';
import { SPACING } from '@/lib/theme/metrics';
import { useToday } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { BackupSavedQuestion } from './BackupSavedQuestion';
import { useBackup } from './useBackup';

export function BackupRow(): ReactNode {
  const colors = useColors();
  const status = useStore(useStores().backupStore);
  const today = useToday();
  const backup = useBackup();

  function getDescription(): string {
    if (!backup.hasData) return 'Nothing to back up yet';
    if (backup.isRunning && backup.progress) return `Backing up ${formatProgress(backup.progress)}`;
    return formatLastBackup(status, today);
  }

  return (
    <>
      <ListRow
        icon="archive-outline"
        title="Back up to a file"
        description={getDescription()}
        isDisabled={!backup.hasData || backup.isRunning}
        trailing={backup.isRunning && <ActivityIndicator color={colors.primaryLabel} />}
        onPress={backup.startBackup}
      />
      {backup.errorMessage !== null && <RowBanner message={backup.errorMessage} />}
      {backup.unconfirmedStatus && (
        <BackupSavedQuestion
          status={backup.unconfirmedStatus}
          onAnswered={backup.clearUnconfirmedStatus}
          style={styles.question}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { padding: 14, paddingTop: SPACING.xs },
});
