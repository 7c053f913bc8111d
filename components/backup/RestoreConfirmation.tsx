import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ImportMessage } from '@/components/imports/ImportMessage';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { ProgressMessage } from '@/components/imports/ProgressMessage';
import { useProgressAction } from '@/components/imports/useProgressAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import type { PreviewGroup } from '@/lib/imports/previewRows';
import { formatCount } from '@/lib/text/formatCount';
import type { RestorePreview } from '@/store/backupStore';
import { useStores } from '@/store/StoreProvider';

import { UnsyncedRestoreBanner } from './UnsyncedRestoreBanner';

function buildGroups({ added, updated, unchanged }: RestorePreview): PreviewGroup[] {
  return [
    { title: 'To add', trips: added },
    { title: 'To update', description: 'The backup has a newer version.', trips: updated },
    {
      title: 'Left alone',
      description: 'This phone has the same version or a later change.',
      trips: unchanged,
    },
  ];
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
  const { backupStore, tripListStore } = useStores();
  const [preview] = useState(() => backupStore.previewRestore(backup));
  const [isRestored, setIsRestored] = useState(false);
  const restore = useProgressAction(async (onProgress) => {
    await backupStore.restoreBackup(backup, onProgress);
    tripListStore.clearQueryAndFilters();
    playSuccessHaptic();
    setIsRestored(true);
  });
  const tripCount = preview.added.length + preview.updated.length;
  const subject = tripCount > 0 ? formatCount(tripCount, 'trip') : 'your settings';

  if (isRestored) {
    return (
      <ImportMessage
        icon="checkmark"
        title="Restore complete"
        description={`Daybound restored ${subject} from your backup.`}
      >
        <Button label="See your trips" onPress={() => router.dismissTo('/')} />
      </ImportMessage>
    );
  }
  if (restore.isRunning) return <ProgressMessage title="Restoring" progress={restore.progress} />;
  return (
    <ImportPreview
      fileName={fileName}
      groups={buildGroups(preview)}
      rejectedEntries={rejectedEntries}
      footnote={
        preview.hasNewerSettings ? 'Your settings will be restored from this backup.' : undefined
      }
    >
      <UnsyncedRestoreBanner />
      {restore.error && (
        <Banner message="The restore didn’t finish, and nothing was lost. Free up some space and try again." />
      )}
      {tripCount > 0 || preview.hasNewerSettings ? (
        <Button label={`Restore ${subject}`} onPress={restore.runAction} />
      ) : (
        <>
          <Banner
            tone="info"
            icon="information-circle-outline"
            message="This backup has nothing new to restore."
          />
          <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
        </>
      )}
    </ImportPreview>
  );
}
