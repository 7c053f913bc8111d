import { compact } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange, formatSpokenDateRange } from '@/lib/dates/formatDate';
import { toDateRange } from '@/lib/dates/rangeSelection';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import { formatCount, formatCountryCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';
import { FIELD_GROUP_TEXT } from '@/lib/trips/fieldGroupText';
import { formatDuration } from '@/lib/trips/tripText';

import type { ImportCounts } from './importPlan';
import { getItemFields, listRelevantIssues, type PreviewItem } from './previewItem';

export interface ItemText {
  title: string;
  /** Where and when, as far as they are known. */
  summary: string;
  /** What the user should know before importing the item. */
  remarks: string[];
  /** All of the above, for a screen reader. */
  spokenText: string;
}

function describeAction({ action, candidate, group }: PreviewItem): string | undefined {
  switch (action.type) {
    case 'addTrip':
      if (action.isRepeated) return 'In this file twice';
      if (!action.duplicateTitle || action.duplicateTitle === action.content.title)
        return undefined;
      return `Same dates as ${action.duplicateTitle}`;
    case 'updateTrip': {
      const groups = TRIP_GROUPING.listDifferentGroups(action.trip, action.content);
      const labels = groups.map((name) => FIELD_GROUP_TEXT[name].label.toLowerCase());
      return `Updates your trip’s ${formatList(labels)}`;
    }
    case 'markVisited':
      if (group === 'existing') return 'Already marked as visited';
      return action.isFuture ? `${action.year} is still to come` : undefined;
    case 'none':
      return candidate.issues.some(({ subject }) => subject === 'country')
        ? undefined
        : 'Which country?';
  }
}

export function getItemText(item: PreviewItem, today: CalendarDate): ItemText {
  const { action, candidate, group } = item;
  const fields = getItemFields(item);
  const { location, countryCode } = fields;
  const country = countryCode ? getCountry(countryCode) : undefined;
  const isVisit = action.type === 'markVisited';
  const name = fields.title || location || country?.name;
  const rowLabel = group === 'needsReview' && candidate.rowNumber && `Row ${candidate.rowNumber}`;
  const title = compact([rowLabel, name]).join(': ') || 'Untitled';

  const range = toDateRange(fields);
  const visitText = isVisit && compact(['Visited country', action.year]).join(', ');
  const destination = [!isVisit && location, country?.name].find((text) => text && text !== name);
  const stopsText =
    fields.additionalStops?.length && formatCount(fields.additionalStops.length + 1, 'stop');
  const details = compact([
    stopsText || destination,
    range ? formatDateRange(range, today) : visitText,
  ]);
  const summary = compact([country?.flag, details.join(' · ')]).join(' ');
  const remarks = compact([
    describeAction(item),
    ...listRelevantIssues(candidate, action).map(({ message }) => message),
  ]);
  const spokenDates = range
    ? [formatSpokenDateRange(range, today), formatDuration(range)]
    : [visitText];
  const spokenText = compact([title, country?.name, stopsText, ...spokenDates, ...remarks]).join(
    ', ',
  );
  return { title, summary, remarks, spokenText };
}

/** Returns "22 trips", or "3 trips, 1 update and 2 countries". */
export function formatImportCounts(counts: ImportCounts): string {
  const { additionCount, updateCount, countryCount } = counts;
  return formatList(
    compact([
      additionCount && formatCount(additionCount, 'trip'),
      updateCount && formatCount(updateCount, 'update'),
      countryCount && formatCountryCount(countryCount),
    ]),
  );
}

export function describeImportResult(counts: ImportCounts, skippedUpdateCount: number): string {
  const { additionCount, updateCount, countryCount } = counts;
  const changes = compact([
    additionCount && `added ${formatCount(additionCount, 'trip')}`,
    updateCount && `updated ${formatCount(updateCount, 'trip')}`,
    countryCount && `marked ${formatCountryCount(countryCount)} as visited`,
  ]);
  return compact([
    changes.length && `Daybound ${formatList(changes)}.`,
    skippedUpdateCount &&
      `It couldn’t update ${formatCount(skippedUpdateCount, 'trip')} that you’ve deleted, or changed in a newer Daybound.`,
  ]).join(' ');
}

export function describeUndoResult(keptTripCount: number): string {
  return keptTripCount === 0
    ? 'Your trips and countries are as they were before.'
    : `Daybound kept ${formatCount(keptTripCount, 'trip')} that you’ve edited since. The rest is as it was before.`;
}
