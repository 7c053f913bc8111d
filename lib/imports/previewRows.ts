import type { TripContent } from '@/lib/trips/trip';

import type { RejectedEntry } from './rejectedEntry';

/** Trips of a file that share an outcome, such as "To add". */
export interface PreviewGroup {
  title: string;
  /** Explains the outcome, below the group's heading. */
  description?: string;
  trips: readonly TripContent[];
}

export type PreviewRow =
  | { type: 'heading'; title: string; description?: string; count: number }
  | { type: 'trip'; trip: TripContent }
  | { type: 'rejected'; entry: RejectedEntry };

function prependHeading(rows: PreviewRow[], title: string, description?: string): PreviewRow[] {
  if (rows.length === 0) return [];
  return [{ type: 'heading', title, description, count: rows.length }, ...rows];
}

/** Flattens a preview for a virtualised list. Rejected entries come first, so they are seen. */
export function buildPreviewRows(
  groups: readonly PreviewGroup[],
  rejectedEntries: readonly RejectedEntry[],
): PreviewRow[] {
  const rejectedRows = rejectedEntries.map((entry): PreviewRow => ({ type: 'rejected', entry }));
  const groupRows = groups.flatMap(({ title, description, trips }) => {
    const tripRows = trips.map((trip): PreviewRow => ({ type: 'trip', trip }));
    return prependHeading(tripRows, title, description);
  });
  return [...prependHeading(rejectedRows, 'Can’t be added'), ...groupRows];
}
