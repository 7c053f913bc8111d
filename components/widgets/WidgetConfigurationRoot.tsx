import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext } from '@/components/ui/theme';
import type { AppServices } from '@/lib/services';
import type { WidgetConfigurationProps } from '@/lib/widgets/widgetPublisher';
import { StoreProvider } from '@/store/StoreProvider';

import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';

/**
 * The root of Android's widget configuration activity. It omits `AppThemeProvider`, because setting
 * the native theme would recreate that activity.
 */
export function WidgetConfigurationRoot({
  services,
  ...screenProps
}: WidgetConfigurationProps & { services: AppServices }): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <StoreProvider services={services}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar />
        <SafeAreaProvider>
          <WidgetConfigurationScreen {...screenProps} />
        </SafeAreaProvider>
      </ColorSchemeContext>
    </StoreProvider>
  );
}
