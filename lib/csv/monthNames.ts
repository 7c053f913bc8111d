import da from 'dayjs/locale/da';
import de from 'dayjs/locale/de';
import enGb from 'dayjs/locale/en-gb';
import es from 'dayjs/locale/es';
import fr from 'dayjs/locale/fr';
import it from 'dayjs/locale/it';
import nb from 'dayjs/locale/nb';
import nl from 'dayjs/locale/nl';
import pt from 'dayjs/locale/pt';
import sv from 'dayjs/locale/sv';
import { deburr } from 'es-toolkit';

/** No name denotes different months in two of these. */
const LOCALES = [enGb, da, de, es, fr, it, nb, nl, pt, sv];

function listSpellings(name: string, monthIndex: number): [string, number][] {
  const spelling = name.toLowerCase().replace('.', '');
  return [
    [spelling, monthIndex + 1],
    [deburr(spelling), monthIndex + 1],
  ];
}

const MONTH_NUMBERS_BY_NAME = new Map([
  ...LOCALES.flatMap(({ months = [], monthsShort = [] }) => [
    ...months.flatMap(listSpellings),
    ...monthsShort.flatMap(listSpellings),
  ]),
  // German spreadsheets write these for March.
  ['mär', 3],
  ['mrz', 3],
]);

/** Returns 1 to 12 for the full or abbreviated name of a month. */
export function findMonthNumber(word: string): number | undefined {
  return MONTH_NUMBERS_BY_NAME.get(word.toLowerCase());
}

export function isMonthName(word: string): boolean {
  return findMonthNumber(word) !== undefined;
}
