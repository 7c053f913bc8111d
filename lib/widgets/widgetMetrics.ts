import { clamp } from 'es-toolkit';

import { SIZE } from '@/lib/theme/metrics';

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

/** Scales the home screen layout to a widget's size, so that `valueText` fits on one line. */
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

export const MAX_ROW_COUNT = 7;

/** The sizes in a list widget, which do not scale. */
export const LIST_METRICS = {
  /** The list and each row both have this padding. */
  padding: 8,
  gap: 10,
  tileSize: 36,
  tileRadius: 11,
  emojiSize: 19,
  titleSize: 15,
  detailSize: 12,
  unitSize: 14,
} as const;

const MAX_ROW_HEIGHT = 64;
const MAX_ROW_VALUE_SIZE = 28;
const MAX_ROW_VALUE_WIDTH = 84;

/** Returns the font size at which `valueText` leaves room for the title in a list row. */
export function getRowValueSize(valueText: string): number {
  const fittedSize = Math.floor(MAX_ROW_VALUE_WIDTH / (valueText.length * GLYPH_WIDTH));
  return Math.min(MAX_ROW_VALUE_SIZE, fittedSize);
}

/** Divides a list widget's `height` into as many rows as are tall enough to tap. */
export function getRowLayout(height: number): { rowCount: number; rowHeight: number } {
  const contentHeight = height - 2 * LIST_METRICS.padding;
  const rowCount = clamp(Math.floor(contentHeight / SIZE.touchTarget), 1, MAX_ROW_COUNT);
  return { rowCount, rowHeight: Math.min(MAX_ROW_HEIGHT, Math.floor(contentHeight / rowCount)) };
}
