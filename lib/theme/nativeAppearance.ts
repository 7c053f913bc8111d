import type { ColorScheme } from './colors';

/** Styles what the platform draws: the root view, keyboard, share sheet and document picker. */
export interface NativeAppearance {
  setTheme(theme: ColorScheme | 'system'): void;
  setBackgroundColor(color: string): void;
}
