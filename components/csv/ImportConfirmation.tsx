import { useState, type ReactNode } from 'react';

import { SaveSteps } from '@/components/imports/SaveSteps';
import { Button } from '@/components/ui/Button';
import type { ProgressListener } from '@/lib/batches';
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
  /** Set if the user chose the date order. */
  onChangeDateOrder?: () => void;
}

/** Previews a parsed file, and saves its new trips on confirmation. */
export function ImportConfirmation({
  fileName,
  csv,
  onChooseFile,
  onChangeDateOrder,
}: ImportConfirmationProps): ReactNode {
  const { tripStore } = useStores();
  const [outcomes] = useState(() => groupByImportOutcome(csv, tripStore.getState().trips));
  const addedCount = outcomes.added.length;

  function saveTrips(onProgress: ProgressListener): Promise<void> {
    return tripStore.applyChanges(
      (records, context) => planImport(outcomes.added, records, context),
      onProgress,
    );
  }

  return (
    <SaveSteps
      fileName={fileName}
      groups={buildGroups(outcomes)}
      rejectedEntries={csv.errors}
      footnote={describeIgnoredColumns(csv.ignoredColumns)}
      labels={{
        saveButton: `Import ${formatCount(addedCount, 'trip')}`,
        noChanges: 'This file has no new trips to add.',
        progressTitle: 'Importing',
        failure: 'The import didn’t finish, and nothing was lost.',
        successTitle: 'Import complete',
        successDescription: describeResult(addedCount, csv.errors.length),
      }}
      hasChanges={addedCount > 0}
      secondaryAction={
        onChangeDateOrder && (
          <Button label="Change date order" variant="plain" isCompact onPress={onChangeDateOrder} />
        )
      }
      onSave={saveTrips}
      onChooseFile={onChooseFile}
    />
  );
}
