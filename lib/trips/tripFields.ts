import { uniq } from 'es-toolkit';

import type { TripContent } from './trip';

/**
 * Every field that the user enters. The fields of one `group` are valid only in combination, so
 * they are saved and merged together. `label` is shown in the interface.
 */
export const TRIP_FIELDS = {
  title: { group: 'title', label: 'Title' },
  countryCode: { group: 'country', label: 'Country' },
  lat: { group: 'country', label: 'Latitude' },
  lng: { group: 'country', label: 'Longitude' },
  location: { group: 'location', label: 'Location' },
  emoji: { group: 'emoji', label: 'Emoji' },
  color: { group: 'color', label: 'Colour' },
  startDate: { group: 'dates', label: 'Start date' },
  endDate: { group: 'dates', label: 'End date' },
  departureTime: { group: 'departureTime', label: 'Departure time' },
  additionalStops: { group: 'additionalStops', label: 'Stops' },
  notes: { group: 'notes', label: 'Notes' },
  highlights: { group: 'highlights', label: 'Highlights' },
} as const satisfies Record<keyof TripContent, { group: string; label: string }>;

export type TripField = keyof typeof TRIP_FIELDS;
export type TripFieldGroup = (typeof TRIP_FIELDS)[TripField]['group'];

export const TRIP_FIELD_NAMES = Object.keys(TRIP_FIELDS) as TripField[];
export const TRIP_FIELD_GROUPS = uniq(Object.values(TRIP_FIELDS).map(({ group }) => group));

export function listGroupFields(groups: readonly string[]): TripField[] {
  return TRIP_FIELD_NAMES.filter((field) => groups.includes(TRIP_FIELDS[field].group));
}
