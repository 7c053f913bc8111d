import { compact } from 'es-toolkit';

import { interpretAddress, splitAddress } from './addressParts';
import { interpretName } from './interpretations';
import { listChoices, suggestChoices, type LocationResolution } from './locationResolution';
import { hasHighScore, listMentions } from './mentions';
import { resolveAddress } from './resolveAddress';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Each implies a journey. */
const TRAVEL_WORDS = createWordSet(
  `backpacking camping conference cruise diving getaway hiking holiday hols honeymoon offsite
  roadtrip safari sailing ski skiing stay travel traveling travelling trek trekking trip vacation
  wedding reise urlaub vacaciones vacances vacanza vacanze vakantie viagem viaggio viaje voyage`,
);

/** Each often stands beside a destination, but also in other titles. */
const QUALIFIER_WORDS = createWordSet(
  `annual away break business city family ferien half hen holidays leave long my ooo our pto road
  stag term tour visit week weekend work spring summer autumn fall winter christmas xmas easter
  january february march april may june july august september october november december`,
);

/** Each can lead up to a destination, as in "two weeks in Greece". */
const INTRODUCTORY_WORDS = createWordSet(
  `a and anniversary around at au days drive em en ferry going in naar nach new nights one the three
  to train two weeks year`,
);

/** Well-known destinations that a title often uses as a first name or an ordinary word. */
const HOMOGRAPHS = createWordSet(
  `adelaide alexandria are aurora austin chad champagne charlotte chili dania derby dominique ella
  eugene fatima hamilton iona ios island jackson jasper jordan kent kerry levi lincoln madison man
  maurice nelson oma petra reading regina reunion sal salvador savannah side sofia tours victoria
  virginia`,
);

const BEFORE_DESTINATION =
  /^(?:.*? )??(?:in|en|em|nach|naar)(?: the)? |^(?:.*? )??(?:to|at|around|a|au)(?: the)? /;
const AFTER_DESTINATION = / (?:in|with|for|from|mit|avec|con) .*/;
/** The pronoun, which must not be read as "US". */
const LOWER_CASE_US = /\bus\b/g;
const COMPANIONS = / (?:with|for|mit|avec|con) .*/;
/** As in "F1 Monaco", or "CRES break" for a school and not the Croatian island. */
const ABBREVIATION = /\b[A-Z]\d\b|\b[A-Z]{4,} [A-Z]?[a-z]/;

function isTravelWord(word: string): boolean {
  return TRAVEL_WORDS.has(word) || QUALIFIER_WORDS.has(word);
}

/** Removes travel words from both ends, until a well-known name such as "mexico city" remains. */
function trimTravelWords(words: string[]): string {
  const firstIndex = words.findIndex((word) => !isTravelWord(word));
  const lastIndex = words.findLastIndex((word) => !isTravelWord(word));
  if (firstIndex === -1) return '';
  const names = [
    words.slice(firstIndex, lastIndex + 2).join(' '),
    words.slice(Math.max(0, firstIndex - 1), lastIndex + 1).join(' '),
  ];
  return (
    names.find((name) => hasHighScore(interpretName(name))) ??
    words.slice(firstIndex, lastIndex + 1).join(' ')
  );
}

/** Reduces "summer holiday in portugal with sam" to "portugal". */
function extractName(phrase: string): string {
  if (hasHighScore(interpretName(phrase))) return phrase;
  return trimTravelWords(
    phrase.replace(BEFORE_DESTINATION, '').replace(AFTER_DESTINATION, '').split(' '),
  );
}

/** Returns whether `phrase` has "in", or a travel word and "to", before `name`. */
function hasTravelContext(phrase: string, name: string): boolean {
  const words = phrase.slice(0, phrase.lastIndexOf(name)).trim().split(' ');
  return words.at(-1) === 'in' || (words.at(-1) === 'to' && words.some(isTravelWord));
}

/**
 * Resolves prose. "Holiday in Portugal" and "Rome weekend" are clear. A name among other words, as
 * in "Berlin Marathon" or "Turkey dinner", is only suggested.
 */
export function resolveTitle(title: string): LocationResolution {
  const phrases = splitAddress(title.replace(LOWER_CASE_US, ''));
  const names = phrases.flatMap((phrase) => {
    const name = extractName(phrase);
    return name === '' || (HOMOGRAPHS.has(name) && !hasTravelContext(phrase, name)) ? [] : name;
  });
  const parts = interpretAddress(names);
  return parts.some(hasHighScore)
    ? resolveAddress(parts)
    : suggestChoices(listChoices(phrases.flatMap(listMentions)));
}

function isOnlyDestination(phrase: string): boolean {
  const name = extractName(phrase);
  const otherWords = compact(phrase.replace(COMPANIONS, '').replace(name, '').split(' '));
  return (
    otherWords.every((word) => isTravelWord(word) || INTRODUCTORY_WORDS.has(word)) &&
    interpretAddress(compact([name])).every((part) => part.length > 0)
  );
}

/**
 * Returns whether `title` describes a trip: it has a travel word, or no subject but a destination.
 * "Tom in Berlin" and "Olympics: Paris" name a destination, but do not.
 */
export function isTripTitle(title: string): boolean {
  const phrases = splitAddress(title);
  const words = phrases.flatMap((phrase) => phrase.split(' '));
  if (words.some((word) => TRAVEL_WORDS.has(word))) return true;
  return !ABBREVIATION.test(title) && phrases.every(isOnlyDestination);
}
