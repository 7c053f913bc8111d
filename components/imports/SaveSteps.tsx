import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useProgressAction } from '@/components/ui/useProgressAction';
import type { ProgressListener } from '@/lib/batches';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import { useStores } from '@/store/StoreProvider';

import { ImportMessage } from './ImportMessage';
import { ImportPreview, type ImportPreviewProps } from './ImportPreview';
import { ProgressMessage } from './ProgressMessage';

interface SaveLabels {
  saveButton: string;
  noChanges: string;
  progressTitle: string;
  failure: string;
  successTitle: string;
  successDescription: string;
}

interface SaveStepsProps extends Omit<ImportPreviewProps, 'children'> {
  labels: SaveLabels;
  hasChanges: boolean;
  /** Hidden after a failed save, which may have written some trips. */
  secondaryAction?: ReactNode;
  onSave: (onProgress: ProgressListener) => Promise<void>;
  onChooseFile: () => void;
}

/** The preview, progress and result of saving the trips in a backup or a CSV file. */
export function SaveSteps({
  labels,
  hasChanges,
  secondaryAction,
  onSave,
  onChooseFile,
  ...previewProps
}: SaveStepsProps): ReactNode {
  const { tripListStore } = useStores();
  const [isSaved, setIsSaved] = useState(false);
  const saveAction = useProgressAction(async (onProgress) => {
    await onSave(onProgress);
    tripListStore.clearQueryAndFilters();
    playSuccessHaptic();
    setIsSaved(true);
  });

  if (isSaved) {
    return (
      <ImportMessage
        icon="checkmark"
        title={labels.successTitle}
        description={labels.successDescription}
      >
        <Button label="See your trips" onPress={() => router.dismissTo('/')} />
      </ImportMessage>
    );
  }
  if (saveAction.isRunning) {
    return <ProgressMessage title={labels.progressTitle} progress={saveAction.progress} />;
  }
  return (
    <ImportPreview {...previewProps}>
      {saveAction.error && <Banner message={getFailureMessage(labels.failure, saveAction.error)} />}
      {hasChanges ? (
        <Button label={labels.saveButton} onPress={saveAction.runAction} />
      ) : (
        <>
          <Banner tone="info" icon="information-circle-outline" message={labels.noChanges} />
          <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
        </>
      )}
      {!saveAction.error && secondaryAction}
    </ImportPreview>
  );
}
