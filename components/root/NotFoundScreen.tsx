import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateScreen } from '@/components/ui/StateScreen';

function NotFoundScreen(props: { title: string; description: string }): ReactNode {
  return (
    <StateScreen icon="compass-outline" {...props}>
      <Button label="Back to Trips" onPress={() => router.dismissTo('/')} />
    </StateScreen>
  );
}

export function TripNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="Trip not found"
      description="This trip isn’t on this phone. It may have been deleted."
    />
  );
}

export function LimitNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="Limit not found"
      description="This stay limit isn’t on this phone. It may have been deleted."
    />
  );
}

export function RouteNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="Page not found"
      description="That link doesn’t lead anywhere in Daybound."
    />
  );
}
