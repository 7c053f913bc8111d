import { isMonthName } from './monthNames';

const FORMULA_PREFIX = /^'*[=+\-@]/;
const DIGITS_AND_PUNCTUATION = /[\d\s'.,:/%()$€£+-]+/;
const EXPONENT_OR_MERIDIEM = /^(?:e|am|pm)$/i;

/** Returns whether a spreadsheet may convert `text`, such as "007" or "March 2024", to a value. */
function isNumberOrDate(text: string): boolean {
  if (!/\d/.test(text)) return false;
  const words = text.split(DIGITS_AND_PUNCTUATION).filter(Boolean);
  return words.every((word) => isMonthName(word) || EXPONENT_OR_MERIDIEM.test(word));
}

/** Ignores leading apostrophes, which makes the escaping reversible. */
function needsEscaping(text: string): boolean {
  return FORMULA_PREFIX.test(text) || isNumberOrDate(text);
}

/** Prefixes an apostrophe if a spreadsheet would otherwise evaluate or convert `text`. */
export function escapeTextCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

export function unescapeTextCell(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell) ? cell.slice(1) : cell;
}
