import { memoize, sumBy } from 'es-toolkit';
import { PixelRatio, StyleSheet } from 'react-native';

import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';

const DEFAULT_FONT_SIZE = 14;
const DEFAULT_LINE_HEIGHT_FACTOR = 1.2;
const BOLD_WIDTH_FACTOR = 1.06;
const DISPLAY_FONT_WIDTH_FACTOR = 0.8;

/** Estimated glyph widths as fractions of the font size. The first matching pattern applies. */
const GLYPH_WIDTHS = [
  [/[\p{Mark}\p{Format}]/u, 0],
  [/[\sijlI.,:;!’·]/, 0.26],
  [/[frt()/-]/, 0.36],
  [/[mwMW]/, 0.84],
  [/[A-Z\d]/, 0.63],
  [/[\p{Script=Latin}\p{ASCII}\p{Punctuation}\p{Regional_Indicator}]/u, 0.55],
];

/** Any other glyph, such as an icon, an emoji or an ideograph, is as wide as its font size. */
const getGlyphWidth = memoize(
  (character) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1,
);

function getFontWidthFactor({ fontFamily, fontWeight }) {
  if (fontFamily === DISPLAY_FONT_FAMILY) return DISPLAY_FONT_WIDTH_FACTOR;
  return Number(fontWeight) >= 600 ? BOLD_WIDTH_FACTOR : 1;
}

/** Splits `text` after each position at which a line can break, and measures the parts. */
function measureWords(text, attributes) {
  const { fontSize = DEFAULT_FONT_SIZE, letterSpacing = 0, maxFontSizeMultiplier } = attributes;
  const { lineHeight = fontSize * DEFAULT_LINE_HEIGHT_FACTOR, allowFontScaling = true } =
    attributes;
  const scale = allowFontScaling
    ? Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier || Infinity)
    : 1;
  const emWidth = fontSize * scale * getFontWidthFactor(attributes);
  const measureWidth = (word) =>
    sumBy([...word], (character) => getGlyphWidth(character) * emWidth + letterSpacing);

  const displayedText = attributes.textTransform === 'uppercase' ? text.toUpperCase() : text;
  return displayedText.split(/(?<=[ \n-])/).map((word) => ({
    width: measureWidth(word),
    trimmedWidth: measureWidth(word.trimEnd()),
    lineHeight: lineHeight * scale,
    hasLineBreak: word.endsWith('\n'),
  }));
}

/** Returns the measured words of a `Text` or `TextInput` element, including those of nested text. */
export function listWords({ type, props, children }, inheritedAttributes = {}) {
  const attributes = { ...inheritedAttributes, ...props, ...StyleSheet.flatten(props.style) };
  const content = type === 'TextInput' ? [props.value || props.placeholder || ' '] : children;
  return (content ?? []).flatMap((child) =>
    typeof child === 'string' ? measureWords(child, attributes) : listWords(child, attributes),
  );
}

/** Returns the size of `words` when wrapped at `maxWidth`. A wider word breaks between glyphs. */
export function estimateTextSize(words, maxWidth, maxLineCount) {
  let lineCount = 1;
  let lineWidth = 0;
  let width = 0;
  for (const word of words) {
    if (lineWidth > 0 && lineWidth + word.trimmedWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    width = Math.max(width, Math.min(maxWidth, lineWidth + word.trimmedWidth));
    lineWidth += word.width;
    if (word.trimmedWidth > maxWidth) {
      lineCount += Math.floor(word.trimmedWidth / maxWidth);
      lineWidth %= maxWidth;
    }
    if (word.hasLineBreak) {
      lineCount += 1;
      lineWidth = 0;
    }
  }
  const lineHeight = Math.max(0, ...words.map((word) => word.lineHeight));
  return { width, height: Math.min(lineCount, maxLineCount) * lineHeight };
}
