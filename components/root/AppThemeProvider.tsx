import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/components/ui/theme';
import { COLORS } from '@/lib/theme/colors';
import { useSettings } from '@/store/hooks';
import { useServices } from '@/store/StoreProvider';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  // A layout effect runs before the passive effect that hides the splash screen.
  useLayoutEffect(() => {
    appearance.setTheme(theme);
    appearance.setBackgroundColor(COLORS[colorScheme].background);
  }, [appearance, colorScheme, theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
