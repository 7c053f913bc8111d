import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { INVALID_FORM_MESSAGE } from '@/components/ui/EditorHeader';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { playDeletionHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import { dismissToTabs, navigateBack } from '@/components/ui/navigation';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useExitGuard } from '@/components/ui/useExitGuard';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import { STAY_LIMIT_BOUNDS, type StayLimit } from '@/lib/settings/stayLimit';
import { canSaveLimit, deleteLimit, saveLimit, type LimitRule } from '@/lib/stayLimits/limitEdits';
import { limitFormSchema, toLimitFormValues } from '@/lib/stayLimits/limitForm';
import { CAPACITY_MESSAGE } from '@/lib/stayLimits/limitText';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { CountriesField } from './CountriesField';
import { LimitTextField } from './LimitTextField';
import { QuotaFields } from './QuotaFields';

interface LimitEditorProps {
  limitId: string;
  initialLimit: StayLimit;
  isNewLimit: boolean;
}

export function LimitEditor({ limitId, initialLimit, isNewLimit }: LimitEditorProps): ReactNode {
  const { settingsStore } = useStores();
  const canSave = canSaveLimit(useSettings(), limitId);
  const form = useForm({
    defaultValues: toLimitFormValues(initialLimit),
    resolver: zodResolver(limitFormSchema),
  });
  const { errors, isDirty } = form.formState;
  const exitGuard = useExitGuard(isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const saveAction = useAsyncAction(async (rule: LimitRule) => {
    await settingsStore.updateSettings((settings) => saveLimit(settings, limitId, rule));
    playSuccessHaptic();
    exitGuard.exitWithoutPrompt(navigateBack);
  });
  const deleteAction = useAsyncAction(async () => {
    await settingsStore.updateSettings((settings) => deleteLimit(settings, limitId));
    playDeletionHaptic();
    exitGuard.exitWithoutPrompt(dismissToTabs);
  });

  function submitForm(): void {
    if (canSave) void form.handleSubmit((rule) => saveAction.runAction(rule))();
  }

  function getErrorMessage(): string | undefined {
    if (!canSave) return CAPACITY_MESSAGE;
    if (Object.keys(errors).length > 0) return INVALID_FORM_MESSAGE;
    if (saveAction.error)
      return getFailureMessage('This limit couldn’t be saved.', saveAction.error);
    return deleteAction.error
      ? getFailureMessage('This limit couldn’t be deleted.', deleteAction.error)
      : undefined;
  }

  return (
    <EditorScreen
      title={isNewLimit ? 'New limit' : 'Edit limit'}
      errorMessage={getErrorMessage()}
      exitGuard={exitGuard}
      onSave={submitForm}
    >
      <ScreenScrollView>
        <FormProvider {...form}>
          <CountriesField />
          <LimitTextField
            name="name"
            label="Name"
            placeholder="Name this limit"
            lengthLimit={STAY_LIMIT_BOUNDS.nameLength}
          />
          <QuotaFields />
        </FormProvider>
        {!isNewLimit && (
          <Button
            label="Delete limit"
            icon="trash-outline"
            variant="plainDestructive"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScreenScrollView>
      <ConfirmSheet
        title="Delete this limit?"
        message={`You’ll no longer be warned about ${initialLimit.name}. Your trips stay as they are.`}
        confirmLabel="Delete"
        cancelLabel="Keep limit"
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deleteAction.runAction}
      />
    </EditorScreen>
  );
}
