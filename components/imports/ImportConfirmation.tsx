import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useProgressAction } from '@/components/ui/useProgressAction';
import { countSelectedItems, createImportPlan } from '@/lib/imports/importPlan';
import { formatImportCounts } from '@/lib/imports/importText';
import type { PreviewItem } from '@/lib/imports/previewItem';
import { useStores } from '@/store/StoreProvider';

import { ImportResult, type SavedImport } from './ImportResult';
import { ProgressMessage } from './ProgressMessage';

interface ImportConfirmationProps {
  items: readonly PreviewItem[];
  getTripId: (itemIndex: number) => string;
  onChooseFile: () => void;
  /** Called when the user returns to the preview after an undo. */
  onRestart: () => void;
  /** The preview of `items`. */
  children: ReactNode;
}

function describeEmptySelection(items: readonly PreviewItem[]): string {
  return items.every(({ group }) => group === 'existing')
    ? 'This file has no new trips to add.'
    : 'Tick the trips you want to import.';
}

/** Saves the selected items on confirmation, and then shows the result. */
export function ImportConfirmation({
  items,
  getTripId,
  onChooseFile,
  onRestart,
  children,
}: ImportConfirmationProps): ReactNode {
  const { importStore, settingsStore, tripListStore } = useStores();
  const [savedImport, setSavedImport] = useState<SavedImport | null>(null);
  const saveAction = useProgressAction(async (onProgress) => {
    const { visitedCountries } = settingsStore.getState().value;
    const plan = await createImportPlan(items, visitedCountries, getTripId);
    const counts = await importStore.saveImport(plan, onProgress);
    tripListStore.clearQueryAndFilters();
    playSuccessHaptic();
    setSavedImport({ plan, counts });
  });

  function restartImport(): void {
    setSavedImport(null);
    onRestart();
  }

  if (savedImport) return <ImportResult {...savedImport} onShowPreview={restartImport} />;
  if (saveAction.isRunning)
    return <ProgressMessage title="Importing" progress={saveAction.progress} />;

  const selectionText = formatImportCounts(countSelectedItems(items));
  return (
    <>
      {children}
      <ScreenFooter>
        <FailureBanner
          summary="The import didn’t finish, and nothing was lost."
          error={saveAction.error}
        />
        {selectionText ? (
          <Button label={`Import ${selectionText}`} onPress={saveAction.runAction} />
        ) : (
          <>
            <Banner
              tone="info"
              icon="information-circle-outline"
              message={describeEmptySelection(items)}
            />
            <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
          </>
        )}
      </ScreenFooter>
    </>
  );
}
