import { compact } from 'es-toolkit';

import { mapInBatches, type BatchOptions } from '@/lib/batches';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { createEntryLimitError, IMPORT_LIMITS, type FileError } from '@/lib/imports/importLimits';
import {
  createParsedImport,
  createRefusedImport,
  type ParsedImport,
} from '@/lib/imports/parsedImport';
import { sortByStartDate } from '@/lib/trips/sortTrips';

import { splitEvents } from './eventLines';
import { listHomePoints } from './homeAreas';
import { joinFlights, joinStays } from './joinedEvents';
import { removeNestedEvents } from './nestedEvents';
import { readTravelEvent, type TravelEvent } from './travelEvent';

export interface ParsedCalendar extends ParsedImport {
  /** The events that are not travel, or that are part of a listed trip. */
  omittedEventCount: number;
}

const NO_EVENTS_ERROR: FileError = {
  title: 'This calendar has no events',
  description: 'Export the calendar that holds your trips, then choose that file.',
};

/** On its own, one day at a hotel is as likely to be a wedding or a course. */
function isOneDayLodging({ type, startDate, endDate }: TravelEvent): boolean {
  return type === 'lodging' && startDate === endDate;
}

/** Returns one event for each possible trip, earliest first. */
function combineEvents(events: readonly TravelEvent[]): TravelEvent[] {
  const joinedEvents = joinStays(removeNestedEvents(events)).filter(
    (event) => !isOneDayLodging(event),
  );
  // Joined stays can contain an event that none of them contained alone.
  return sortByStartDate(joinFlights(removeNestedEvents(joinedEvents)));
}

/** Finds the trips in the text of an iCalendar file. Progress is counted in events. */
export async function parseTripIcs(
  text: string,
  options: BatchOptions = {},
): Promise<ParsedCalendar> {
  const eventTexts = splitEvents(text, IMPORT_LIMITS.entryCount);
  if (!eventTexts?.length) {
    const fileError = eventTexts ? NO_EVENTS_ERROR : createEntryLimitError('events');
    return { ...createRefusedImport(fileError), omittedEventCount: 0 };
  }

  const timeZone = getDeviceTimeZone();
  const homePoints = listHomePoints(eventTexts);
  const results = await mapInBatches(
    eventTexts,
    (eventText) => readTravelEvent(eventText, timeZone, homePoints),
    options,
  );
  const events = compact(results);
  const candidates = [
    ...combineEvents(events.filter((event) => event.type !== 'malformed')),
    ...events.filter((event) => event.type === 'malformed'),
  ].map(({ candidate }) => candidate);
  return {
    ...(await createParsedImport(candidates, options.signal)),
    omittedEventCount: eventTexts.length - candidates.length,
  };
}
