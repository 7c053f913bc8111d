/** The backdrops of the widget previews. */
export const HOME_SCREEN_COLORS = {
  light: { wallpaper: '#C5D1DA', appIcon: '#D9E1E7' },
  dark: { wallpaper: '#2A2E35', appIcon: '#383D46' },
} as const;

export const LOCK_SCREEN_GRADIENT = ['#233447', '#5B4A58'] as const;
