import createEmojiRegex from 'emoji-regex';

export const SINGLE_EMOJI = new RegExp(`^(?:${createEmojiRegex().source})$`);

const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Replaces each lone surrogate with U+FFFD. Firestore never completes a write that holds one. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Compares by UTF-16 code units, which orders calendar dates and ids. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
