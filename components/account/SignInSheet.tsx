import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { UnownedCounts } from '@/lib/sync/ownership';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';
import type { AccountActions, SignInRequest } from '@/store/accountActions';

import { UnsyncedDataWarning } from './UnsyncedDataWarning';

function formatUnownedCounts({ tripCount, countryCount, limitCount }: UnownedCounts): string {
  return formatList(
    compact([
      tripCount > 0 && formatCount(tripCount, 'trip'),
      countryCount > 0 && formatCount(countryCount, 'visited country', 'visited countries'),
      limitCount > 0 && formatCount(limitCount, 'stay limit'),
    ]),
  );
}

interface SignInSheetProps {
  actions: AccountActions;
  request: SignInRequest;
  onClosed: () => void;
}

/** Asks before a sign-in uploads data that has no owner, or removes another account's data. */
export function SignInSheet({ actions, request, onClosed }: SignInSheetProps): ReactNode {
  const { account, hasOtherOwner, unownedCounts } = request;
  const uploadText = formatUnownedCounts(unownedCounts);
  const [isVisible, setIsVisible] = useState(true);
  const consentAction = useAsyncAction(async (isConfirmed: boolean) => {
    await (isConfirmed ? actions.confirmSignIn(request) : actions.cancelSignIn());
    setIsVisible(false);
  });

  function cancelSignIn(): void {
    if (!consentAction.isRunning) void consentAction.runAction(false);
  }

  return (
    <Sheet
      title={
        hasOtherOwner ? 'Remove the other account’s data?' : 'Add your travels to this account?'
      }
      isVisible={isVisible}
      onClose={cancelSignIn}
      onClosed={onClosed}
    >
      <SheetContent
        footer={
          <>
            <Button
              label={hasOtherOwner ? 'Remove and sign in' : 'Add to this account'}
              variant={hasOtherOwner ? 'destructive' : 'primary'}
              isBusy={consentAction.isRunning}
              onPress={() => consentAction.runAction(true)}
            />
            <Button label="Cancel sign-in" variant="secondary" onPress={cancelSignIn} />
          </>
        }
      >
        {consentAction.error && <Banner message={getCloudErrorMessage(consentAction.error)} />}
        {hasOtherOwner && (
          <>
            <UnsyncedDataWarning />
            <AppText color="secondaryLabel">
              This phone holds another account’s trips, visited countries or stay limits. To sign
              in, remove them from the phone. Whatever has synced stays in that account. To keep
              everything, cancel, then sign in to that account or back up to a file.
            </AppText>
          </>
        )}
        {uploadText !== '' && (
          <AppText color="secondaryLabel">
            {`${uploadText} on this phone will be uploaded to ${account.email}.`}
          </AppText>
        )}
      </SheetContent>
    </Sheet>
  );
}
