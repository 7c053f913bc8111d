import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playDeletionHaptic } from '@/components/ui/haptics';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useProgressAction } from '@/components/ui/useProgressAction';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import { CloudError, type CloudErrorCode } from '@/lib/sync/cloudError';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import { deleteAllData } from '@/store/deleteAllData';
import { useAccount } from '@/store/hooks';
import { useServices, useStores } from '@/store/StoreProvider';

const CONFIRMATION_WORD = 'DELETE';
const SIGNED_IN_WARNING =
  'This deletes every trip, visited country, stay limit and setting from your account and from every device that’s signed in to it. It can’t be undone. Backup files you’ve saved are kept.';
const SIGNED_OUT_WARNING =
  'This deletes every trip, visited country, stay limit and setting on this phone and clears your widgets. It can’t be undone. Backup files you’ve saved are kept.';

const UNREACHABLE_ACCOUNT_WARNING =
  'Daybound can’t reach your account, so it can’t delete what’s stored there. Try again later, or sign out and clear this phone only.';

const UNREACHABLE_ACCOUNT_CODES: readonly CloudErrorCode[] = [
  'accountDeleting',
  'accountDisabled',
  'offline',
  'sessionExpired',
];

function describeFailure(error: Error): string {
  const summary = 'Some data couldn’t be deleted.';
  return error instanceof CloudError
    ? `${summary} ${getCloudErrorMessage(error)}`
    : getFailureMessage(summary, error);
}

export function DeleteAllDataRow(): ReactNode {
  const account = useAccount();
  const stores = useStores();
  const services = useServices();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleted'>('closed');
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim() === CONFIRMATION_WORD;
  const syncErrorCode = useStore(stores.syncStore, (state) => state.errorCode);
  const deleteAction = useProgressAction(async (onProgress, scope: 'everywhere' | 'device') => {
    if (scope === 'device') await stores.accountActions?.signOut('keepTrips');
    await deleteAllData(stores, services, onProgress);
    playDeletionHaptic();
    setStep('deleted');
  });
  const isAccountUnreachable =
    account !== null &&
    (UNREACHABLE_ACCOUNT_CODES.some((code) => code === syncErrorCode) ||
      deleteAction.error instanceof CloudError);
  useAnnouncement(step === 'deleted' ? 'All data deleted' : undefined);

  function openSheet(): void {
    setTypedText('');
    setStep('confirming');
  }

  function closeSheet(): void {
    if (!deleteAction.isRunning) setStep('closed');
  }

  function handleClosed(): void {
    if (step === 'deleted') router.navigate('/');
  }

  // The field is in the footer, so that the keyboard never scrolls it out of view.
  const form = (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label="Delete everything"
        variant="destructive"
        isDisabled={!isConfirmed}
        isBusy={deleteAction.isRunning}
        onPress={() => deleteAction.runAction('everywhere')}
      />
      {isAccountUnreachable && (
        <Button
          label="Sign out and clear this phone"
          variant="plainDestructive"
          isCompact
          isDisabled={!isConfirmed || deleteAction.isRunning}
          onPress={() => deleteAction.runAction('device')}
        />
      )}
    </>
  );

  return (
    <>
      <ListRow icon="trash-outline" title="Delete all data" isDestructive onPress={openSheet} />
      <Sheet
        title="Delete all data?"
        isVisible={step === 'confirming'}
        onClose={closeSheet}
        onClosed={handleClosed}
      >
        <SheetContent footer={form}>
          {deleteAction.error && <Banner message={describeFailure(deleteAction.error)} />}
          {isAccountUnreachable && (
            <Banner
              tone="info"
              icon="cloud-offline-outline"
              message={UNREACHABLE_ACCOUNT_WARNING}
            />
          )}
          {deleteAction.isRunning && deleteAction.progress && (
            <ProgressBar
              label="Deleting trips"
              progress={deleteAction.progress.completedCount / deleteAction.progress.totalCount}
            />
          )}
          <AppText color="secondaryLabel">
            {account ? SIGNED_IN_WARNING : SIGNED_OUT_WARNING}
          </AppText>
        </SheetContent>
      </Sheet>
    </>
  );
}
