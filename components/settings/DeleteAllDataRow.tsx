import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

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
import { deleteAllData } from '@/store/deleteAllData';
import { useAccount } from '@/store/hooks';
import { useServices, useStores } from '@/store/StoreProvider';

const CONFIRMATION_WORD = 'DELETE';
const SIGNED_IN_WARNING =
  'This deletes every trip and setting from your account and from every device that’s signed in to it. It can’t be undone. Backup files you’ve saved are kept.';
const SIGNED_OUT_WARNING =
  'This deletes every trip and setting on this phone and clears your widgets. It can’t be undone. Backup files you’ve saved are kept.';

export function DeleteAllDataRow(): ReactNode {
  const account = useAccount();
  const stores = useStores();
  const services = useServices();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleted'>('closed');
  const [typedText, setTypedText] = useState('');
  const deleteAction = useProgressAction(async (onProgress) => {
    await deleteAllData(stores, services, onProgress);
    playDeletionHaptic();
    setStep('deleted');
  });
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
        isDisabled={typedText.trim() !== CONFIRMATION_WORD}
        isBusy={deleteAction.isRunning}
        onPress={deleteAction.runAction}
      />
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
          {deleteAction.error && (
            <Banner message="Some data couldn’t be deleted. Please try again." />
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
