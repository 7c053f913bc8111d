import { compact } from 'es-toolkit';

import { mapInBatches, type BatchOptions } from '@/lib/batches';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { createEntryLimitError, IMPORT_LIMITS, type FileError } from '@/lib/imports/importLimits';
import {
  createParsedImport,
  createRefusedImport,
  type ParsedImport,
} from '@/lib/imports/parsedImport';

import { splitEvents } from './eventLines';
import { removeNestedEvents } from './nestedEvents';
import { readTravelEvent } from './travelEvent';

export interface ParsedCalendar extends ParsedImport {
  /** The events that are not travel, or that are part of a listed trip. */
  omittedEventCount: number;
}

const NO_EVENTS_ERROR: FileError = {
  title: 'This calendar has no events',
  description: 'Export the calendar that holds your trips, then choose that file.',
};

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
  const events = await mapInBatches(
    eventTexts,
    (eventText) => readTravelEvent(eventText, timeZone),
    options,
  );
  const candidates = removeNestedEvents(compact(events));
  return {
    ...(await createParsedImport(candidates, options.signal)),
    omittedEventCount: eventTexts.length - candidates.length,
  };
}
