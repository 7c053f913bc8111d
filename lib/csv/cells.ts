import { formatTwoDigits } from '@/lib/dates/clockTime';

const EMPTY_VALUE_MARKER = /^(?:[-–—]+|#?n\/?a|nan|none|null)$/i;
const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const TIME_OF_DAY = /(?:^|[T\s])(\d\d?)(?:[:.h](\d\d)(?::\d\d)?)?\s?(?:([ap])\.?m\.?)?$/i;
const DURATION = /^(\d{1,4})(?:\.0)?\s?(day|night|week)?s?$/;

// The items of a list are separated by a bar, a semicolon or a line break. A backslash escapes these.
const LIST_ITEM = /(?:\\[\\|;\n]|[^|;\n])+/g;
const RESERVED_CHARACTER = /[\\|;\n]/g;
const ESCAPED_CHARACTER = /\\([\\|;\n])/g;

/** For a cell that is not free text: drops a leading apostrophe, and empties "N/A" and the like. */
export function normalizeValueCell(cell: string): string {
  return cell.replace(/^'/, '').replace(EMPTY_VALUE_MARKER, '');
}

/** Keeps "NA", which is the code of Namibia. */
export function normalizeCountryCell(cell: string): string {
  return cell.toUpperCase() === 'NA' ? cell : normalizeValueCell(cell);
}

/** Returns null for an empty cell, and NaN for one that is not a decimal number. */
export function parseDegreesCell(cell: string): number | null {
  if (cell === '') return null;
  const text = cell.replace(',', '.').replace('−', '-').replace(/°$/, '');
  return DECIMAL_NUMBER.test(text) ? Number(text) : NaN;
}

/** Returns the time at the end of `cell` as `HH:mm`, or null if there is none. */
export function parseTimeCell(cell: string): string | null {
  const [, hourText, minuteText, meridiem] = TIME_OF_DAY.exec(cell) ?? [];
  if (!minuteText && !meridiem) return null;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return `${formatTwoDigits(hour)}:${minuteText ?? '00'}`;
}

/** Returns the nights in a duration such as "7" or "2 weeks", or null if `cell` is not one. */
export function parseNightCount(cell: string, defaultUnit: 'day' | 'night'): number | null {
  const [, countText, unit = defaultUnit] = DURATION.exec(cell.toLowerCase()) ?? [];
  if (countText === undefined) return null;
  const count = Number(countText) * (unit === 'week' ? 7 : 1);
  return unit === 'night' ? count : Math.max(0, count - 1);
}

export function joinListCell(items: readonly string[]): string {
  return items.map((item) => item.replace(RESERVED_CHARACTER, '\\$&')).join(' | ');
}

export function splitListCell(cell: string): string[] {
  return (cell.match(LIST_ITEM) ?? [])
    .map((item) => item.replace(ESCAPED_CHARACTER, '$1').trim())
    .filter(Boolean);
}
