import { range } from 'es-toolkit';

import { createAllDayEvent, createTimedEvent, parseEvents } from '@/tests/support/ics';
import { setTimeZone } from '@/tests/support/timeZone';

const IN_LIMA = 'LOCATION:Lima\\, Peru';

function createWeekEvent(summary, ...lines) {
  return createAllDayEvent(summary, '20240301', '20240309', ...lines);
}

afterEach(() => setTimeZone('UTC'));

describe('the destination', () => {
  it('comes from the location of an all-day event', async () => {
    const { trips } = await parseEvents(createWeekEvent('Away', IN_LIMA));

    expect(trips).toMatchObject([
      {
        title: 'Away',
        countryCode: 'PE',
        location: 'Lima',
        startDate: '2024-03-01',
        endDate: '2024-03-08',
      },
    ]);
  });

  it.each([
    ['without GEO', [], 38.58],
    ['with GEO', ['GEO:38.5767;-121.4934'], 38.5767],
    ['with GEO far out at sea', ['GEO:-38.5767;-121.4934'], 38.58],
    [
      'with Apple’s coordinates',
      ['X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE=Capitol:geo:38.5767,-121.4934'],
      38.5767,
    ],
  ])('is the US for "Sacramento, CA" %s', async (_, lines, expectedLat) => {
    const { trips } = await parseEvents(
      createAllDayEvent('Away', '20240301', '20240304', 'LOCATION:Sacramento\\, CA', ...lines),
    );

    expect(trips).toMatchObject([{ countryCode: 'US', lat: expectedLat }]);
  });

  it('comes from the summary when there is no location', async () => {
    const { trips } = await parseEvents(createWeekEvent('Holiday in Portugal'));

    expect(trips).toMatchObject([{ countryCode: 'PT' }]);
  });

  it('is the town of a postal address, which moves to the notes', async () => {
    const { trips } = await parseEvents(
      createWeekEvent(
        'Stay at Hotel Aurora',
        'LOCATION:Esimerkkitie 1\\, 96200 Rovaniemi\\, Finland',
      ),
    );

    expect(trips).toMatchObject([
      {
        countryCode: 'FI',
        location: 'Rovaniemi',
        notes: 'Esimerkkitie 1, 96200 Rovaniemi, Finland',
      },
    ]);
  });

  it('is the end of a postal address whose town is unknown', async () => {
    const { trips } = await parseEvents(
      createWeekEvent('Away', 'LOCATION:The Inn\\, 1 High Street\\, Smallville\\, Finland'),
    );

    expect(trips).toMatchObject([{ location: 'The Inn, Smallville' }]);
  });

  it('is asked for when it is ambiguous', async () => {
    expect(await parseEvents(createWeekEvent('Away', 'LOCATION:Granada'))).toMatchObject({
      trips: [],
      candidates: [{ issues: [{ message: 'Spain or Nicaragua?' }] }],
    });
  });

  it.each(['Decorators', 'Not available', 'Jordan’s birthday', 'Turkey dinner'])(
    'is missing from the unselected candidate for %p',
    async (title) => {
      const { trips, candidates } = await parseEvents(createWeekEvent(title));

      expect(trips).toEqual([]);
      expect(candidates[0].fields).toEqual({
        title,
        startDate: '2024-03-01',
        endDate: '2024-03-08',
      });
    },
  );
});

describe('the dates', () => {
  it.each([
    [
      'a TZID',
      [
        'DTSTART;TZID=Pacific/Auckland:20240301T150000',
        'DTEND;TZID=Pacific/Auckland:20240305T110000',
      ],
    ],
    [
      'a Windows zone name',
      [
        'DTSTART;TZID="(UTC-05:00) Lima":20240301T150000',
        'DTEND;TZID=SA Pacific Standard Time:20240305T110000',
      ],
    ],
    ['an end at midnight', ['DTSTART:20240301T000000', 'DTEND:20240306T000000']],
    ['dates without VALUE=DATE', ['DTSTART:20240301', 'DTEND:20240306']],
    ['a duration', ['DTSTART;VALUE=DATE:20240301', 'DURATION:P5D']],
  ])('are as written for %s', async (_, lines) => {
    setTimeZone('Pacific/Pago_Pago');

    const { trips } = await parseEvents([IN_LIMA, ...lines]);

    expect(trips).toMatchObject([{ startDate: '2024-03-01', endDate: '2024-03-05' }]);
  });

  it('are in the device time zone for UTC times', async () => {
    setTimeZone('America/New_York');

    const { trips } = await parseEvents(
      createTimedEvent('Away', '20240302T010000Z', '20240306T020000Z', IN_LIMA),
    );

    expect(trips).toMatchObject([{ startDate: '2024-03-01', endDate: '2024-03-05' }]);
  });

  it('cover two days for one night in a hotel', async () => {
    const { trips } = await parseEvents(
      createTimedEvent('Stay at Casa Azul', '20240301T150000', '20240302T110000', IN_LIMA),
    );

    expect(trips).toMatchObject([{ startDate: '2024-03-01', endDate: '2024-03-02' }]);
  });
});

