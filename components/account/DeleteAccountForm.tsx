import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playDeletionHaptic } from '@/components/ui/haptics';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { reauthenticationSchema } from '@/lib/sync/credentials';
import type { Account } from '@/lib/sync/sessionDocument';
import { getErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions } from '@/store/accountActions';

import { PasswordField } from './PasswordField';

interface DeleteAccountFormProps {
  account: Account;
  actions: AccountActions;
  onDeleted: () => void;
}

/** The content of a sheet, so closing the sheet discards the password. */
export function DeleteAccountForm({
  account,
  actions,
  onDeleted,
}: DeleteAccountFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(reauthenticationSchema),
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'password' });
  const deleteAction = useAsyncAction(async (password: string) => {
    await actions.deleteAccount(account, password);
    playDeletionHaptic();
    onDeleted();
  });

  return (
    <SheetContent
      footer={
        <>
          {deleteAction.error && <Banner message={getErrorMessage(deleteAction.error)} />}
          <Button
            label="Delete my account"
            variant="destructive"
            isBusy={deleteAction.isRunning}
            onPress={handleSubmit(({ password }) => deleteAction.runAction(password))}
          />
        </>
      }
    >
      <AppText color="secondaryLabel">
        The account {account.email} and everything stored in it will be deleted. This can’t be
        undone. The trips on this phone stay here.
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
