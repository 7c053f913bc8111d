import { useState, type ReactNode } from 'react';

import { SaveSteps } from '@/components/imports/SaveSteps';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import type { PreviewGroup } from '@/lib/imports/previewRows';
import { formatCount } from '@/lib/text/formatCount';
import type { RestorePreview } from '@/store/backupStore';
import { useStores } from '@/store/StoreProvider';

function listUpdatedTrips({ differences }: RestorePreview): PreviewGroup['trips'] {
  return differences
    .filter(({ newerGroups }) => newerGroups.length > 0)
    .map(({ backupValue }) => backupValue);
}

function buildGroups(preview: RestorePreview): PreviewGroup[] {
  return [
    { title: 'To add', trips: preview.newTrips },
    {
      title: 'To update',
      description: 'The backup has a newer version.',
      trips: listUpdatedTrips(preview),
    },
    {
      title: 'Left alone',
      description: 'This phone has the same version or a later change.',
      trips: preview.identicalTrips,
    },
  ];
}

function describeResult(subject: string, rejectedCount: number): string {
  const summary = `Daybound restored ${subject} from your backup.`;
  if (rejectedCount === 0) return summary;
  return `${summary} Keep the file, as ${formatCount(rejectedCount, 'trip')} in it couldn’t be added.`;
}

interface RestoreConfirmationProps {
  parsedBackup: ParsedBackup;
  onChooseFile: () => void;
}

/** Previews a valid backup, and restores it on confirmation. */
export function RestoreConfirmation({
  parsedBackup: { fileName, backup, rejectedEntries },
  onChooseFile,
}: RestoreConfirmationProps): ReactNode {
  const { backupStore } = useStores();
  const [preview] = useState(() => backupStore.previewRestore(backup));
  const tripCount = preview.newTrips.length + listUpdatedTrips(preview).length;
  const subject = tripCount > 0 ? formatCount(tripCount, 'trip') : 'your settings';
  return (
    <SaveSteps
      fileName={fileName}
      groups={buildGroups(preview)}
      rejectedEntries={rejectedEntries}
      footnote={
        Boolean(preview.settingsDifference?.newerGroups.length)
          ? 'Your settings will be restored from this backup.'
          : undefined
      }
      labels={{
        saveButton: `Restore ${subject}`,
        noChanges: 'This backup has nothing new to restore.',
        progressTitle: 'Restoring',
        failure: 'The restore didn’t finish, and nothing was lost.',
        successTitle: 'Restore complete',
        successDescription: describeResult(subject, rejectedEntries.length),
      }}
      hasChanges={tripCount > 0 || Boolean(preview.settingsDifference?.newerGroups.length)}
      onSave={(onProgress) => backupStore.restoreBackup(backup, onProgress)}
      onChooseFile={onChooseFile}
    />
  );
}
