import { interpretAddress, splitAddress } from './addressParts';
import { interpretName } from './interpretations';
import { listChoices, suggestChoices, type LocationResolution } from './locationResolution';
import { isWellKnown, listMentions } from './mentions';
import { resolveAddress } from './resolveAddress';

const TRAVEL_WORDS = new Set(
  `annual away backpacking break business camping city conference cruise diving family getaway half
  hen hiking holiday holidays hols honeymoon leave long my offsite ooo our pto road roadtrip safari
  sailing ski skiing stag stay term tour travel traveling travelling trek trekking trip vacation
  visit week weekend wedding work spring summer autumn fall winter christmas xmas easter january february
  march april may june july august september october november december ferien reise urlaub vacaciones
  vacances vacanza vacanze vakantie viagem viaggio viaje voyage`.split(/\s+/),
);

/** Well-known destinations that a title often uses as a first name or an ordinary word. */
const HOMOGRAPHS = new Set(
  `adelaide alexandria are aurora austin chad champagne charlotte chili dania derby dominique ella
  eugene fatima hamilton iona ios jackson jasper jordan kent kerry levi lincoln madison man maurice
  nelson oma petra reading regina reunion sal salvador savannah side sofia tours victoria virginia`.split(
    /\s+/,
  ),
);

const BEFORE_DESTINATION =
  /^(?:.*? )??(?:in|en|em|nach|naar)(?: the)? |^(?:.*? )??(?:to|at|around|a|au)(?: the)? /;
const AFTER_DESTINATION = / (?:in|with|for|from|mit|avec|con) .*/;
/** The pronoun, which must not be read as "US". */
const LOWER_CASE_US = /\bus\b/g;

function isTravelWord(word: string): boolean {
  return TRAVEL_WORDS.has(word);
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
    names.find((name) => isWellKnown(interpretName(name))) ??
    words.slice(firstIndex, lastIndex + 1).join(' ')
  );
}

/** Reduces "summer holiday in portugal with sam" to "portugal". */
function extractName(phrase: string): string {
  if (isWellKnown(interpretName(phrase))) return phrase;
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
  return parts.some(isWellKnown)
    ? resolveAddress(parts)
    : suggestChoices(listChoices(phrases.flatMap(listMentions)));
}
