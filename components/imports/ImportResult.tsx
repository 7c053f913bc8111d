import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useProgressAction } from '@/components/ui/useProgressAction';
import type { ImportCounts, ImportPlan } from '@/lib/imports/importPlan';
import { describeImportResult, describeUndoResult } from '@/lib/imports/importText';
import { useStores } from '@/store/StoreProvider';

import { ImportMessage } from './ImportMessage';
import { ProgressMessage } from './ProgressMessage';
import { ResultButton } from './ResultButton';

export interface SavedImport {
  plan: ImportPlan;
  counts: ImportCounts;
}

interface ImportResultProps extends SavedImport {
  onShowPreview: () => void;
}

export function ImportResult({ plan, counts, onShowPreview }: ImportResultProps): ReactNode {
  const { importStore } = useStores();
  const [keptTripCount, setKeptTripCount] = useState<number | null>(null);
  const undoAction = useProgressAction(async (onProgress) => {
    setKeptTripCount(await importStore.undoImport(plan, onProgress));
  });
  const hasOnlyCountries =
    counts.countryCount > 0 && counts.additionCount + counts.updateCount === 0;

  if (undoAction.isRunning) {
    return <ProgressMessage title="Undoing the import" progress={undoAction.progress} />;
  }
  if (keptTripCount !== null) {
    return (
      <ImportMessage
        icon="arrow-undo-outline"
        title="Import undone"
        description={describeUndoResult(keptTripCount)}
      >
        <ResultButton />
        <Button label="Back to the preview" variant="plain" onPress={onShowPreview} />
      </ImportMessage>
    );
  }
  return (
    <>
      <ImportMessage
        icon="checkmark"
        title="Import complete"
        description={describeImportResult(counts, plan.updates.length - counts.updateCount)}
      >
        <ResultButton hasOnlyCountries={hasOnlyCountries} />
        <Button label="Undo import" variant="plain" onPress={undoAction.runAction} />
      </ImportMessage>
      {undoAction.error && (
        <ScreenFooter>
          <FailureBanner summary="The undo didn’t finish." error={undoAction.error} />
        </ScreenFooter>
      )}
    </>
  );
}
