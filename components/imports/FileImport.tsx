import { memoize } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';

import { MATCH_COLUMNS_TITLE, MatchColumns } from '@/components/csv/MatchColumns';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { BATCH_SIZE } from '@/lib/batches';
import type { CsvChoices } from '@/lib/csv/parseTripCsv';
import {
  addItemEdit,
  applyItemEdits,
  type ItemEdit,
  type ItemEdits,
} from '@/lib/imports/itemEdits';
import type { ImportFile } from '@/lib/imports/pickImportFile';
import { createTripId } from '@/lib/trips/tripInput';

import { DateOrderQuestion } from './DateOrderQuestion';
import { FileFailure } from './FileFailure';
import { IMPORT_FAILURE_MESSAGES } from './fileFailureMessages';
import { FileSummary } from './FileSummary';
import { ImportConfirmation } from './ImportConfirmation';
import { ItemList } from './ItemList';
import { ProgressMessage } from './ProgressMessage';
import { useBackOverride } from './useBackOverride';
import { useParsedFile } from './useParsedFile';

export const IMPORT_TITLE = 'Import trips';

interface FileImportProps {
  file: ImportFile;
  onChooseFile: () => void;
  onCancel: () => void;
}

function createTripIdCache(): (itemIndex: number) => string {
  return memoize((_itemIndex: number) => createTripId());
}

/** The steps from a chosen spreadsheet or calendar to its saved trips. */
export function FileImport({ file, onChooseFile, onCancel }: FileImportProps): ReactNode {
  const [choices, setChoices] = useState<CsvChoices>({});
  const [edits, setEdits] = useState<ItemEdits>(new Map());
  const [getTripId, setGetTripId] = useState(createTripIdCache);
  const [requestedStep, setRequestedStep] = useState<'columns' | 'preview' | null>(null);
  const [hasShownPreview, setHasShownPreview] = useState(false);
  const { parsedFile, progress, hasFailed } = useParsedFile(file, choices);

  const csv = parsedFile && 'columns' in parsedFile.result ? parsedFile.result : null;
  const fileError = hasFailed ? IMPORT_FAILURE_MESSAGES.unsupported : parsedFile?.result.fileError;
  const isParsing = parsedFile?.choices !== choices;
  const step = requestedStep ?? (csv?.needsColumnReview ? 'columns' : 'preview');
  useBackOverride(step === 'columns' && hasShownPreview, () => setRequestedStep('preview'));

  const editItems = useCallback((indexes: readonly number[], edit: ItemEdit) => {
    setEdits((current) => addItemEdit(current, indexes, edit));
  }, []);

  function changeChoices(changes: CsvChoices): void {
    setRequestedStep(step);
    setChoices({ ...choices, ...changes });
    // Adding or removing the first row changes the index of every item.
    if ('hasHeaderRow' in changes) {
      setEdits(new Map());
      setGetTripId(createTripIdCache);
    }
  }

  function openColumns(): void {
    setHasShownPreview(true);
    setRequestedStep('columns');
  }

  function renderStep(): ReactNode {
    if (fileError) return <FileFailure message={fileError} onChooseFile={onChooseFile} />;
    if (csv && step === 'columns') {
      return (
        <MatchColumns
          fileName={file.fileName}
          csv={csv}
          choices={choices}
          isParsing={isParsing}
          onChange={changeChoices}
          onPreview={() => setRequestedStep('preview')}
        />
      );
    }
    // A file of one batch is parsed again behind its preview, so that the screen does not flicker.
    if (!parsedFile || (isParsing && parsedFile.items.length > BATCH_SIZE)) {
      return <ProgressMessage title="Reading your file" progress={progress} onCancel={onCancel} />;
    }
    if (csv?.ambiguousDateExample && csv.dateExample) {
      return (
        <DateOrderQuestion
          example={csv.dateExample}
          dateOrders={csv.dateOrders}
          onAnswer={(dateOrder) => changeChoices({ dateOrder })}
        />
      );
    }
    const items = applyItemEdits(parsedFile.items, edits, parsedFile.classifyCandidate);
    return (
      <ImportConfirmation
        items={items}
        getTripId={getTripId}
        onChooseFile={onChooseFile}
        // An account has a tombstone for each undone id, which could delete a new trip with that id.
        onRestart={() => setGetTripId(createTripIdCache)}
      >
        <ItemList
          header={
            <FileSummary
              fileName={file.fileName}
              parsedFile={parsedFile}
              onOpenColumns={openColumns}
              onChangeDateOrder={(dateOrder) => changeChoices({ dateOrder })}
            />
          }
          items={items}
          onEdit={editItems}
        />
      </ImportConfirmation>
    );
  }

  return (
    <>
      <ScreenHeader title={step === 'columns' ? MATCH_COLUMNS_TITLE : IMPORT_TITLE} hasBackButton />
      {renderStep()}
    </>
  );
}
