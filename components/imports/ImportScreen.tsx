import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ExampleTable } from '@/components/csv/ExampleTable';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { pickImportFile, type ImportFileResult } from '@/lib/imports/pickImportFile';
import { useServices, useStores } from '@/store/StoreProvider';

import { FileFailure } from './FileFailure';
import { IMPORT_FAILURE_MESSAGES } from './fileFailureMessages';
import { FileImport, IMPORT_TITLE } from './FileImport';
import { ImportMessage } from './ImportMessage';
import { ProgressMessage } from './ProgressMessage';

export function ImportScreen(): ReactNode {
  const { files } = useServices();
  const { importStore } = useStores();
  const [file, setFile] = useState<ImportFileResult | null>(null);
  const {
    runAction: chooseFile,
    isRunning,
    error,
  } = useAsyncAction(async () => {
    const pickedFile = await pickImportFile(files);
    if (pickedFile?.success && pickedFile.format === 'backup') {
      importStore.setPendingBackup(pickedFile);
      router.replace('/restore');
    } else if (pickedFile) {
      setFile(pickedFile);
    }
  });

  function renderPrompt(): ReactNode {
    if (isRunning) return <ProgressMessage title="Reading your file" progress={null} />;
    if (error)
      return <FileFailure message={IMPORT_FAILURE_MESSAGES.readError} onChooseFile={chooseFile} />;
    if (file?.success === false) {
      return (
        <FileFailure message={IMPORT_FAILURE_MESSAGES[file.reason]} onChooseFile={chooseFile} />
      );
    }
    return (
      <ImportMessage
        illustration={<ExampleTable />}
        title="Bring in your travel history"
        description="Choose a spreadsheet saved as CSV, a calendar (.ics) or a Daybound backup. It’s read on this phone, and you’ll see a preview first."
      >
        <Button label="Choose a file" onPress={chooseFile} />
      </ImportMessage>
    );
  }

  return (
    <Screen>
      {file?.success && !isRunning && !error ? (
        <FileImport file={file} onChooseFile={chooseFile} onCancel={() => setFile(null)} />
      ) : (
        <>
          <ScreenHeader title={IMPORT_TITLE} hasBackButton />
          {renderPrompt()}
        </>
      )}
    </Screen>
  );
}
