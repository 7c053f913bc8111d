import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { StateScreen } from '@/components/ui/StateScreen';
import { useColors } from '@/components/ui/theme';
import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import { useServices } from '@/store/StoreProvider';
import { useStartup } from '@/store/useStartup';

import { DoubleTapGuard } from './DoubleTapGuard';
import { RootNavigator } from './RootNavigator';

/** Shows the app's screens once the font and the stored data have loaded. */
export function RootLayout(): ReactNode {
  const colors = useColors();
  const { logger } = useServices();
  const { status, retryLoad } = useStartup();
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: BarlowCondensed_700Bold });
  const isLoading = status === 'loading' || (!isFontLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  useEffect(() => {
    if (fontError) logger.logError('loadFont', fontError);
  }, [fontError, logger]);

  if (isLoading) {
    return (
      <Screen>
        <ActivityIndicator
          aria-label="Loading your trips"
          size="large"
          color={colors.primaryLabel}
          style={layoutStyles.fill}
        />
      </Screen>
    );
  }
  if (status === 'failed') {
    return (
      <StateScreen
        icon="alert-circle-outline"
        title="Your trips didn’t load"
        description="Daybound couldn’t read this phone’s storage. Nothing has been changed or removed."
      >
        <Button label="Retry" onPress={retryLoad} />
      </StateScreen>
    );
  }
  if (status === 'updateRequired') {
    return (
      <StateScreen
        icon="arrow-up-circle-outline"
        title="Update Daybound"
        description="This phone’s data was saved by a newer version of the app. Nothing has been changed or removed."
      />
    );
  }
  return (
    <>
      <RootNavigator />
      <DoubleTapGuard />
    </>
  );
}
