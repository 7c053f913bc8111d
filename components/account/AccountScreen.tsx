import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Account } from '@/lib/sync/sessionDocument';
import { useAccount } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

interface AccountContentProps {
  account: Account | null;
  onDeleted: () => void;
}

function AccountContent({ account, onDeleted }: AccountContentProps): ReactNode {
  const { accountActions } = useStores();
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
  return <AccountDetails account={account} actions={accountActions} onDeleted={onDeleted} />;
}

export function AccountScreen(): ReactNode {
  const account = useAccount();
  const isOnboarded = useStore(useStores().onboardingStore, (state) => state.isCompleted);
  const [isOpenedFromOnboarding] = useState(!isOnboarded);
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);
  if (account && isAccountDeleted) setIsAccountDeleted(false);
  // Signing in completes onboarding, which leads to Trips.
  if (isOpenedFromOnboarding && isOnboarded) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title="Account" hasBackButton />
      {/* The key resets the scroll position on signing in or out. */}
      <ScreenScrollView key={account?.uid}>
        {isAccountDeleted && (
          <Banner
            tone="info"
            icon="checkmark-circle-outline"
            message="Your account has been deleted. Your trips are still on this phone."
          />
        )}
        <AccountContent account={account} onDeleted={() => setIsAccountDeleted(true)} />
      </ScreenScrollView>
    </Screen>
  );
}
