import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import { filterWithin, interpretName, type Interpretation } from './interpretations';

/** The interpretations of one part of an address, highest score first. Empty if it is unknown. */
export type AddressPart = Interpretation[];

export const MAX_NAME_WORD_COUNT = 4;
/** Bounds the time for one text. The end of an address identifies it. */
const MAX_TEXT_LENGTH = 300;

const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** Punctuation, a spaced dash, arrows, symbols and emoji other than flags. */
const SEPARATOR = /[,;:|/()+>\n·•–—\u2190-\u2BFF\uFE0F\u200D\u{1F300}-\u{1FAFF}]|\s-+\s/u;
/** A house number, a postcode or a year. */
const WORD_WITH_DIGIT = /\b[A-Za-z-]{0,3}\d[\w\u00C0-\u024F-]*/g;
const CONJUNCTION = / (?:and|to|via|then) /;

/** Returns the normalized parts of `text`, without numbers. */
export function splitAddress(text: string): string[] {
  return text
    .slice(-MAX_TEXT_LENGTH)
    .replace(FLAG, ',$&,')
    .replace(WORD_WITH_DIGIT, ',')
    .split(SEPARATOR)
    .map((name) => normalizeGeographicName(name.trim()))
    .filter((name) => name !== '');
}

/** Reads the end of `name` as a destination and an area that contains it: "sydney nsw". */
function splitQualifiedName(name: string): AddressPart[] | undefined {
  const words = name.split(' ');
  for (
    let areaIndex = Math.max(1, words.length - MAX_NAME_WORD_COUNT);
    areaIndex < words.length;
    areaIndex += 1
  ) {
    const area = interpretName(words.slice(areaIndex).join(' '));
    if (area.length === 0) continue;
    for (let index = Math.max(0, areaIndex - MAX_NAME_WORD_COUNT); index < areaIndex; index += 1) {
      const destination = interpretName(words.slice(index, areaIndex).join(' '));
      if (filterWithin(destination, area).length > 0) return [destination, area];
    }
  }
  return undefined;
}

/** Returns a part for each of `names`, or several for a name such as "spain and portugal". */
export function interpretAddress(names: string[]): AddressPart[] {
  return names.flatMap((name) => {
    const part = interpretName(name);
    if (part.length > 0) return [part];
    if (CONJUNCTION.test(name)) return interpretAddress(name.split(CONJUNCTION));
    return splitQualifiedName(name) ?? [part];
  });
}

/** A name can contain a separator or a number, so `text` is first read whole: "Korea, North". */
export function parseAddress(text: string): AddressPart[] {
  const part = interpretName(normalizeGeographicName(text.slice(-MAX_TEXT_LENGTH)));
  return part.length > 0 ? [part] : interpretAddress(splitAddress(text));
}
