import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playDeletionHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { DeletionRisk } from '@/lib/sync/accountDeletion';
import { reauthenticationSchema } from '@/lib/sync/credentials';
import type { Account } from '@/lib/sync/sessionDocument';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import { formatCount } from '@/lib/text/formatCount';
import type { AccountActions } from '@/store/accountActions';

import { PasswordField } from './PasswordField';

function describeRisk(risk: DeletionRisk): string {
  return risk.type === 'pullFailed'
    ? 'Daybound couldn’t download everything from your account. Anything that isn’t on this phone would be lost.'
    : `${formatCount(risk.documentCount, 'item')} in your account can’t be opened on this phone, and would be lost. Update Daybound first to keep everything.`;
}

interface DeleteAccountProps {
  account: Account;
  actions: AccountActions;
  onDeleted: () => void;
}

/** The content of the sheet, so closing the sheet discards the password. */
function DeleteAccountForm({
  account,
  actions,
  onDeleted,
  onRunningChange,
}: DeleteAccountProps & { onRunningChange: (isRunning: boolean) => void }): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(reauthenticationSchema),
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'password' });
  const [risk, setRisk] = useState<DeletionRisk | null>(null);
  const deleteAction = useAsyncAction(async (password: string) => {
    onRunningChange(true);
    const newRisk = await actions
      .deleteAccount({ account, password, isRiskAccepted: risk !== null })
      .finally(() => onRunningChange(false));
    if (newRisk) return setRisk(newRisk);
    playDeletionHaptic();
    onDeleted();
  });

  function getWarning(): string | null {
    if (deleteAction.error)
      return `The deletion didn’t finish. ${getCloudErrorMessage(deleteAction.error)}`;
    return risk && describeRisk(risk);
  }

  const warning = getWarning();
  return (
    <SheetContent
      footer={
        <>
          {warning !== null && <Banner message={warning} />}
          <Button
            label={risk ? 'Delete anyway' : 'Delete my account'}
            variant="destructive"
            isBusy={deleteAction.isRunning}
            onPress={handleSubmit(({ password }) => deleteAction.runAction(password))}
          />
        </>
      }
    >
      <AppText color="secondaryLabel">
        The account {account.email} and everything stored in it will be deleted. This can’t be
        undone. The trips, visited countries and stay limits on this phone are kept.
      </AppText>
      <PasswordField
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </SheetContent>
  );
}

interface DeleteAccountSheetProps extends DeleteAccountProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Stays open while the deletion runs, so that a failure is always shown. */
export function DeleteAccountSheet({
  isVisible,
  onClose,
  ...formProps
}: DeleteAccountSheetProps): ReactNode {
  const [isRunning, setIsRunning] = useState(false);

  function closeSheet(): void {
    if (!isRunning) onClose();
  }

  return (
    <Sheet title="Delete your account?" isVisible={isVisible} onClose={closeSheet}>
      <DeleteAccountForm onRunningChange={setIsRunning} {...formProps} />
    </Sheet>
  );
}
