import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

const SINGLE_ASCII_WORD = /^[A-Za-z]+$/;
const SEPARATORS = /[\s\-–—_/,;:!?"“”()[\]]+/g;
const OMITTED_CHARACTERS = /[.'`ʻʼ]/g;

// Only a word that another follows is expanded, so the query "st" remains a prefix of "stockholm".
const ABBREVIATION = /\b(st|ste|mt|ft|koh)(?:\. ?| )(?=\S)/g;
const EXPANSIONS: Record<string, string> = {
  st: 'saint',
  ste: 'sainte',
  mt: 'mount',
  ft: 'fort',
  koh: 'ko',
};

/**
 * Returns `name` as lower-case words with single spaces, without accents, punctuation or a leading
 * "the". "St. Kitts & Nevis" and "Saint Kitts and Nevis" give the same result.
 */
export function normalizeGeographicName(name: string): string {
  if (SINGLE_ASCII_WORD.test(name)) return name.toLowerCase();
  return normalizeSearchText(name)
    .replace(/&/g, ' and ')
    .replace(SEPARATORS, ' ')
    .replace(ABBREVIATION, (_, abbreviation: string) => `${EXPANSIONS[abbreviation]} `)
    .replace(OMITTED_CHARACTERS, '')
    .trim()
    .replace(/^the /, '');
}
