import { useCallback, useState, type ReactNode } from 'react';

import { ImportMessage } from '@/components/imports/ImportMessage';
import { ProgressMessage } from '@/components/imports/ProgressMessage';
import { ResultButton } from '@/components/imports/ResultButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useProgressAction } from '@/components/ui/useProgressAction';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import { createSettingsItem, createTripItem, type RestoreItem } from '@/lib/backup/restoreItems';
import {
  getRestoreChoice,
  type RestoreChoice,
  type RestoreChoices,
} from '@/lib/backup/restorePlan';
import {
  describeRestoreResult,
  formatRestoreButton,
  summarizeRestore,
} from '@/lib/backup/restoreSummary';
import type { RestorePreview } from '@/store/backupStore';
import { useStores } from '@/store/StoreProvider';

import { RestoreList, type RestoreSections } from './RestoreList';

function buildSections(
  preview: RestorePreview,
  { rejectedEntries }: ParsedBackup,
): RestoreSections {
  const { newTrips, differences, identicalTrips, readOnlyTrips, settingsDifference } = preview;
  const readOnlyEntries = readOnlyTrips.map(({ title }) => ({
    label: title,
    reason: 'Update Daybound to restore this trip',
  }));
  const tripItems = differences.map((difference) =>
    createTripItem(difference.backupValue, difference),
  );
  return {
    rejectedEntries: [...rejectedEntries, ...readOnlyEntries],
    differentItems: settingsDifference
      ? [createSettingsItem(settingsDifference), ...tripItems]
      : tripItems,
    newItems: newTrips.map((trip) => createTripItem(trip)),
    identicalTrips,
  };
}

interface RestoreConfirmationProps {
  parsedBackup: ParsedBackup;
  onChooseFile: () => void;
}

/** Previews a valid backup, and restores what the user chooses. */
export function RestoreConfirmation({
  parsedBackup,
  onChooseFile,
}: RestoreConfirmationProps): ReactNode {
  const { backup, fileName } = parsedBackup;
  const { backupStore, tripListStore } = useStores();
  const [sections] = useState(() =>
    buildSections(backupStore.previewRestore(backup), parsedBackup),
  );
  const [choices, setChoices] = useState<RestoreChoices>(new Map());
  const [isRestored, setIsRestored] = useState(false);
  const restoreAction = useProgressAction(async (onProgress) => {
    await backupStore.restoreBackup(backup, onProgress, choices);
    tripListStore.clearQueryAndFilters();
    playSuccessHaptic();
    setIsRestored(true);
  });
  const applyChoice = useCallback((targetItems: readonly RestoreItem[], choice: RestoreChoice) => {
    const entries = targetItems.map(({ id }) => [id, choice] as const);
    setChoices((current) => new Map([...current, ...entries]));
  }, []);

  if (restoreAction.isRunning)
    return <ProgressMessage title="Restoring" progress={restoreAction.progress} />;

  const items = [...sections.differentItems, ...sections.newItems];
  const selectedItems = items.filter(
    ({ id, difference }) => getRestoreChoice(choices, id, difference) !== 'skip',
  );
  const summary = summarizeRestore(selectedItems, choices);

  if (isRestored) {
    const hintText =
      sections.rejectedEntries.length > 0
        ? ' Keep the file, as part of it couldn’t be restored.'
        : '';
    return (
      <ImportMessage
        icon="checkmark"
        title="Restore complete"
        description={`${describeRestoreResult(summary)}${hintText}`}
      >
        <ResultButton hasOnlyCountries={summary.hasVisitedCountries && summary.tripCount === 0} />
      </ImportMessage>
    );
  }
  return (
    <>
      <RestoreList
        fileName={fileName}
        sections={sections}
        choices={choices}
        onChoose={applyChoice}
      />
      <ScreenFooter>
        <FailureBanner
          summary="The restore didn’t finish, and nothing was lost."
          error={restoreAction.error}
        />
        {items.length === 0 && (
          <Banner
            tone="info"
            icon="information-circle-outline"
            message="This backup has nothing new to restore."
          />
        )}
        {selectedItems.length > 0 ? (
          <Button label={formatRestoreButton(summary)} onPress={restoreAction.runAction} />
        ) : (
          <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
        )}
      </ScreenFooter>
    </>
  );
}
