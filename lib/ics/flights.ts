import { findAirportDestination, type Destination } from '@/lib/destinations/destinations';
import type { LatLng } from '@/lib/destinations/latLng';
import { UNKNOWN_LOCATION, type LocationResolution } from '@/lib/destinations/locationResolution';
import { resolveLocation } from '@/lib/destinations/resolveLocation';

import type { CalendarEvent } from './parseEvent';

/** Covers the airports that serve one town. */
export const AIRPORT_AREA_DEGREES = 0.7;

/** "Flight to Oslo" and "Flight: SK 810", but not "Book flights" or "Flight simulator". */
const FLIGHT_PHRASE =
  /\b(?:flight|flug|vlucht)\b.{0,40}?(?:\b(?:to|from|nach|naar)\b|[\d→>])|\b(?:fly to|flying to|vuelo a|volo per) /i;
/** "LHR to OSL", "LHR-OSL" or "LHR → OSL". */
const AIRPORT_ROUTE = /\b([A-Z]{3}) ?(?:to|->|[-–—→>/]|✈\uFE0F?) ?([A-Z]{3})\b/;
/** "AY 123 Helsinki to London" or "✈ Helsinki → London". */
const NUMBERED_ROUTE = /^(?:✈|[A-Z][A-Z\d] ?\d{1,4} [A-Z]).{0,40}?(?: to |→ ?)\p{Lu}/u;

const ORIGIN_NAME = /(?:\bfrom|[:\d]) (?!from )(\D{1,40}?)(?: to | ?-*[→>]|$)/;
const BEFORE_DESTINATION = /^.*(?: (?:to|nach|naar|a|per) |[→>])/i;
const AFTER_DESTINATION = / (?:from|via|with|at|on|[-–—•·|]) .*/;
const PARENTHESIS = /\(.*/;
/** Excludes an airline code before a flight number, and two countries' abbreviations. */
const AIRPORT_CODE = /\b(?!USA|UAE)[A-Z]{3}\b(?! ?\d)/;
const FLIGHT_NUMBER = /\b[A-Z][A-Z\d]{1,2} ?\d{1,4}\b/g;

function findRouteDestination(summary: string): Destination | undefined {
  const [, originCode, destinationCode] = AIRPORT_ROUTE.exec(summary) ?? [];
  if (!originCode || !destinationCode) return undefined;
  return findAirportDestination(originCode) && findAirportDestination(destinationCode);
}

export function isFlight(summary: string): boolean {
  return (
    FLIGHT_PHRASE.test(summary) ||
    NUMBERED_ROUTE.test(summary) ||
    findRouteDestination(summary) !== undefined
  );
}

function resolveDestination(destination: Destination): LocationResolution {
  return { status: 'clear', match: { countryCode: destination.countryCode, destination } };
}

/** Reads only `summary`, because the location of a flight event is its airport of departure. */
export function resolveFlightDestination(summary: string): LocationResolution {
  const routeDestination = findRouteDestination(summary);
  if (routeDestination) return resolveDestination(routeDestination);
  if (!BEFORE_DESTINATION.test(summary)) return UNKNOWN_LOCATION;

  const text = summary.replace(BEFORE_DESTINATION, '').replace(AFTER_DESTINATION, '');
  const name = text
    .replace(PARENTHESIS, '')
    .replace(FLIGHT_NUMBER, '')
    .replace(AIRPORT_CODE, '')
    .trim();
  const destination = findAirportDestination(AIRPORT_CODE.exec(text)?.[0] ?? '');
  // In "Oslo (KLM)" the code is not that of the named destination.
  return destination && (name === '' || name.includes(destination.name))
    ? resolveDestination(destination)
    : resolveLocation({ location: name });
}

/** Returns the likeliest point of departure. It serves only to find the return flight. */
export function findFlightOrigin({ summary, location, point }: CalendarEvent): LatLng | undefined {
  const code = AIRPORT_ROUTE.exec(summary)?.[1] ?? AIRPORT_CODE.exec(location)?.[0] ?? '';
  const knownOrigin = findAirportDestination(code) ?? point;
  if (knownOrigin) return knownOrigin;

  const resolution = resolveLocation({ location: ORIGIN_NAME.exec(summary)?.[1] ?? location });
  if (resolution.status === 'unknown') return undefined;
  const match = resolution.status === 'clear' ? resolution.match : resolution.choices[0];
  return match?.destination ?? undefined;
}
