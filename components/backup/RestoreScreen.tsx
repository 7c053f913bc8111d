import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { FileFailure } from '@/components/imports/FileFailure';
import { FILE_FAILURE_MESSAGES } from '@/components/imports/fileFailureMessages';
import { ImportMessage } from '@/components/imports/ImportMessage';
import { ProgressMessage } from '@/components/imports/ProgressMessage';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProgressAction } from '@/components/ui/useProgressAction';
import { parseBackup, type BackupFailureReason, type BackupResult } from '@/lib/backup/parseBackup';
import { pickTextFile, type TextFileResult } from '@/lib/files/pickTextFile';
import { createEntryLimitError, type FileError } from '@/lib/imports/importLimits';
import { useServices, useStores } from '@/store/StoreProvider';

import { RestoreConfirmation } from './RestoreConfirmation';

const FAILURE_MESSAGES: Record<BackupFailureReason, FileError> = {
  ...FILE_FAILURE_MESSAGES,
  tooManyTrips: createEntryLimitError('trips'),
  wrongFormat: {
    title: 'This isn’t a Daybound backup',
    description: 'Look for a file whose name starts with “daybound-backup”.',
  },
  corrupt: {
    title: 'This backup is incomplete',
    description: 'It was cut short or damaged. Download it again, or try another backup.',
  },
  newerFormat: {
    title: 'This backup is from a newer Daybound',
    description: 'Update the app, then choose this file again.',
  },
};

function RestoreSteps(): ReactNode {
  const { files } = useServices();
  const { importStore } = useStores();
  const [result, setResult] = useState<BackupResult | null>(null);
  const selectAction = useProgressAction(async (onProgress, pickedFile?: TextFileResult) => {
    const file = pickedFile ?? (await pickTextFile(files));
    if (file) setResult(await parseBackup(file, onProgress));
  });

  const openPendingBackup = useEffectEvent(() => {
    const file = importStore.takePendingBackup();
    if (file) void selectAction.runAction(file);
  });
  useEffect(() => openPendingBackup(), []);

  if (selectAction.isRunning) {
    return <ProgressMessage title="Opening your backup" progress={selectAction.progress} />;
  }
  if (selectAction.error) {
    return (
      <FileFailure
        message={FILE_FAILURE_MESSAGES.readError}
        onChooseFile={selectAction.runAction}
      />
    );
  }
  if (result === null) {
    return (
      <ImportMessage
        icon="folder-open-outline"
        title="Bring your trips back"
        description="Choose a Daybound backup file. You’ll see what will change first, and no trip on this phone is removed."
      >
        <Button label="Choose a file" onPress={selectAction.runAction} />
      </ImportMessage>
    );
  }
  if (!result.success) {
    return (
      <FileFailure
        message={FAILURE_MESSAGES[result.reason]}
        onChooseFile={selectAction.runAction}
      />
    );
  }
  return <RestoreConfirmation parsedBackup={result} onChooseFile={selectAction.runAction} />;
}

export function RestoreScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Restore" hasBackButton />
      <RestoreSteps />
    </Screen>
  );
}
