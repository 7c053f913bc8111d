import { formatNumber } from './formatCount';

// U+2800, the empty Braille pattern, is blank but belongs to none of these categories.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Returns false if `text` has only spaces, zero-width characters, fillers and controls. */
export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function formatTextLimitError(maxLength: number): string {
  return `Use ${formatNumber(maxLength)} characters or fewer`;
}
