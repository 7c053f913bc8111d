import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { AppServices } from '@/lib/services';
import { StoreProvider } from '@/store/StoreProvider';

import { AppThemeProvider } from './AppThemeProvider';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <StoreProvider services={services}>
      <AppThemeProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </AppThemeProvider>
    </StoreProvider>
  );
}
