import { compact, uniq } from 'es-toolkit';

import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { ImportIssue } from '@/lib/imports/importCandidate';
import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';
import { TRIP_LIMITS } from '@/lib/trips/trip';
import { getDurationDays } from '@/lib/trips/tripStatus';

import { parseNightCount } from './cells';
import { isOpenEnd } from './cellTypes';
import { getValueCell, isExportedRow, type ColumnMap } from './columns';
import { quoteCell } from './csvErrors';
import { DATE_ORDERS, type DateCell, type DateOrder } from './dateCell';
import type { DatedRow } from './datedRow';
import { isYearlessDate, parsePartialDateYear } from './dateRangeCell';
import { isMonthName } from './monthNames';

/** What is decided about dates once for the whole file. */
export interface DateLayout {
  columnMap: ColumnMap;
  orders: readonly DateOrder[];
  hasStartDates: boolean;
  hasEndDates: boolean;
}

interface RowDates {
  range?: Partial<DateRange>;
  visitYear?: number;
  issue?: ImportIssue;
}

interface ResolvedDate {
  /** The most likely date, if the text is valid in any order. */
  date?: CalendarDate;
  /** Shown in the interface. */
  error?: string;
}

const MAX_PLAUSIBLE_DURATION_DAYS = 365;

function createIssue(severity: ImportIssue['severity'], message: string): ImportIssue {
  return { subject: 'dates', severity, message };
}

function listCandidateDates(cell: DateCell, orders: readonly DateOrder[]): CalendarDate[] {
  return uniq(compact(orders.map((order) => cell[order])));
}

export function resolveDate(cell: DateCell, orders: readonly DateOrder[]): ResolvedDate {
  const dates = listCandidateDates(cell, orders);
  if (dates.length === 1) return { date: dates[0] };

  const text = quoteCell(cell.text);
  if (dates.length > 1) {
    const dateTexts = dates.map((date) => formatDate(date));
    return { date: dates[0], error: `${text} could be ${formatList(dateTexts, 'or')}` };
  }
  const [date] = listCandidateDates(cell, DATE_ORDERS);
  if (date) return { date, error: `${text} isn’t in the same order as your other dates` };
  if (isOpenEnd(cell.text)) return { error: `The end date is ${text}` };
  if (isYearlessDate(cell.text)) return { error: `${text} has no year` };
  return { error: `${text} isn’t a date that Daybound can read` };
}

function resolveUndatedRow(row: DatedRow, error: string, layout: DateLayout): RowDates {
  const startYear = parsePartialDateYear(row.start.text);
  const visitYear = startYear ?? parsePartialDateYear(getValueCell(row, layout.columnMap.year));
  const isPartialDate = startYear || (visitYear && isMonthName(row.start.text));
  if (row.start.text !== '' && !isPartialDate)
    return { visitYear, issue: createIssue('error', error) };
  // Among dated rows, a row without a date may be a plan or a wish.
  if (!visitYear && layout.hasStartDates) return { issue: createIssue('error', 'No start date') };
  return { visitYear };
}

function resolveEndDate(row: DatedRow, startDate: CalendarDate, layout: DateLayout): ResolvedDate {
  if (row.end) return resolveDate(row.end, layout.orders);
  const nightText = getValueCell(row, layout.columnMap.nightCount);
  const text = nightText || getValueCell(row, layout.columnMap.dayCount);
  if (text === '') return {};
  const nightCount = parseNightCount(text, nightText ? 'night' : 'day');
  if (nightCount === null) return { error: `${quoteCell(text)} isn’t a number of days` };
  return { date: addDays(startDate, nightCount) };
}

/** A trip of over a year usually has a mistyped year, or a year that was read as the day. */
function findDurationIssue(row: DatedRow, range: DateRange): ImportIssue | undefined {
  const dayCount = getDurationDays(range);
  // The schema reports a duration over the limit.
  if (dayCount <= MAX_PLAUSIBLE_DURATION_DAYS || dayCount > TRIP_LIMITS.durationDays)
    return undefined;
  const canStartWithYear = ![null, range.startDate].includes(row.start.yearFirst);
  const message = `Did this trip last ${formatCount(dayCount, 'day')}?`;
  return createIssue(canStartWithYear ? 'error' : 'warning', message);
}

/** An export from which a date column was removed must leave that date of the trip as it is. */
function resolveSingleDate(
  row: DatedRow,
  { columnMap, orders, hasEndDates }: DateLayout,
): RowDates | null {
  const isEndOnly = !('startDate' in columnMap);
  const isStartOnly = !('endDate' in columnMap) && !hasEndDates && !row.end;
  const cell = isEndOnly ? row.end : isStartOnly && row.start;
  if (!cell) return null;
  const { date, error } = resolveDate(cell, orders);
  if (error) return { issue: createIssue('error', error) };
  return { range: isEndOnly ? { endDate: date } : { startDate: date } };
}

export function resolveRowDates(row: DatedRow, layout: DateLayout): RowDates {
  const isExported = isExportedRow(row, layout.columnMap);
  const singleDate = isExported && resolveSingleDate(row, layout);
  if (singleDate) return singleDate;

  const start = resolveDate(row.start, layout.orders);
  if (!start.date) return resolveUndatedRow(row, start.error ?? '', layout);

  const end = resolveEndDate(row, start.date, layout);
  const range = { startDate: start.date, endDate: end.date ?? start.date };
  const error = start.error ?? end.error;
  if (error) return { range, issue: createIssue('error', error) };
  if (row.inheritedYear) {
    return {
      range,
      issue: createIssue('warning', `No year: ${row.inheritedYear} taken from above`),
    };
  }
  if (!end.date && layout.hasEndDates) {
    return { range, issue: createIssue('warning', 'No end date: added as one day') };
  }
  return { range, issue: isExported ? undefined : findDurationIssue(row, range) };
}