describe('the notes', () => {
  it('are the description without its HTML', async () => {
    const { trips } = await parseEvents(
      createWeekEvent('Away', IN_LIMA, 'DESCRIPTION:<b>Bed &amp\\; breakfast</b><br>Price < 90'),
    );

    expect(trips[0].notes).toBe('Bed & breakfast\nPrice < 90');
  });

  it('exclude the description of an alert', async () => {
    const { trips } = await parseEvents(
      createWeekEvent('Away', IN_LIMA, 'BEGIN:VALARM', 'DESCRIPTION:Reminder', 'END:VALARM'),
    );

    expect(trips[0].notes).toBe('');
  });
});

describe('an event that is not travel', () => {
  it.each([
    ['an appointment', createTimedEvent('Turkey dinner', '20241225T130000', '20241225T160000')],
    ['a one-day event', createAllDayEvent('Jordan’s birthday', '20240301', '20240302')],
    [
      'a party past midnight',
      createTimedEvent('Party', '20240301T200000', '20240302T020000', IN_LIMA),
    ],
    [
      'a party in a hotel',
      createTimedEvent('Party at Hotel Sol', '20240301T200000', '20240302T020000', IN_LIMA),
    ],
    ['a day at a hotel', createAllDayEvent('Course at Hotel Sol', '20240301', '20240302', IN_LIMA)],
    ['an event whose summary cancels it', createWeekEvent('Spain - cancelled')],
    ['a recurring event', createWeekEvent('Away', IN_LIMA, 'RRULE:FREQ=YEARLY')],
    ['a moved occurrence', createWeekEvent('Away', IN_LIMA, 'RECURRENCE-ID;VALUE=DATE:20240302')],
    ['a cancelled event', createWeekEvent('Away', IN_LIMA, 'STATUS:CANCELLED')],
  ])('is counted and not listed: %s', async (_, event) => {
    expect(await parseEvents(event)).toMatchObject({ candidates: [], omittedEventCount: 1 });
  });
});

describe('an event with a clear country', () => {
  it.each([
    'Cornwall',
    'Two weeks in Greece',
    'Lake District with the Smiths',
    'Anna’s wedding in Florence',
    'Rome (work)',
    'NYC',
    'JAPAN 2024',
  ])('is selected for the summary %p', async (summary) => {
    expect((await parseEvents(createWeekEvent(summary))).trips).toHaveLength(1);
  });

  it.each([
    'Tom in Berlin',
    'Anna visiting (Sweden)',
    'Bears at Green Bay',
    'Olympics - Paris',
    'F1 Monaco',
    'CRES Break',
    'Bank holiday (Scotland)',
    'Plan trip to Japan',
    'Holiday in Italy?',
  ])('needs confirmation for the summary %p', async (summary) => {
    expect(await parseEvents(createWeekEvent(summary))).toMatchObject({
      trips: [],
      candidates: [{ issues: [{ subject: 'confirmation' }] }],
    });
  });
});

describe('an event near appointments', () => {
  function createAppointments(dates) {
    return dates.map((date) =>
      createTimedEvent('Lunch', `${date}T120000`, `${date}T130000`, IN_LIMA),
    );
  }

  it('needs confirmation if they fall in six months', async () => {
    const appointments = createAppointments(range(1, 7).map((month) => `20230${month}01`));

    expect(await parseEvents(createWeekEvent('Book fair', IN_LIMA), ...appointments)).toMatchObject(
      {
        candidates: [{ issues: [{ message: 'Close to your usual appointments. Is it a trip?' }] }],
      },
    );
  });

  it('is selected if they fall in one month', async () => {
    const appointments = createAppointments(range(1, 7).map((day) => `2024030${day}`));

    const { trips } = await parseEvents(createWeekEvent('Away', IN_LIMA), ...appointments);

    expect(trips).toHaveLength(1);
  });
});

it('lists events by date, whatever their order in the file', async () => {
  const laterEvent = createAllDayEvent('Chile', '20250301', '20250309');

  const { trips } = await parseEvents(laterEvent, createWeekEvent('Peru'));

  expect(trips.map(({ title }) => title)).toEqual(['Peru', 'Chile']);
});
