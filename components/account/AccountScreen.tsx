import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useStores } from '@/store/StoreProvider';
import { useAccount } from '@/store/useAccount';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

function AccountContent(): ReactNode {
  const { accountActions } = useStores();
  const account = useAccount();
  if (!accountActions) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title="Sync isn’t set up"
        description="This version of Daybound has no accounts. Everything else works, and your trips stay on this phone."
      />
    );
  }
  if (!account) return <SignInForm actions={accountActions} />;
  return <AccountDetails account={account} actions={accountActions} />;
}

export function AccountScreen(): ReactNode {
  const isOnboarded = useStore(useStores().onboardingStore, (state) => state.isCompleted);
  const [isOpenedFromOnboarding] = useState(!isOnboarded);
  // Signing in completes onboarding, which leads to Trips.
  if (isOpenedFromOnboarding && isOnboarded) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title="Account" hasBackButton />
      <ScreenScrollView>
        <AccountContent />
      </ScreenScrollView>
    </Screen>
  );
}
