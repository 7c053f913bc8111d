import { compact, pickBy, unescape } from 'es-toolkit';

import { listNearbyCountryCodes } from '@/lib/destinations/nearbyCountries';
import { resolveLocation } from '@/lib/destinations/resolveLocation';
import type { ImportCandidate, ImportIssue } from '@/lib/imports/importCandidate';
import { convertResolution, removeCountryName } from '@/lib/imports/locationFields';
import { formatStopWithCountry } from '@/lib/trips/stopText';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { parseEventUid, parseTripJson, sanitizeEventText } from './exportedTrip';
import { resolveFlightDestination } from './flights';
import type { CalendarEvent } from './parseEvent';

/** Google Calendar writes descriptions in HTML. */
const HTML_LINE_BREAK = /<br ?\/?>|<\/(?:p|div|li)>/gi;
const HTML_TAG = /<\/?(?:a|b|i|u|p|em|strong|span|div|ul|ol|li|html-blob)(?: [^<>]*)?>/gi;

const FLIGHT_ISSUE: ImportIssue = {
  subject: 'dates',
  severity: 'error',
  message: 'Only a flight: set the dates of the trip',
};

const CORRUPT_EXPORT_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'warning',
  message: 'Its stops and other Daybound details couldn’t be read',
};

/** Returns the values that are not empty, because a candidate has only what its file gives. */
export function createTextFields(
  summary: string,
  location = '',
  notes = '',
): ImportCandidate['fields'] {
  return pickBy({ title: summary.replace(/\s+/g, ' '), location, notes }, (text) => text !== '');
}

/** Turns "The Inn, 1 High Street, Bray, Wicklow" into "Bray, Wicklow". */
function shortenAddress(address: string): string {
  const parts = address.split(', ').filter((part) => !/\d/.test(part));
  return parts.slice(-2).join(', ');
}

export function readEventFields({
  summary,
  location,
  description,
  point,
}: CalendarEvent): ImportCandidate {
  const resolution = resolveLocation({ location, title: summary, point });
  const match = resolution.status === 'clear' ? resolution.match : undefined;
  const { fields, issues } = convertResolution(resolution);

  // A postal address is too long for a trip card, so it moves to the notes and its town remains.
  const destinationName = match?.destination?.name;
  const shortLocation = removeCountryName(location, match?.countryCode);
  const isAddress = shortLocation.length > TRIP_LIMITS.locationLength || /\d/.test(shortLocation);
  const plainDescription = unescape(
    description.replace(HTML_LINE_BREAK, '\n').replace(HTML_TAG, ''),
  ).trim();
  const textFields = isAddress
    ? createTextFields(
        summary,
        destinationName ?? shortenAddress(shortLocation),
        compact([location, plainDescription]).join('\n\n'),
      )
    : createTextFields(summary, shortLocation || destinationName, plainDescription);
  // Some calendars swap the coordinates, so a point that is far from the country is not used.
  const isPointUsable = match && point && listNearbyCountryCodes(point).includes(match.countryCode);
  return { fields: { ...textFields, ...fields, ...(isPointUsable && point) }, issues };
}

export function readFlightFields({ summary }: CalendarEvent): ImportCandidate {
  const resolution = resolveFlightDestination(summary);
  const destination = resolution.status === 'clear' ? resolution.match.destination : null;
  const { fields, issues } = convertResolution(resolution);
  return {
    fields: { ...createTextFields(summary, destination?.name), ...fields },
    issues: [...issues, FLIGHT_ISSUE],
  };
}

/** Reads an event that Daybound exported. A title or location edited in a calendar app is kept. */
export function readExportedFields(event: CalendarEvent): ImportCandidate {
  const content = parseTripJson(event.tripJson);
  if (!content) {
    const { fields, issues } = readEventFields(event);
    return { fields, issues: [...issues, CORRUPT_EXPORT_ISSUE] };
  }

  const { countryCode, location, lat, lng, ...otherFields } = content;
  const isLocationEdited = event.location !== sanitizeEventText(formatStopWithCountry(content));
  const isTitleEdited = event.summary !== sanitizeEventText(content.title);
  const { fields, issues } = isLocationEdited
    ? readEventFields({ ...event, summary: '', description: '', point: undefined })
    : { fields: { countryCode, location, lat, lng }, issues: [] };
  return {
    fields: { ...fields, ...otherFields, ...(isTitleEdited && createTextFields(event.summary)) },
    issues,
    sourceId: parseEventUid(event.uid),
  };
}
