const EVENT_START = '\nBEGIN:VEVENT';
const EVENT_END = '\nEND:VEVENT';

/** In UTF-16 code units. A longer event is cut, which makes it malformed. */
const MAX_EVENT_LENGTH = 5_000_000;
/** An event with more lines is malformed. */
const MAX_LINE_COUNT = 10_000;
/** A longer property is cut, which leaves it over every trip limit. */
const MAX_PROPERTY_LENGTH = 100_000;

const FOLD = /\r?\n[ \t]/g;
const PROPERTY_NAME = /^[\w.-]+(?=[;:])/;
/** The name and parameters. The import needs no parameter, and ical.js misreads some quoted ones. */
const PROPERTY_PREFIX = /^[\w-]+(?:;[\w-]+=[^";:]*(?:"[^"]*"[^";:]*){0,20}){0,20}:/;
const APPLE_COORDINATES = /:geo:(-?[\d.]+),(-?[\d.]+)/;

const STANDARD_PROPERTY_NAMES = [
  'DESCRIPTION',
  'DTEND',
  'DTSTART',
  'DURATION',
  'GEO',
  'LOCATION',
  'SUMMARY',
  'UID',
];

/** The properties that the import uses, each with the text that replaces its `PROPERTY_PREFIX`. */
const NORMALIZED_PREFIXES = new Map([
  ...STANDARD_PROPERTY_NAMES.map((name) => [name, `${name}:`] as const),
  ['X-DAYBOUND-TRIP', 'X-DAYBOUND-TRIP;VALUE=TEXT:'],
]);

interface EventLines {
  /** The unfolded lines of the event's own properties that the import uses, without parameters. */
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
  const length = endIndex === -1 ? eventText.length : endIndex + EVENT_END.length;
  return eventText.slice(0, Math.min(length, MAX_EVENT_LENGTH)).replace(FOLD, '');
}

/** Skips attendees, attachments and alerts, so that a malformed one does not reject the event. */
export function selectEventLines(unfoldedText: string): EventLines {
  const lines: string[] = [];
  const wholeLines = unfoldedText.split(/\r?\n/, MAX_LINE_COUNT + 1);
  let isMalformed = !unfoldedText.endsWith(EVENT_END) || wholeLines.length > MAX_LINE_COUNT;
  let depth = 0;
  for (const wholeLine of wholeLines) {
    const line = wholeLine.slice(0, MAX_PROPERTY_LENGTH);
    const name = PROPERTY_NAME.exec(line)?.[0].toUpperCase() ?? '';
    if (name === 'BEGIN') depth += 1;
    if (name === 'END') depth -= 1;
    if (depth !== 0) continue;

    const normalizedPrefix = NORMALIZED_PREFIXES.get(name);
    if (name === 'X-APPLE-STRUCTURED-LOCATION') {
      const match = APPLE_COORDINATES.exec(line);
      if (match) lines.push(`GEO:${match[1]};${match[2]}`);
    } else if (normalizedPrefix) {
      if (PROPERTY_PREFIX.test(line)) lines.push(line.replace(PROPERTY_PREFIX, normalizedPrefix));
      else isMalformed = true;
    } else if (name === '' && line.trim() !== '') {
      isMalformed = true;
    }
  }
  return { lines, isMalformed };
}
