const EVENT_START = '\nBEGIN:VEVENT';
const EVENT_END = '\nEND:VEVENT';

/** In UTF-16 code units. A longer property is cut, which leaves it over every trip limit. */
const MAX_PROPERTY_LENGTH = 100_000;

const FOLD = /\r?\n[ \t]/g;
const PROPERTY_NAME = /^[\w.-]+(?=[;:])/;
/** ical.js takes quadratic time in the number of parameters, so this bounds it. */
const PROPERTY_HEAD = /^[\w-]+(?:;[\w-]+=(?:"[^"]*"|[^";:]*)){0,20}:/;
const APPLE_COORDINATES = /:geo:(-?[\d.]+),(-?[\d.]+)/;

const USED_PROPERTY_NAMES = new Set([
  'DESCRIPTION',
  'DTEND',
  'DTSTART',
  'DURATION',
  'GEO',
  'LOCATION',
  'SUMMARY',
  'UID',
  'X-DAYBOUND-TRIP',
]);

export interface EventLines {
  /** The unfolded lines of the event's own properties that the import uses. */
  lines: string[];
  /** Whether the event has no end, or a line that is not a property. */
  isMalformed: boolean;
}

/** Returns the text from the start of each VEVENT to the next; null if there are over `maxCount`. */
export function splitEvents(text: string, maxCount: number): string[] | null {
  const eventTexts = text.split(EVENT_START, maxCount + 2).slice(1);
  return eventTexts.length > maxCount ? null : eventTexts;
}

/** Removes what follows the end of the event, such as a time zone definition, and joins folded lines. */
export function unfoldEvent(eventText: string): string {
  const endIndex = eventText.indexOf(EVENT_END);
  return (endIndex === -1 ? eventText : eventText.slice(0, endIndex + EVENT_END.length)).replace(
    FOLD,
    '',
  );
}

/** Skips attendees, attachments and alerts, so that a fault in one of them cannot cost a trip. */
export function selectEventLines(unfoldedText: string): EventLines {
  const lines: string[] = [];
  let isMalformed = !unfoldedText.endsWith(EVENT_END);
  let depth = 0;
  for (const line of unfoldedText.split(/\r?\n/)) {
    const name = PROPERTY_NAME.exec(line)?.[0].toUpperCase();
    if (name === undefined) isMalformed ||= line.trim() !== '';
    else if (name === 'BEGIN') depth += 1;
    else if (name === 'END') depth -= 1;
    else if (depth === 0 && USED_PROPERTY_NAMES.has(name)) {
      if (PROPERTY_HEAD.test(line)) lines.push(line.slice(0, MAX_PROPERTY_LENGTH));
      else isMalformed = true;
    } else if (depth === 0 && name === 'X-APPLE-STRUCTURED-LOCATION') {
      const match = APPLE_COORDINATES.exec(line);
      if (match) lines.push(`GEO:${match[1]};${match[2]}`);
    }
  }
  return { lines, isMalformed };
}
