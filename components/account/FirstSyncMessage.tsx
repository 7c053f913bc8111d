import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useColors } from '@/components/ui/theme';
import { CLOUD_ERROR_MESSAGES } from '@/lib/sync/syncText';
import { useStores } from '@/store/StoreProvider';

/** Replaces the empty state of Trips until it is known whether the account has any. */
export function FirstSyncMessage(): ReactNode {
  const colors = useColors();
  const { syncStore } = useStores();
  const { status, errorCode } = useStore(syncStore);
  return (
    <ScreenScrollView>
      {errorCode === null ? (
        <StateMessage
          icon="cloud-download-outline"
          title="Getting your trips"
          description="They’ll appear here in a moment."
        >
          <ActivityIndicator
            aria-label="Getting your trips"
            size="large"
            color={colors.primaryLabel}
          />
        </StateMessage>
      ) : (
        <StateMessage
          icon="cloud-offline-outline"
          title="Couldn’t get your trips"
          description={CLOUD_ERROR_MESSAGES[errorCode]}
        >
          <Button label="Retry" isBusy={status === 'syncing'} onPress={syncStore.syncNow} />
          <Button
            label="Open Account"
            variant="plain"
            isCompact
            onPress={() => router.navigate('/account')}
          />
        </StateMessage>
      )}
    </ScreenScrollView>
  );
}
