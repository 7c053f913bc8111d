import { parseTripIcs } from '@/lib/ics/parseTripIcs';

/** Each event is a list of content lines. */
export function createCalendarText(events) {
  const lines = events.flatMap((event) => ['BEGIN:VEVENT', ...event, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** `end` is exclusive, as in iCalendar. */
export function createAllDayEvent(summary, start, end, ...lines) {
  return [`SUMMARY:${summary}`, `DTSTART;VALUE=DATE:${start}`, `DTEND;VALUE=DATE:${end}`, ...lines];
}

export function createTimedEvent(summary, start, end, ...lines) {
  return [`SUMMARY:${summary}`, `DTSTART:${start}`, `DTEND:${end}`, ...lines];
}

export function parseEvents(...events) {
  return parseTripIcs(createCalendarText(events));
}
