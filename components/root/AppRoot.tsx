import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/lib/services';

import { AppProviders } from './AppProviders';

// RootLayout hides the splash screen once the stored theme and trips are ready to draw.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../../app')} />
    </AppProviders>
  );
}
