import { deburr } from 'es-toolkit';

/** The combining marks of Latin, Greek, Cyrillic and Arabic letters. */
const ACCENTS = /[\u0300-\u036F\u064B-\u065F]/g;
/** After decomposition this range holds only letters without a base letter, such as ø, ß and ł. */
const EXTENDED_LATIN_LETTERS = /[\u00DF-\u017F]/g;

/**
 * Returns `text` without case, accents or outer spaces, with typographic apostrophes made plain.
 * Each pass is a built-in, because a JavaScript loop over long notes is slow without a JIT.
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(EXTENDED_LATIN_LETTERS, deburr)
    .replaceAll('ς', 'σ')
    .replaceAll('‘', "'")
    .replaceAll('’', "'")
    .trim();
}
