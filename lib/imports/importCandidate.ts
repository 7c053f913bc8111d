import { omit, uniqBy } from 'es-toolkit';
import type { z } from 'zod';

import { toDateRange } from '@/lib/dates/rangeSelection';
import type { LatLng } from '@/lib/destinations/latLng';
import type { TripContent } from '@/lib/trips/trip';
import {
  listGroupFields,
  TRIP_FIELDS,
  type TripField,
  type TripFieldGroup,
} from '@/lib/trips/tripFields';
import { createEmptyTripContent, tripInputSchema } from '@/lib/trips/tripInput';

export type CountryChoice = Pick<TripContent, 'countryCode' | 'lat' | 'lng'>;

export interface ImportIssue {
  /**
   * Setting a candidate's country or dates in the preview clears the issues with that subject.
   * Setting either clears a 'confirmation'.
   */
  subject: 'country' | 'dates' | 'confirmation' | 'other';
  /**
   * In the preview, 'info' is a note on a row that is ready, 'warning' lists the row for review,
   * and 'error' also deselects it.
   */
  severity: 'info' | 'warning' | 'error';
  /** Shown in the interface. */
  message: string;
  /** The countries to suggest. */
  choices?: CountryChoice[];
}

/** One entry of a file. With a country and no dates, it is offered as a visited country. */
export interface ImportCandidate {
  /** Only the values that the file gives. Without `sourceId`, it has both dates or neither. */
  fields: Partial<TripContent>;
  issues: ImportIssue[];
  /** The row as a spreadsheet numbers it. */
  rowNumber?: number;
  /** The id of the trip that the entry was exported from. */
  sourceId?: string;
  /** The year of an entry that has no full date. */
  visitYear?: number;
}

/** Supplies the required fields that a candidate lacks, so that the others can be validated. */
const PLACEHOLDER_CONTENT: TripContent = {
  ...createEmptyTripContent('2000-01-01', 0),
  title: 'Placeholder',
  countryCode: 'AQ',
};

/** The groups that hold free text. Omitting one is a warning. */
const TEXT_GROUPS: readonly TripFieldGroup[] = [
  'title',
  'location',
  'additionalStops',
  'notes',
  'highlights',
];

export function getStatedPoint({ lat, lng }: ImportCandidate['fields']): LatLng | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

export function hasError(issues: readonly ImportIssue[]): boolean {
  return issues.some(({ severity }) => severity === 'error');
}

/** Deselects a candidate that is complete, but may not be a trip of the user's. */
export function createConfirmationIssue(message: string): ImportIssue {
  return { subject: 'confirmation', severity: 'error', message };
}

/** `reason` is shown in the interface. */
export function createOmissionIssue(field: TripField, reason: string): ImportIssue {
  const { group, label } = TRIP_FIELDS[field];
  return {
    subject: 'other',
    severity: TEXT_GROUPS.includes(group) ? 'warning' : 'info',
    message: `${group === 'country' ? 'Pin' : label} left out: ${reason}`,
  };
}

function getIssueField({ path }: z.core.$ZodIssue): TripField {
  return path[0] as TripField;
}

function convertSchemaIssue(issue: z.core.$ZodIssue): ImportIssue {
  const field = getIssueField(issue);
  if (TRIP_FIELDS[field].group === 'dates') {
    return { subject: 'dates', severity: 'error', message: issue.message };
  }
  // The schema's messages for a format are editor prompts, such as "Choose a colour".
  const reason = issue.code === 'invalid_format' ? 'Not recognised' : issue.message;
  return createOmissionIssue(field, reason.charAt(0).toLowerCase() + reason.slice(1));
}

/**
 * Returns `candidate` without the field groups that the editor would refuse, and with an issue for
 * each. A parser passes every candidate through this function.
 */
export function removeInvalidFields(candidate: ImportCandidate): ImportCandidate {
  const { error } = tripInputSchema.safeParse({
    ...PLACEHOLDER_CONTENT,
    ...candidate.fields,
    ...toDateRange(candidate.fields),
  });
  if (!error) return candidate;

  const getGroup = (issue: z.core.$ZodIssue): TripFieldGroup =>
    TRIP_FIELDS[getIssueField(issue)].group;
  const schemaIssues = uniqBy(error.issues, getGroup);
  const fields: Partial<TripContent> = omit(
    candidate.fields,
    listGroupFields(schemaIssues.map(getGroup)),
  );
  const { startDate } = candidate.fields;
  // The start date is kept, so that the user has only the end date to correct.
  const hasInvalidEndOnly = schemaIssues.some((issue) => getIssueField(issue) === 'endDate');
  // An invalid field hides the rules that compare fields, so the remainder is validated again.
  return removeInvalidFields({
    ...candidate,
    fields: hasInvalidEndOnly && startDate ? { ...fields, startDate, endDate: startDate } : fields,
    issues: [...candidate.issues, ...schemaIssues.map(convertSchemaIssue)],
  });
}
