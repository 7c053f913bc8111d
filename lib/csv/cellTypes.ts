import { resolveLocation } from '@/lib/destinations/resolveLocation';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { MAX_DATE_TEXT_LENGTH } from './dateCell';
import { isYearlessDate, parseDateRangeCell } from './dateRangeCell';

const OPEN_END = /^(?:present|now|today|current(?:ly)?|ongoing)$/i;
const YEAR_OR_NUMERIC_DATE = /\b(?:19|20)\d\d\b|\d[-./]\d+[-./]\d/;

export function isNumber(cell: string): boolean {
  return /^-?\d[\d.,]*$/.test(cell) && !/^\d+\.\d+\.\d+\.?$/.test(cell);
}

/** Returns whether `cell` is an end date such as "Present". */
export function isOpenEnd(cell: string): boolean {
  return OPEN_END.test(cell);
}

export function isDateOrRange(cell: string): boolean {
  return /\d/.test(cell) && (parseDateRangeCell(cell) !== null || isYearlessDate(cell));
}

/** Also accepts a partial or mistyped date. */
export function isDateLike(cell: string): boolean {
  if (cell.length > MAX_DATE_TEXT_LENGTH) return false;
  return isOpenEnd(cell) || YEAR_OR_NUMERIC_DATE.test(cell) || isDateOrRange(cell);
}

export function isKnownLocation(cell: string): boolean {
  if (cell.length > TRIP_LIMITS.locationLength || isNumber(cell)) return false;
  return resolveLocation({ location: cell }).status !== 'unknown';
}
