import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { SIZE, SPACING } from '@/lib/theme/metrics';
import { useStores } from '@/store/StoreProvider';

import { Globe } from './Globe';

/** The height of the text and buttons at the default text size. */
const CONTENT_HEIGHT = 420;
const MIN_GLOBE_SIZE = 120;

export function OnboardingScreen(): ReactNode {
  const { onboardingStore } = useStores();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const completeAction = useAsyncAction(() =>
    onboardingStore.updateDocument(() => ({ isCompleted: true })),
  );
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT;
  const columnWidth = Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.lg;

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.artwork}>
          <Globe size={clamp(freeHeight, MIN_GLOBE_SIZE, columnWidth)} />
        </View>
        <AppText variant="overline" color="primaryLabel">
          Daybound
        </AppText>
        <AppText role="heading" variant="headline">
          Count down to{'\n'}every trip
        </AppText>
        <AppText color="secondaryLabel" style={styles.description}>
          Live countdowns, widgets, a map and your travel statistics. Your trips stay on this phone
          unless you sign in.
        </AppText>
        <FailureBanner
          summary="Daybound couldn’t save to this phone."
          error={completeAction.error}
        />
        <Button label="Continue without an account" onPress={completeAction.runAction} />
        <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/account')} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.sm },
  description: { marginBottom: SPACING.xs },
});
