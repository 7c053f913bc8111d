import { compact, isEqual } from 'es-toolkit';

import { COUNTRIES, getCountry } from '@/lib/countries/countries';
import { findCountryByName, resolveLocation } from '@/lib/destinations/resolveLocation';
import type { ImportIssue } from '@/lib/imports/importCandidate';
import { TRIP_LIMITS, type AdditionalStop, type TripContent } from '@/lib/trips/trip';
import type { StopDestination } from '@/lib/trips/tripStops';

import { joinListCell, splitListCell } from './cells';
import { quoteCell } from './csvErrors';
import { parseDateCell, type DateOrder } from './dateCell';
import { resolveDate } from './rowDates';

interface StopContext {
  orders: readonly DateOrder[];
  /** The stops of an exported trip are read as written: no country or pin is inferred. */
  isExported: boolean;
}

const NAMES_WITH_COMMAS = COUNTRIES.map(({ name }) => name).filter((name) => name.includes(','));
const AT_SEA = 'At sea';
const ARRIVAL_SEPARATOR = ' from ';
const PIN_SUFFIX = /\((-?[\d.]+(?:e-\d+)?), ?(-?[\d.]+(?:e-\d+)?)\)$/;
const NO_PIN = { lat: null, lng: null };
/** Well above the longest stop that an export writes. */
const MAX_STOP_TEXT_LENGTH = 400;

function formatStop({ countryCode, location, lat, lng, arrivalDate }: AdditionalStop): string {
  const countryName = countryCode === null ? AT_SEA : getCountry(countryCode).name;
  const text = compact([location, countryName]).join(', ') + ARRIVAL_SEPARATOR + arrivalDate;
  return lat === null ? text : `${text} (${lat}, ${lng})`;
}

/** Returns text such as "Berlin, Germany from 2026-06-22 (52.52, 13.41) | At sea from 2026-06-26". */
export function formatStopsCell(stops: readonly AdditionalStop[]): string {
  return joinListCell(stops.map(formatStop));
}

function splitCountryName(text: string): { location: string; name: string } {
  const name =
    NAMES_WITH_COMMAS.find((countryName) => text.endsWith(countryName)) ??
    text.slice(text.lastIndexOf(',') + 1).trim();
  return {
    name,
    location: text
      .slice(0, text.length - name.length)
      .replace(/,\s*$/, '')
      .trim(),
  };
}

function parseDestination(text: string, isExported: boolean): StopDestination | null {
  const { location, name } = splitCountryName(text);
  if (name.toLowerCase() === AT_SEA.toLowerCase())
    return { countryCode: null, location, ...NO_PIN };
  const statedCode = findCountryByName(name)?.code;
  if (statedCode && isExported) return { countryCode: statedCode, location, ...NO_PIN };

  const resolution = resolveLocation({ location: text });
  if (resolution.status !== 'clear') return null;
  const { countryCode, destination } = resolution.match;
  const { lat, lng } = destination ?? NO_PIN;
  return { countryCode, location: countryCode === statedCode ? location : text, lat, lng };
}

function parseStop(text: string, { orders, isExported }: StopContext): AdditionalStop | null {
  const separatorIndex = text.lastIndexOf(ARRIVAL_SEPARATOR);
  if (separatorIndex === -1 || text.length > MAX_STOP_TEXT_LENGTH) return null;

  const destination = parseDestination(text.slice(0, separatorIndex).trim(), isExported);
  const arrivalText = text.slice(separatorIndex + ARRIVAL_SEPARATOR.length);
  const arrival = resolveDate(parseDateCell(arrivalText.replace(PIN_SUFFIX, '').trim()), orders);
  if (!destination || !arrival.date || arrival.error) return null;

  const pinMatch = PIN_SUFFIX.exec(arrivalText);
  const pin = pinMatch && { lat: Number(pinMatch[1]), lng: Number(pinMatch[2]) };
  return { ...destination, ...pin, arrivalDate: arrival.date };
}

/** `error` is shown in the interface. */
export function parseStopsCell(
  cell: string,
  context: StopContext,
): { stops: AdditionalStop[] } | { error: string } {
  const stops: AdditionalStop[] = [];
  // One stop over the limit is enough for the schema to report it.
  for (const text of splitListCell(cell).slice(0, TRIP_LIMITS.additionalStopCount + 1)) {
    const stop = parseStop(text, context);
    if (!stop) return { error: `write ${quoteCell(text)} like “Berlin, Germany from 22 Jun 2026”` };
    stops.push(stop);
  }
  return { stops };
}

/** The stored schema accepts any arrival date, so a mistyped one would otherwise be clamped unseen. */
export function findStopOrderIssue({
  startDate,
  endDate,
  additionalStops = [],
}: Partial<TripContent>): ImportIssue | undefined {
  if (additionalStops.length === 0) return undefined;
  const dates = compact([
    startDate,
    ...additionalStops.map(({ arrivalDate }) => arrivalDate),
    endDate,
  ]);
  if (isEqual(dates, [...dates].sort())) return undefined;
  return {
    subject: 'other',
    severity: 'warning',
    message: 'A stop is out of order, or outside the trip’s dates',
  };
}
