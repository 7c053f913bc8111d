import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { SPACING } from '@/lib/theme/metrics';
import { useAccount } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { BackupSavedQuestion } from './BackupSavedQuestion';
import { useBackup } from './useBackup';
import { useIsReminderDue } from './useIsReminderDue';

/** Shows `fallback` while no reminder is due. */
export function BackupReminderCard({ fallback }: { fallback?: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const { backupStore } = useStores();
  const account = useAccount();
  const isDue = useIsReminderDue();
  const backup = useBackup();
  const dismissAction = useAsyncAction(backupStore.dismissReminder);
  if (account || !isDue) return fallback;

  if (backup.unconfirmedStatus) {
    return (
      <Card>
        <BackupSavedQuestion
          status={backup.unconfirmedStatus}
          onAnswered={backup.clearUnconfirmedStatus}
        />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.content, !isLargeText && styles.inlineContent]}>
          <View style={!isLargeText && layoutStyles.fill}>
            <AppText variant="cardTitle">Keep a copy</AppText>
            <AppText variant="caption" color="secondaryLabel">
              Your latest changes aren’t backed up yet.
            </AppText>
          </View>
          <Button
            label="Back up"
            variant="secondary"
            isCompact
            isBusy={backup.isRunning}
            onPress={backup.startBackup}
          />
        </View>
        <IconButton
          icon="close"
          label="Dismiss backup reminder"
          variant="plain"
          onPress={dismissAction.runAction}
        />
      </Card>
      {backup.errorMessage !== null && <Banner message={backup.errorMessage} />}
      <FailureBanner error={dismissAction.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: 0,
  },
  content: { flex: 1, gap: SPACING.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
});
