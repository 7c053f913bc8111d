import { range } from 'es-toolkit';

import { addDays } from '@/lib/dates/calendarDate';
import { createAllDayEvent, createTimedEvent, parseEvents } from '@/tests/support/ics';

function createStay(town, start, end, ...lines) {
  return createAllDayEvent('Stay at the inn', start, end, `LOCATION:${town}`, ...lines);
}

/** The flight lasts an hour. */
function createFlight(summary, date, hour = 10, ...lines) {
  return createTimedEvent(summary, `${date}T${hour}0000`, `${date}T${hour + 1}0000`, ...lines);
}

describe('hotel stays', () => {
  const TOKYO_STAY = createStay('Tokyo', '20240301', '20240305', 'DESCRIPTION:Booking 123');

  it('give one trip with stops if they are consecutive', async () => {
    const { trips } = await parseEvents(createStay('Seoul', '20240304', '20240308'), TOKYO_STAY);

    expect(trips).toMatchObject([
      {
        title: 'Japan and South Korea',
        location: 'Tokyo',
        startDate: '2024-03-01',
        endDate: '2024-03-07',
        additionalStops: [{ countryCode: 'KR', location: 'Seoul', arrivalDate: '2024-03-04' }],
      },
    ]);
  });

  it('include a night that is written as a one-day event', async () => {
    const { trips } = await parseEvents(TOKYO_STAY, createStay('Kyoto', '20240305', '20240306'));

    expect(trips).toMatchObject([{ additionalStops: [{ location: 'Kyoto' }] }]);
  });

  it('keep their summaries and descriptions in the notes', async () => {
    const { trips } = await parseEvents(TOKYO_STAY, createStay('Kyoto', '20240304', '20240308'));

    expect(trips[0].notes).toBe(
      '1 Mar 2024: Stay at the inn\nBooking 123\n\n4 Mar 2024: Stay at the inn',
    );
  });

  it('report descriptions that do not fit the notes together', async () => {
    const stay = createStay('Kyoto', '20240304', '20240308', `DESCRIPTION:${'x'.repeat(2000)}`);

    const { candidates } = await parseEvents(TOKYO_STAY, stay);

    expect(candidates).toMatchObject([{ issues: [{ severity: 'warning' }] }]);
  });

  it('give two trips if a whole day separates them', async () => {
    const { trips } = await parseEvents(TOKYO_STAY, createStay('Kyoto', '20240306', '20240308'));

    expect(trips).toHaveLength(2);
  });

  it('start another trip at the limit of stops', async () => {
    const formatDay = (index) => addDays('2024-03-01', index).replaceAll('-', '');
    const stays = range(52).map((index) =>
      createStay(index % 2 ? 'Kyoto' : 'Tokyo', formatDay(index), formatDay(index + 2)),
    );

    const { trips } = await parseEvents(...stays);

    expect(trips.map(({ additionalStops }) => additionalStops.length)).toEqual([49, 1]);
  });
});

describe('flights that return to their origin', () => {
  it.each([
    ['SK810 LHR to OSL', 'SK811 OSL to LGW', ''],
    ['Flight 810 LHR/OSL', 'Flight 811 OSL/LHR', ''],
    ['Flight: London --> Oslo', 'Flight: Oslo --> London', ''],
    ['Flight to Oslo', 'Flight to London', 'London LHR'],
  ])('give one unselected trip for %p and %p', async (outboundSummary, returnSummary, location) => {
    const result = await parseEvents(
      createFlight(outboundSummary, '20240301', 10, `LOCATION:${location}`),
      createFlight(returnSummary, '20240306'),
    );

    expect(result).toMatchObject({
      trips: [],
      candidates: [
        { fields: { countryCode: 'NO', startDate: '2024-03-01', endDate: '2024-03-06' } },
      ],
    });
  });

  it('do not stop at a connection', async () => {
    const { candidates } = await parseEvents(
      createFlight('MAN to AMS', '20240301', 10),
      createFlight('AMS to LIM', '20240301', 14),
      createFlight('LIM to AMS', '20240315', 10),
      createFlight('AMS to MAN', '20240315', 14),
    );

    expect(candidates).toMatchObject([{ fields: { countryCode: 'PE', additionalStops: [] } }]);
  });

  it('stop at each destination on the way', async () => {
    const { candidates } = await parseEvents(
      createFlight('LHR to OSL', '20240301'),
      createFlight('OSL to HEL', '20240304'),
      createFlight('HEL to LHR', '20240308'),
    );

    expect(candidates[0].fields.additionalStops).toMatchObject([
      { countryCode: 'FI', arrivalDate: '2024-03-04' },
    ]);
  });

  it('stay apart after 90 days', async () => {
    const { candidates } = await parseEvents(
      createFlight('LHR to OSL', '20240301'),
      createFlight('OSL to LHR', '20240701'),
    );

    expect(candidates).toHaveLength(2);
  });

  it('stay apart if the time between them is spent at home', async () => {
    const appointments = range(1, 7).map((month) =>
      createTimedEvent(
        'Gym',
        `20230${month}01T120000`,
        `20230${month}01T130000`,
        'LOCATION:London',
      ),
    );

    const { candidates } = await parseEvents(
      ...appointments,
      createFlight('OSL to LHR', '20240301'),
      createFlight('LHR to OSL', '20240320'),
    );

    expect(candidates).toHaveLength(2);
  });
});
