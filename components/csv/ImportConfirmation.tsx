import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ImportMessage } from '@/components/imports/ImportMessage';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { ProgressMessage } from '@/components/imports/ProgressMessage';
import { useProgressAction } from '@/components/imports/useProgressAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { quoteCell } from '@/lib/csv/csvErrors';
import { groupByImportOutcome, planImport, type ImportOutcomes } from '@/lib/csv/importPlan';
import type { TripCsv } from '@/lib/csv/parseTripCsv';
import type { PreviewGroup } from '@/lib/imports/previewRows';
import { formatCount, pluralizeNoun } from '@/lib/text/formatCount';
import { useStores } from '@/store/StoreProvider';

function buildGroups({ added, duplicates }: ImportOutcomes): PreviewGroup[] {
  return [
    { title: 'To add', trips: added },
    {
      title: 'Duplicates',
      description: 'Skipped, as another trip has the same country, dates and title.',
      trips: duplicates,
    },
  ];
}

function describeIgnoredColumns(names: readonly string[]): string | undefined {
  if (names.length === 0) return undefined;
  return `${pluralizeNoun(names.length, 'Column')} left out: ${names.map(quoteCell).join(', ')}.`;
}

function describeResult(addedCount: number, rejectedCount: number): string {
  const summary = `Daybound added ${formatCount(addedCount, 'trip')}.`;
  if (rejectedCount === 0) return summary;
  return `${summary} To add the ${formatCount(rejectedCount, 'row')} left out, correct your file and import it again.`;
}

interface ImportConfirmationProps {
  fileName: string;
  csv: TripCsv;
  onChooseFile: () => void;
  /** Set if the traveller chose the date order. */
  onChangeDateOrder?: () => void;
}

/** Previews a parsed file, and saves its new trips on confirmation. */
export function ImportConfirmation({
  fileName,
  csv,
  onChooseFile,
  onChangeDateOrder,
}: ImportConfirmationProps): ReactNode {
  const { tripStore, tripListStore } = useStores();
  const [outcomes] = useState(() => groupByImportOutcome(csv, tripStore.getState().trips));
  const [isImported, setIsImported] = useState(false);
  const save = useProgressAction(async (onProgress) => {
    await tripStore.applyChanges(
      (records, context) => planImport(outcomes.added, records, context),
      onProgress,
    );
    tripListStore.clearQueryAndFilters();
    playSuccessHaptic();
    setIsImported(true);
  });
  const addedCount = outcomes.added.length;

  if (isImported) {
    const description = describeResult(addedCount, csv.errors.length);
    return (
      <ImportMessage icon="checkmark" title="Import complete" description={description}>
        <Button label="See your trips" onPress={() => router.dismissTo('/')} />
      </ImportMessage>
    );
  }
  if (save.isRunning) return <ProgressMessage title="Importing" progress={save.progress} />;
  return (
    <ImportPreview
      fileName={fileName}
      groups={buildGroups(outcomes)}
      rejectedEntries={csv.errors}
      footnote={describeIgnoredColumns(csv.ignoredColumns)}
    >
      {save.error && (
        <Banner message="The import didn’t finish, and nothing was lost. Free up some space and try again." />
      )}
      {addedCount > 0 ? (
        <Button label={`Import ${formatCount(addedCount, 'trip')}`} onPress={save.runAction} />
      ) : (
        <>
          <Banner
            tone="info"
            icon="information-circle-outline"
            message="This file has no new trips to add."
          />
          <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
        </>
      )}
      {onChangeDateOrder && !save.error && (
        <Button label="Change date order" variant="plain" isCompact onPress={onChangeDateOrder} />
      )}
    </ImportPreview>
  );
}
