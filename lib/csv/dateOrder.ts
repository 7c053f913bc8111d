import { getDayDifference } from '@/lib/dates/calendarDate';

import { DATE_ORDERS, type DateCell, type DateOrder } from './dateCell';
import type { DateRangeCell } from './dateRangeCell';

/** What the numeric dates of a file say about their order. */
interface DateOrderEvidence {
  /** By order, the rows with a date that is valid day first or month first, but not both. */
  exclusiveCounts: Record<DateOrder, number>;
  /** By order, the rows that are short trips. */
  shortTripCounts: Record<DateOrder, number>;
  /** By order, the rows in either of the counts above. */
  supportCounts: Record<DateOrder, number>;
  isYearFirstValid: boolean;
  /** The first date that differs day first and month first. */
  ambiguousCell: DateCell | null;
  /** The first date whose meaning or validity depends on the order. */
  firstCell: DateCell | null;
}

interface DateOrderResult {
  /** More than one if the file does not settle the order. */
  orders: DateOrder[];
  /** True if no row can be trusted until the user chooses the order. */
  isChoiceRequired: boolean;
}

/** Read in the wrong order, a trip within one month lasts at least 28 nights. */
const MAX_SHORT_TRIP_NIGHTS = 27;
/** "24-03-14" has the year first in Sweden and Canada, and last in India and the Netherlands. */
const HYPHENATED_SHORT_DATE = /^\d\d-\d\d-\d\d\b/;

export function createDateOrderEvidence(): DateOrderEvidence {
  const zeroCounts = { dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  return {
    exclusiveCounts: { ...zeroCounts },
    shortTripCounts: { ...zeroCounts },
    supportCounts: { ...zeroCounts },
    isYearFirstValid: true,
    ambiguousCell: null,
    firstCell: null,
  };
}

function isOrderDependent(cell: DateCell | null): cell is DateCell {
  return cell !== null && (cell.dayFirst !== cell.monthFirst || cell.dayFirst !== cell.yearFirst);
}

function isAmbiguous({ dayFirst, monthFirst }: DateCell): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

function isShortTrip({ start, end }: DateRangeCell, order: DateOrder): boolean {
  const [startDate, endDate] = [start[order], end?.[order]];
  if (!startDate || !endDate || endDate < startDate) return false;
  return getDayDifference(startDate, endDate) <= MAX_SHORT_TRIP_NIGHTS;
}

/** Adds one row to `evidence`, in place. */
export function addDateOrderEvidence(evidence: DateOrderEvidence, range: DateRangeCell): void {
  const cells = [range.start, range.end].filter(isOrderDependent);
  if (cells.length === 0) return;

  evidence.firstCell ??= cells[0] ?? null;
  evidence.ambiguousCell ??= cells.find(isAmbiguous) ?? null;
  evidence.isYearFirstValid &&= cells.every((cell) => cell.yearFirst);
  for (const order of DATE_ORDERS) {
    const isExclusive = cells.some((cell) => cell[order] && !(cell.dayFirst && cell.monthFirst));
    const isShort = isShortTrip(range, order);
    if (isExclusive) evidence.exclusiveCounts[order] += 1;
    if (isShort) evidence.shortTripCounts[order] += 1;
    if (isExclusive || isShort) evidence.supportCounts[order] += 1;
  }
}

function isYearFirstPlausible(evidence: DateOrderEvidence): boolean {
  if (!evidence.firstCell || !evidence.isYearFirstValid) return false;
  const { dayFirst, monthFirst, yearFirst } = evidence.shortTripCounts;
  const yearFirstMargin = yearFirst - Math.max(dayFirst, monthFirst);
  return (
    yearFirstMargin > 0 ||
    (yearFirstMargin === 0 && HYPHENATED_SHORT_DATE.test(evidence.firstCell.text))
  );
}

/**
 * A date that is valid in one order settles the file, unless as many rows are short trips only in
 * the other order: that date may then be a typing error.
 */
export function inferDateOrder(evidence: DateOrderEvidence): DateOrderResult {
  const { exclusiveCounts, supportCounts, ambiguousCell } = evidence;
  const isDetermined = (order: DateOrder, otherOrder: DateOrder): boolean =>
    exclusiveCounts[order] > 0 &&
    exclusiveCounts[otherOrder] === 0 &&
    supportCounts[order] > supportCounts[otherOrder];

  const orders: DateOrder[] = [];
  if (!isDetermined('monthFirst', 'dayFirst')) orders.push('dayFirst');
  if (!isDetermined('dayFirst', 'monthFirst')) orders.push('monthFirst');
  // No single choice suits a file that has both orders, so its rows are reviewed one by one.
  const isMixed = exclusiveCounts.dayFirst > 0 && exclusiveCounts.monthFirst > 0;
  const isChoiceRequired = orders.length > 1 && !isMixed && ambiguousCell !== null;
  if (isYearFirstPlausible(evidence)) orders.push('yearFirst');
  return { orders, isChoiceRequired };
}
