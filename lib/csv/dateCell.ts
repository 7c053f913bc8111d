import { z } from 'zod';

import { addDays, getYear, type CalendarDate } from '@/lib/dates/calendarDate';

import { findMonthNumber } from './monthNames';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that `text` denotes in each order, or null where it is invalid. */
export interface DateCell extends Record<DateOrder, CalendarDate | null> {
  text: string;
}

/** Two-digit years below this value are in the 2000s, and the others in the 1900s. */
const CENTURY_PIVOT = 50;
/** The date of serial number 0 in Excel, Google Sheets and LibreOffice. */
const SERIAL_EPOCH = '1899-12-30';
/** Requires five digits, so that a year on its own is not read as a serial number. */
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_DAY = /(\d)(?:st|nd|rd|th|er)\b/i;
/** As in "3rd of May" and "3 de mayo de 2024". */
const PREPOSITION = /\b(?:of|del?) /gi;
/** A single hyphen or slash denotes a range, so "March 14-22" is not a date in 2022. */
const DAY_RANGE = /^[^-/]*[-/][^-/]*$/;
const DATE_PART = /\d+|[^\d\s,./'‘’年月日-]+/g;
/** Longer text is prose, and is not searched for a date. */
export const MAX_DATE_TEXT_LENGTH = 120;

const CLOCK_TIME = /\d\d?(?::\d\d){1,2}(?:[.,]\d+)?(?:\s?[ap]\.?m\.?)?|\d\d?\s?[ap]m/;
const TIME_ZONE = /(?:\s?[a-z]{1,5})?(?:\s?[+-]\d\d?(?::?\d\d)?)?/;
const TIME_SUFFIX = new RegExp(
  `(?:^|T|\\sat\\s|\\s)(?:${CLOCK_TIME.source})${TIME_ZONE.source}$`,
  'i',
);

/** Discards the time and its zone without converting, so the date stays as written. */
function removeTime(text: string): string {
  return text.replace(TIME_SUFFIX, '');
}

function isNumeric(part: string): boolean {
  return /^\d+$/.test(part);
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < CENTURY_PIVOT ? `20${year}` : `19${year}`;
}

/** Avoids the strict parser of dayjs, which would take most of the time of an import. */
function createDate(year: string, month: string, day: string): CalendarDate | null {
  const monthNumber = String(findMonthNumber(month) ?? month);
  const date = `${expandYear(year)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}

/** Returns the numbers and words of `text`, without its weekday and time. */
export function splitDateParts(text: string): string[] {
  const dateText = removeTime(text)
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_DAY, '$1')
    .replace(PREPOSITION, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const parts = dateText.match(DATE_PART) ?? [];
  return parts.length > 2 && DAY_RANGE.test(dateText) ? [] : parts;
}

export function createOrderIndependentCell(text: string, date: CalendarDate | null): DateCell {
  return { text, dayFirst: date, monthFirst: date, yearFirst: date };
}

export function createDateCell(text: string, parts: readonly string[]): DateCell {
  const [first, second, third, extraPart] = parts;
  if (!first || !second || !third || extraPart) return createOrderIndependentCell(text, null);
  if (/^\d{4}$/.test(first)) {
    return createOrderIndependentCell(text, createDate(first, second, third));
  }
  if (!isNumeric(first)) return createOrderIndependentCell(text, createDate(third, first, second));
  if (!isNumeric(second)) return createOrderIndependentCell(text, createDate(third, second, first));
  return {
    text,
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: createDate(first, second, third),
  };
}

export function parseDateCell(text: string): DateCell {
  if (z.regexes.date.test(text)) return createOrderIndependentCell(text, text);
  if (text === '' || text.length > MAX_DATE_TEXT_LENGTH) {
    return createOrderIndependentCell(text, null);
  }
  if (SERIAL_NUMBER.test(text)) {
    return createOrderIndependentCell(text, addDays(SERIAL_EPOCH, parseInt(text, 10)));
  }
  return createDateCell(text, splitDateParts(text));
}

export function isValidInAnyOrder({ dayFirst, monthFirst, yearFirst }: DateCell): boolean {
  return (dayFirst ?? monthFirst ?? yearFirst) !== null;
}

/** Excludes a serial number, which only a header can tell from an amount. */
export function isFullDate(text: string): boolean {
  return !SERIAL_NUMBER.test(text) && isValidInAnyOrder(parseDateCell(text));
}

/** Replaces the date of each order in which `cell` is valid. */
export function mapDateCell(
  cell: DateCell,
  mapDate: (date: CalendarDate, order: DateOrder) => CalendarDate | null,
): DateCell {
  const mappedCell = { ...cell };
  for (const order of DATE_ORDERS) {
    const date = cell[order];
    mappedCell[order] = date && mapDate(date, order);
  }
  return mappedCell;
}

/** Returns null for 29 February in a common year. */
export function addYears(date: CalendarDate, yearCount: number): CalendarDate | null {
  return createDate(String(getYear(date) + yearCount), date.slice(5, 7), date.slice(8));
}
