import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { layoutStyles } from '@/components/ui/layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { BackupStatus } from '@/lib/backup/backupStatus';
import { SPACING } from '@/lib/theme/metrics';
import { useStores } from '@/store/StoreProvider';

const QUESTION = 'Did you save the backup?';

interface BackupSavedQuestionProps {
  /** Recorded only if the answer is yes. */
  status: BackupStatus;
  onAnswered: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Follows the share sheet, which resolves in the same way whether it was used or cancelled. */
export function BackupSavedQuestion({
  status,
  onAnswered,
  style,
}: BackupSavedQuestionProps): ReactNode {
  const { backupStore } = useStores();
  const confirmAction = useAsyncAction(async () => {
    await backupStore.recordBackup(status);
    onAnswered();
  });
  useAnnouncement(QUESTION);
  return (
    <View style={[styles.container, style]}>
      <View>
        <AppText variant="cardTitle">{QUESTION}</AppText>
        <AppText variant="caption" color="secondaryLabel">
          Keep the file somewhere other than this phone.
        </AppText>
      </View>
      <FailureBanner error={confirmAction.error} />
      <View style={layoutStyles.wrappingRow}>
        <Button
          label="Not yet"
          variant="secondary"
          isCompact
          onPress={onAnswered}
          style={layoutStyles.grow}
        />
        <Button
          label="Yes, saved"
          isCompact
          onPress={confirmAction.runAction}
          style={layoutStyles.grow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
