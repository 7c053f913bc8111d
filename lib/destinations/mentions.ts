import { MAX_NAME_WORD_COUNT } from './addressParts';
import { filterPlausible, interpretName, type Interpretation } from './interpretations';

/** Many words are also the name of a small town, such as Sale and Police. */
const MIN_SCORE = 55;
/** Iceland's name in several languages, but in English prose it ends the name of any island. */
const IGNORED_MENTION = 'island';

export function hasHighScore(interpretations: Interpretation[]): boolean {
  return interpretations.some(({ score }) => score >= MIN_SCORE);
}

/** Returns the well-known countries and destinations named anywhere in `phrase`. */
export function listMentions(phrase: string): Interpretation[] {
  const words = phrase.split(' ');
  const mentions: Interpretation[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + MAX_NAME_WORD_COUNT); end > start; end -= 1) {
      const name = words.slice(start, end).join(' ');
      const interpretations = interpretName(name);
      if (name === IGNORED_MENTION || !hasHighScore(interpretations)) continue;
      mentions.push(...filterPlausible(interpretations));
      start = end - 1;
      break;
    }
  }
  return mentions;
}
