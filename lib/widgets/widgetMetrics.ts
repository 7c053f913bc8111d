/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetMetrics {
  /** The medium layout adds the title, flag and dates. */
  isMedium: boolean;
  padding: number;
  emojiSize: number;
  flagSize: number;
  titleSize: number;
  titleLineCount: number;
  captionSize: number;
  valueFontSize: number;
  addIconSize: number;
}

const MIN_MEDIUM_WIDTH = 240;
const MIN_TWO_LINE_TITLE_HEIGHT = 150;
/** The shorter side of a widget whose scale is 1. */
const REFERENCE_SIDE = 164;
const MAX_SCALE = 1.15;
/** An upper bound for the mean glyph advance of the display font, as a fraction of its size. */
const GLYPH_WIDTH = 0.46;
/** The fraction of the content width that the value may take beside the title. */
const MEDIUM_VALUE_WIDTH_RATIO = 0.42;

/** Scales the home screen layout to a widget's size, so that `value` fits on one line. */
export function getWidgetMetrics({ width, height }: WidgetSize, valueText = ''): WidgetMetrics {
  const isMedium = width >= MIN_MEDIUM_WIDTH;
  const scale = Math.min(MAX_SCALE, Math.min(width, height) / REFERENCE_SIDE);
  const padding = Math.round(16 * scale);
  const valueWidth = (width - 2 * padding) * (isMedium ? MEDIUM_VALUE_WIDTH_RATIO : 1);
  return {
    isMedium,
    padding,
    emojiSize: Math.round(32 * scale),
    flagSize: Math.round(24 * scale),
    titleSize: Math.max(14, Math.round(17 * scale)),
    titleLineCount: height >= MIN_TWO_LINE_TITLE_HEIGHT ? 2 : 1,
    captionSize: Math.max(12, Math.round(14 * scale)),
    valueFontSize: Math.floor(Math.min(68 * scale, valueWidth / (valueText.length * GLYPH_WIDTH))),
    addIconSize: Math.round(44 * scale),
  };
}
