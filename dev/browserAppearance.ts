import type { NativeAppearance } from '@/lib/theme/nativeAppearance';

export const browserAppearance: NativeAppearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
};
