import { delay } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { FileFailure } from '@/components/imports/FileFailure';
import {
  FILE_FAILURE_MESSAGES,
  type FailureMessage,
} from '@/components/imports/fileFailureMessages';
import { ImportMessage } from '@/components/imports/ImportMessage';
import { ProgressMessage } from '@/components/imports/ProgressMessage';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { DateOrder } from '@/lib/csv/dateCell';
import { parseTripCsv, type TripCsv } from '@/lib/csv/parseTripCsv';
import { pickCsvFile, type CsvFileResult } from '@/lib/csv/pickCsvFile';
import { useServices } from '@/store/StoreProvider';

import { CSV_FAILURE_MESSAGES } from './csvFailureMessages';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ExampleTable } from './ExampleTable';
import { ImportConfirmation } from './ImportConfirmation';

interface QuestionStep {
  type: 'question';
  file: CsvFileResult;
  example: string;
}

type ImportStep =
  | { type: 'start' }
  | { type: 'failure'; message: FailureMessage }
  | QuestionStep
  | { type: 'preview'; fileName: string; csv: TripCsv; question?: QuestionStep };

function getStepForFile(file: CsvFileResult, dateOrder?: DateOrder): ImportStep {
  if (!file.success) return { type: 'failure', message: CSV_FAILURE_MESSAGES[file.reason] };
  const csv = parseTripCsv(file.text, { dateOrder });
  const fileError = csv.errors.find(({ rowNumber }) => rowNumber === null);
  if (fileError) {
    return { type: 'failure', message: { title: fileError.label, description: fileError.reason } };
  }
  if (csv.ambiguousDateExample) {
    return { type: 'question', file, example: csv.ambiguousDateExample };
  }
  return { type: 'preview', fileName: file.fileName, csv };
}

function ImportSteps(): ReactNode {
  const { files } = useServices();
  const [step, setStep] = useState<ImportStep>({ type: 'start' });
  const selectAction = useAsyncAction(async () => {
    const file = await pickCsvFile(files);
    if (file) setStep(getStepForFile(file));
  });
  const dateOrderAction = useAsyncAction(async (question: QuestionStep, dateOrder: DateOrder) => {
    // Yields, so that the spinner is drawn before the synchronous parse.
    await delay(0);
    const nextStep = getStepForFile(question.file, dateOrder);
    setStep(nextStep.type === 'preview' ? { ...nextStep, question } : nextStep);
  });

  if (selectAction.isRunning || dateOrderAction.isRunning) {
    return <ProgressMessage title="Reading your file" progress={null} />;
  }
  if (selectAction.error) {
    return (
      <FileFailure
        message={FILE_FAILURE_MESSAGES.readError}
        onChooseFile={selectAction.runAction}
      />
    );
  }
  switch (step.type) {
    case 'start':
      return (
        <ImportMessage
          illustration={<ExampleTable />}
          title="Bring in your travel history"
          description="Save your spreadsheet as a CSV file. Each trip needs a country and a start date, and can have a title, city and notes. You’ll see a preview first."
        >
          <Button label="Choose a file" onPress={selectAction.runAction} />
        </ImportMessage>
      );
    case 'failure':
      return <FileFailure message={step.message} onChooseFile={selectAction.runAction} />;
    case 'question':
      return (
        <DateOrderQuestion
          example={step.example}
          onAnswer={(dateOrder) => dateOrderAction.runAction(step, dateOrder)}
        />
      );
    case 'preview': {
      const { fileName, csv, question } = step;
      return (
        <ImportConfirmation
          fileName={fileName}
          csv={csv}
          onChooseFile={selectAction.runAction}
          onChangeDateOrder={question && (() => setStep(question))}
        />
      );
    }
  }
}

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Import trips" hasBackButton />
      <ImportSteps />
    </Screen>
  );
}
