import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppColorScheme } from '@/components/ui/theme';
import { useIsMotionReduced } from '@/components/ui/useIsMotionReduced';
import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';
import { useStores } from '@/store/StoreProvider';

import { ScreenKeyboardScope } from './ScreenKeyboardScope';

function createNavigationTheme(baseTheme: Theme, { background }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

export function RootNavigator(): ReactNode {
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isOnboarded = useStore(useStores().onboardingStore, (state) => state.isCompleted);
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ options, children }) => (
          <ScreenKeyboardScope hasShortcuts={isOnboarded && options.presentation !== 'modal'}>
            {children}
          </ScreenKeyboardScope>
        )}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="trip/[id]" />
          <Stack.Screen name="widgets" />
          <Stack.Screen name="achievements" />
          <Stack.Screen name="countries" />
          <Stack.Screen name="visited" />
          <Stack.Screen name="stay-limits" />
          <Stack.Screen name="stay-limit/[id]" />
          <Stack.Screen name="restore" />
          <Stack.Screen name="import" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="credits" />
          <Stack.Screen name="new-trip" options={{ presentation: 'modal' }} />
          <Stack.Screen name="edit-trip/[id]" options={{ presentation: 'modal' }} />
          <Stack.Screen name="new-stay-limit" options={{ presentation: 'modal' }} />
          <Stack.Screen name="edit-stay-limit/[id]" options={{ presentation: 'modal' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
