import { getYear, MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendarDate';

import {
  addYears,
  createDateCell,
  isValidInAnyOrder,
  mapDateCell,
  MAX_DATE_TEXT_LENGTH,
  parseDateCell,
  splitDateParts,
  type DateCell,
} from './dateCell';
import { isMonthName } from './monthNames';

export interface DateRangeCell {
  start: DateCell;
  /** Null if the cell holds one date. */
  end: DateCell | null;
}

/** A slash separates only two ISO dates. */
const RANGE_SEPARATOR =
  /\s(?:to|until|till|through|thru|al?|au|bis|tot)\s|->|[-–—~→]|\/(?=\d{4}-)/gi;
/** A year, alone or with a month, a season or more years: "2019-10", "Summer 2019", "2015, 2018". */
const PARTIAL_DATE =
  /^(?:(?:\p{L}+[\s.,/–-]+){1,2}|\d\d?[-./])?(\d{4})(?:[-./]\d\d?|(?:[\s,;&/–-]+\d{4})*)$/u;
/** A leap year, so that 29 February is valid. */
const SAMPLE_YEAR = '2024';

/** Copies into each side of a range the parts that only the other side states. */
function completeParts(startParts: string[], endParts: string[]): [string[], string[]] {
  const [firstPart = ''] = startParts;
  // "2024/5/3 – 5/9"
  if (firstPart.length === 4 && startParts.length === 3 && !isMonthName(firstPart)) {
    return [startParts, [...startParts.slice(0, Math.max(0, 3 - endParts.length)), ...endParts]];
  }
  // "May 3 – 9, 2024"
  const lacksMonth = isMonthName(firstPart) && endParts.length === 2 && endParts[1]?.length === 4;
  const fullEndParts = lacksMonth ? [firstPart, ...endParts] : endParts;
  return [[...startParts, ...fullEndParts.slice(startParts.length)], fullEndParts];
}

function parseRange(text: string, startText: string, endText: string): DateRangeCell | null {
  const statedStartParts = splitDateParts(startText.trim());
  const statedEndParts = splitDateParts(endText.trim());
  if (statedStartParts.length === 0 || statedEndParts.length === 0) return null;

  const [startParts, endParts] = completeParts(statedStartParts, statedEndParts);
  const start = createDateCell(statedStartParts.length === 3 ? startText.trim() : text, startParts);
  const end = createDateCell(endText.trim(), endParts);
  if (!isValidInAnyOrder(start) || !isValidInAnyOrder(end)) return null;
  return { start: statedStartParts.length === 3 ? start : moveBeforeEnd(start, end), end };
}

function isInLaterMonth(date: string | null, otherDate: string | null): boolean {
  return date !== null && otherDate !== null && date.slice(0, 7) > otherDate.slice(0, 7);
}

/** For a start that took its year from `end`: "28 Dec" to "3 Jan 2025" starts in 2024. */
export function moveBeforeEnd(start: DateCell, end: DateCell): DateCell {
  return mapDateCell(start, (date, order) =>
    isInLaterMonth(date, end[order]) ? addYears(date, -1) : date,
  );
}

/** For an end that took its year from `start`: "28 Dec 2024" to "3 Jan" ends in 2025. */
export function moveAfterStart(end: DateCell, start: DateCell): DateCell {
  return mapDateCell(end, (date, order) =>
    isInLaterMonth(start[order], date) ? addYears(date, 1) : date,
  );
}

/** Reads one date or a range of dates. Returns null for any other text. */
export function parseDateRangeCell(text: string): DateRangeCell | null {
  const start = parseDateCell(text);
  if (isValidInAnyOrder(start)) return { start, end: null };
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;

  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR)) {
    const range = parseRange(text, text.slice(0, index), text.slice(index + separator.length));
    if (range) return range;
  }
  return null;
}

/** Reads a date or a range that states no year, such as "29-May", as starting in `year`. */
export function parseYearlessCell(text: string, year: string): DateRangeCell | null {
  if (text.length > MAX_DATE_TEXT_LENGTH || /\d{3}/.test(text)) return null;
  const start = createDateCell(text, [...splitDateParts(text), year]);
  if (isValidInAnyOrder(start)) return { start, end: null };

  const range = parseDateRangeCell(`${text} ${year}`);
  if (!range?.end) return range;
  const { end } = range;
  const rangeStart = mapDateCell(range.start, (date, order) =>
    addYears(date, getYear(end[order] ?? date) - getYear(date)),
  );
  return { start: rangeStart, end: moveAfterStart(end, rangeStart) };
}

/** Excludes a decimal number such as "4.5". */
export function isYearlessDate(text: string): boolean {
  return !/^-?\d+[.,]\d+$/.test(text) && parseYearlessCell(text, SAMPLE_YEAR) !== null;
}

/** Returns the first year of a date that has no day. */
export function parsePartialDateYear(text: string): number | undefined {
  const year = text.length <= MAX_DATE_TEXT_LENGTH ? Number(PARTIAL_DATE.exec(text)?.[1]) : NaN;
  return year >= MIN_YEAR && year <= MAX_YEAR ? year : undefined;
}
