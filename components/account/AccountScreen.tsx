import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import type { AccountActions } from '@/store/accountActions';
import { useAccount } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

function AccountContent({ actions }: { actions: AccountActions }): ReactNode {
  const account = useAccount();
  const [defaultEmail, setDefaultEmail] = useState('');
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);
  if (account && isAccountDeleted) setIsAccountDeleted(false);
  return (
    // The key resets the scroll position on signing in or out.
    <ScreenScrollView key={account?.uid}>
      {isAccountDeleted && (
        <Banner
          tone="info"
          icon="checkmark-circle-outline"
          message="Your account has been deleted. Your trips are still on this phone."
        />
      )}
      {account ? (
        <AccountDetails
          account={account}
          actions={actions}
          onDeleted={() => setIsAccountDeleted(true)}
          onSignInAgain={() => setDefaultEmail(account.email)}
        />
      ) : (
        <SignInForm actions={actions} defaultEmail={defaultEmail} />
      )}
    </ScreenScrollView>
  );
}

function SyncUnavailableMessage(): ReactNode {
  return (
    <ScreenScrollView>
      <StateMessage
        icon="cloud-offline-outline"
        title="Sync isn’t set up"
        description="This version of Daybound has no accounts. Everything else works, and your trips stay on this phone."
      />
    </ScreenScrollView>
  );
}

export function AccountScreen(): ReactNode {
  const { accountActions, onboardingStore } = useStores();
  const isOnboarded = useStore(onboardingStore, (state) => state.isCompleted);
  const [isOpenedFromOnboarding] = useState(!isOnboarded);
  // Signing in completes onboarding, which leads to Trips.
  if (isOpenedFromOnboarding && isOnboarded) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title="Account" hasBackButton />
      {accountActions ? <AccountContent actions={accountActions} /> : <SyncUnavailableMessage />}
    </Screen>
  );
}
