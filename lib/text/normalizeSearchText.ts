import { deburr } from 'es-toolkit';

// `deburr` copies its input one character at a time, so it receives only the non-ASCII runs.
const NON_ASCII_RUNS = /[\u0080-\uFFFF]+/g;

/** Returns `text` without case, accents or outer spaces, with typographic apostrophes made plain. */
export function normalizeSearchText(text: string): string {
  return text.replace(NON_ASCII_RUNS, deburr).toLowerCase().replace(/[‘’]/g, "'").trim();
}
