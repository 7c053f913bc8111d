import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { NativeAppearance } from '@/lib/theme/nativeAppearance';

export const nativeAppearance: NativeAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
