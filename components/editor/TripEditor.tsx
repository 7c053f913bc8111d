import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DELETE_FAILURE_MESSAGE, DeleteTripSheet } from '@/components/trips/DeleteTripSheet';
import { Button } from '@/components/ui/Button';
import { INVALID_FORM_MESSAGE } from '@/components/ui/EditorHeader';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { playDeletionHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import { dismissToTabs, navigateBack } from '@/components/ui/navigation';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useExitGuard } from '@/components/ui/useExitGuard';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import type { TripContent } from '@/lib/trips/trip';
import { createTripFormSchema } from '@/lib/trips/tripForm';
import { useStores } from '@/store/StoreProvider';

import { EditorFields } from './EditorFields';

const SAVE_FAILURE_MESSAGE = 'This trip couldn’t be saved. Your text is still here.';

interface TripEditorProps {
  title: string;
  tripId: string;
  initialContent: TripContent;
  isNewTrip: boolean;
  /** Closes the editor after a save. Defaults to going back. */
  onSaved?: () => void;
}

export function TripEditor({
  title,
  tripId,
  initialContent,
  isNewTrip,
  onSaved = navigateBack,
}: TripEditorProps): ReactNode {
  const { tripListStore, tripStore } = useStores();
  const [schema] = useState(() => createTripFormSchema(isNewTrip ? null : initialContent));
  const form = useForm<TripContent>({
    defaultValues: initialContent,
    resolver: zodResolver(schema),
  });
  const { errors, isDirty } = form.formState;
  const exitGuard = useExitGuard(isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const hasSaveStarted = useRef(false);

  async function writeTrip(content: TripContent): Promise<void> {
    if (isNewTrip) {
      await tripStore.saveTrip(tripId, content);
      // An earlier query or filter could hide the new trip.
      tripListStore.clearQueryAndFilters();
    } else {
      await tripStore.updateTrip(tripId, initialContent, content);
    }
  }

  const saveAction = useAsyncAction(async (content: TripContent) => {
    if (hasSaveStarted.current) return;
    hasSaveStarted.current = true;
    try {
      await writeTrip(content);
    } catch (error) {
      hasSaveStarted.current = false;
      throw error;
    }
    playSuccessHaptic();
    exitGuard.exitWithoutPrompt(onSaved);
  });
  const deleteAction = useAsyncAction(async () => {
    await tripStore.deleteTrip(tripId);
    playDeletionHaptic();
    exitGuard.exitWithoutPrompt(dismissToTabs);
  });

  function submitForm(): void {
    void form.handleSubmit((content) => saveAction.runAction(content))();
  }

  function getErrorMessage(): string | undefined {
    if (Object.keys(errors).length > 0) return INVALID_FORM_MESSAGE;
    if (saveAction.error) return getFailureMessage(SAVE_FAILURE_MESSAGE, saveAction.error);
    return deleteAction.error
      ? getFailureMessage(DELETE_FAILURE_MESSAGE, deleteAction.error)
      : undefined;
  }

  return (
    <EditorScreen
      title={title}
      errorMessage={getErrorMessage()}
      exitGuard={exitGuard}
      onSave={submitForm}
    >
      <ScreenScrollView>
        <FormProvider {...form}>
          <EditorFields tripId={tripId} isNewTrip={isNewTrip} onSubmit={submitForm} />
        </FormProvider>
        {!isNewTrip && (
          <Button
            label="Delete trip"
            icon="trash-outline"
            variant="plainDestructive"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScreenScrollView>
      <DeleteTripSheet
        tripTitle={initialContent.title}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deleteAction.runAction}
      />
    </EditorScreen>
  );
}
