import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateScreen } from '@/components/ui/StateScreen';

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <StateScreen
      icon="construct-outline"
      title="Something went wrong"
      description="This screen couldn’t be shown. Your saved trips are safe on this phone."
    >
      <Button label="Try again" onPress={retry} />
    </StateScreen>
  );
}
