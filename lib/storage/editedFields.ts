import { isEqual, pick } from 'es-toolkit';

import type { TripContent } from '@/lib/trips/trip';

/** The fields of a group are valid only in combination, so they are saved together. */
const FIELD_GROUPS: (keyof TripContent)[][] = [
  ['title'],
  ['countryCode', 'lat', 'lng'],
  ['location'],
  ['emoji'],
  ['color'],
  ['startDate', 'endDate'],
  ['notes'],
  ['highlights'],
];

/** Returns the field groups of `content` that differ from `initialContent`. */
export function getEditedFields(
  initialContent: TripContent,
  content: TripContent,
): Partial<TripContent> {
  const editedGroups = FIELD_GROUPS.filter((group) =>
    group.some((field) => !isEqual(initialContent[field], content[field])),
  );
  return pick(content, editedGroups.flat());
}
