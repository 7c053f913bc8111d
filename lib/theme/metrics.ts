export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { field: 14, card: 18, hero: 24, sheet: 28, pill: 999 } as const;

export const SIZE = { touchTarget: 44, field: 48, mainButton: 54, maxContentWidth: 680 } as const;

export const DURATION_MS = { medium: 200, long: 280 } as const;
