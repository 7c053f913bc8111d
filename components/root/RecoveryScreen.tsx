import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateScreen } from '@/components/ui/StateScreen';
import { useServices } from '@/store/StoreProvider';

export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();
  useEffect(() => logger.logError('renderScreen', error), [error, logger]);
  return (
    <StateScreen
      icon="construct-outline"
      title="Something went wrong"
      description="This screen couldn’t be shown. Your saved trips are safe on this phone."
    >
      <Button label="Retry" onPress={retry} />
    </StateScreen>
  );
}
