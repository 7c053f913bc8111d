export const DISPLAY_FONT_FAMILY = 'BarlowCondensed_700Bold';

/** The display font's ascent plus descent. iOS crops the top of a shorter line. */
const DISPLAY_LINE_HEIGHT = 1.2;

interface DisplayStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  fontVariant: ['tabular-nums'];
}

/** Tabular digits keep a changing value from shifting horizontally. */
export function createDisplayStyle(fontSize: number): DisplayStyle {
  return {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize,
    lineHeight: Math.ceil(fontSize * DISPLAY_LINE_HEIGHT),
    fontVariant: ['tabular-nums'],
  };
}

export const TYPOGRAPHY = {
  pageTitle: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  headline: createDisplayStyle(46),
  stat: createDisplayStyle(34),
  heroTitle: createDisplayStyle(30),
  cardValue: createDisplayStyle(28),
  detailValue: createDisplayStyle(22),
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
