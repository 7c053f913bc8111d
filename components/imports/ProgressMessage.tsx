import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatProgress, type Progress } from '@/components/ui/useProgressAction';
import { SPACING } from '@/lib/theme/metrics';

interface ProgressMessageProps {
  title: string;
  progress: Progress | null;
  onCancel?: () => void;
}

/** Fills a screen during long work, with a spinner until the amount of work is known. */
export function ProgressMessage({ title, progress, onCancel }: ProgressMessageProps): ReactNode {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heroTitle" style={styles.text}>
        {title}
      </AppText>
      {progress ? (
        <>
          <ProgressBar label={title} progress={progress.completedCount / progress.totalCount} />
          <AppText color="secondaryLabel" style={styles.text}>
            {formatProgress(progress)}
          </AppText>
        </>
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.primaryLabel} />
      )}
      {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 340,
    padding: SPACING.xxl,
  },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
