import fc from 'fast-check';

import { IMPORT_LIMITS } from '@/lib/imports/importLimits';
import { tripContentSchema } from '@/lib/trips/trip';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import {
  createAllDayEvent,
  createCalendarText,
  createTimedEvent,
  parseEvents,
} from '@/tests/support/ics';

import { parseTripIcs } from '../parseTripIcs';

const PERU = createAllDayEvent('Peru', '20240301', '20240309');
const JAPAN = createAllDayEvent('Japan', '20240501', '20240509');
const ITALY = createAllDayEvent('Italy', '20240701', '20240709');
const MEETING = createTimedEvent('Meeting', '20240102T090000Z', '20240102T100000Z');

describe('a malformed event', () => {
  it.each([
    ['a line that is not a property', [...JAPAN, 'stray text']],
    ['an unclosed quotation mark', [...JAPAN, 'LOCATION;ALTREP="x:Kyoto']],
    ['too many parameters', [...JAPAN, `LOCATION${';A=B'.repeat(10_000)}:Kyoto`]],
    ['too much text', [...JAPAN, `ATTACH:${'x'.repeat(5_000_000)}`]],
    ['no start', ['SUMMARY:Japan']],
    ['text for a date', createAllDayEvent('Japan', 'soon', '20240509')],
    ['a day that does not exist', createAllDayEvent('Japan', '20240231', '20240309')],
    ['an end before its start', createAllDayEvent('Japan', '20240509', '20240501')],
    ['an invalid duration', ['SUMMARY:Japan', 'DTSTART:20240501T090000Z', 'DURATION:long']],
    [
      'an enormous duration',
      ['SUMMARY:Japan', 'DTSTART:20240501T090000Z', 'DURATION:P999999999999D'],
    ],
  ])('with %s is reported, and the others import', async (_, event) => {
    const { trips, candidates } = await parseEvents(PERU, event, ITALY);

    expect(trips).toMatchObject([{ countryCode: 'PE' }, { countryCode: 'IT' }]);
    expect(candidates.at(-1)).toMatchObject({
      fields: { title: 'Japan' },
      issues: [{ severity: 'error', message: expect.stringContaining('couldn’t be read') }],
    });
  });

  it('is reported when the file ends inside it', async () => {
    const text = createCalendarText([PERU, JAPAN]);

    const { candidates } = await parseTripIcs(text.slice(0, text.lastIndexOf('END:VEVENT')));

    expect(candidates).toMatchObject([{ issues: [] }, { issues: [{ severity: 'error' }] }]);
  });
});

describe('parseTripIcs', () => {
  it('ignores the recurrence rule of a time zone that follows an event', async () => {
    const timeZone = 'BEGIN:VTIMEZONE\r\nRRULE:FREQ=YEARLY\r\nEND:VTIMEZONE\r\n';
    const text = createCalendarText([PERU]).replace('END:VCALENDAR', `${timeZone}END:VCALENDAR`);

    expect((await parseTripIcs(text)).trips).toHaveLength(1);
  });

  it('reads folded lines that end in a bare line feed', async () => {
    const text = createCalendarText([PERU]).replaceAll('\r', '').replace('Peru', 'Pe\n\tru');

    expect((await parseTripIcs(text)).trips).toMatchObject([{ title: 'Peru' }]);
  });

  it('reads a property whose parameter is a list of quoted values', async () => {
    const { trips } = await parseEvents([...PERU, 'LOCATION;X-LABELS="a;b","c:d":Cusco']);

    expect(trips).toMatchObject([{ location: 'Cusco' }]);
  });

  it('imports a trip whose description is over the limit, with a warning', async () => {
    expect(await parseEvents([...PERU, `DESCRIPTION:${'x'.repeat(1_000_000)}`])).toMatchObject({
      trips: [{ notes: '' }],
      candidates: [{ issues: [{ severity: 'warning' }] }],
    });
  });

  it('refuses a calendar without events', async () => {
    expect((await parseEvents()).fileError.title).toBe('This calendar has no events');
  });

  it('refuses a calendar over the event limit', async () => {
    const { fileError } = await parseTripIcs('\nBEGIN:VEVENT'.repeat(IMPORT_LIMITS.entryCount + 1));

    expect(fileError.description).toContain('100,000 events');
  });

  it('reports progress before it finishes', async () => {
    const onProgress = jest.fn();

    await parseTripIcs(createCalendarText(Array(2000).fill(MEETING)), { onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(2000, 2000);
  });

  it('rejects when it is cancelled', async () => {
    const controller = new AbortController();

    const result = parseTripIcs(createCalendarText(Array(2000).fill(MEETING)), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(/aborted/);
  });

  it('returns only valid trips for corrupt text', async () => {
    const text = createCalendarText([
      [...PERU, 'LOCATION;LANGUAGE=en:Lima\\, Peru', 'GEO:-12.04;-77.03', 'X-DAYBOUND-TRIP:{}'],
      ['SUMMARY:Japan', 'DTSTART:20240501T090000Z', 'DURATION:P8D'],
      createTimedEvent('SK810 LHR to OSL', '20240601T090000Z', '20240601T120000Z'),
    ]);
    const insertion = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        '\n',
        ';',
        ':',
        '"',
        '\\',
        '9',
        ';VALUE=RECUR',
        ';VALUE=PERIOD',
        '\nEND:VEVENT\n',
        '\nBEGIN:VEVENT\n',
      ),
    );
    const edits = fc.array(fc.tuple(fc.nat(text.length), fc.nat(12), insertion), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(edits, async (splices) => {
        const corruptText = splices.reduce(
          (result, [index, length, inserted]) =>
            result.slice(0, index) + inserted + result.slice(index + length),
          text,
        );

        const { trips } = await parseTripIcs(corruptText);

        expect(trips.filter((trip) => !tripContentSchema.safeParse(trip).success)).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });
});
