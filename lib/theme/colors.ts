export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F8F6',
  card: '#FFFFFF',
  fill: '#F0F2EF',
  separator: '#DEE2DF',
  label: '#111412',
  secondaryLabel: '#4F5752',
  tertiaryLabel: '#636C66',
  primary: '#AD5A33',
  /** Text and icons on `primary`, `destructive` and trip colours. */
  onPrimary: '#FFFFFF',
  primaryLabel: '#984F2F',
  primaryContainer: '#F5E9E2',
  error: '#A4261C',
  errorContainer: '#FBEAE8',
  destructive: '#A4261C',
  scrim: '#11141273',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0C0E0D',
  card: '#141715',
  fill: '#202521',
  separator: '#343A35',
  label: '#F7F8F6',
  secondaryLabel: '#C4CAC5',
  tertiaryLabel: '#A4ADA6',
  primary: '#AD5A33',
  onPrimary: '#FFFFFF',
  primaryLabel: '#E4A17F',
  primaryContainer: '#382219',
  error: '#E49A94',
  errorContainer: '#381B19',
  destructive: '#B8362B',
  scrim: '#000000A6',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Translucent fills for elements on a trip colour, equal in both schemes. */
export const OVERLAY_COLORS = {
  lighten: '#FFFFFF38',
  darken: '#00000042',
  outline: '#FFFFFF24',
} as const;
