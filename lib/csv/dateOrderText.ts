import { formatDate } from '@/lib/dates/formatDate';

import type { DateCell, DateOrder } from './dateCell';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

/** Returns "3 April 2023", or null if `cell` is invalid in `order`. */
export function formatDateInOrder(cell: DateCell, order: DateOrder): string | null {
  const date = cell[order];
  return date && formatDate(date, 'D MMMM YYYY');
}

/** Returns "03/04/23 is 3 April 2023". */
export function describeDateOrder(example: DateCell, order: DateOrder): string {
  return `${example.text} is ${formatDateInOrder(example, order) ?? 'not a date'}`;
}
