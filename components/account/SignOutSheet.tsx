import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions } from '@/store/accountActions';
import { useStores } from '@/store/StoreProvider';

import { UnsyncedDataWarning } from './UnsyncedDataWarning';

interface SignOutSheetProps {
  actions: AccountActions;
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ actions, ...sheetProps }: SignOutSheetProps): ReactNode {
  const errorCode = useStore(useStores().syncStore, (state) => state.errorCode);
  const { runAction: signOut, isRunning, error } = useAsyncAction(actions.signOut);
  return (
    <Sheet title="Sign out?" {...sheetProps}>
      <SheetContent
        footer={
          <>
            <Button
              label="Sign out and keep data"
              isDisabled={isRunning}
              onPress={() => signOut('keepTrips')}
            />
            <Button
              label="Sign out and remove data"
              variant="plainDestructive"
              isDisabled={isRunning}
              onPress={() => signOut('removeTrips')}
            />
          </>
        }
      >
        <AppText color="secondaryLabel">
          Keep your trips, visited countries and stay limits on this phone, or remove them from it.
          Whatever has synced stays in your account.
        </AppText>
        <UnsyncedDataWarning />
        {errorCode === 'sessionExpired' && (
          <Banner message="Your sign-in has expired. If the account was deleted, this phone may hold the only copy of your data." />
        )}
        {error && <Banner message={getCloudErrorMessage(error)} />}
      </SheetContent>
    </Sheet>
  );
}
