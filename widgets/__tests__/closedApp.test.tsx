import { range } from 'es-toolkit';

import { generateTripsWithStops } from '@/dev/generateTripsWithStops';
import { addDays } from '@/lib/dates/calendarDate';
import { getReferenceWidgets } from '@/tests/support/referenceWidgets';
import { setTimeZone, TEST_TIME_ZONES } from '@/tests/support/timeZone';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createRelativeStop } from '@/tests/support/tripsWithStops';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

// The publish happens on TODAY or, east of UTC+4, on the day after.
const LOCAL_TIMES = range(2, 402).flatMap((dayOffset) =>
  ['00:00:00', '23:59:59'].map((time) => `${addDays(TODAY, dayOffset)}T${time}`),
);

/** Trips across clock changes and New Year, nested, adjacent, of one day, and past the last entry. */
const TRIPS = [
  createRelativeDates(7, 16),
  {
    ...createRelativeDates(40, 70),
    additionalStops: [createRelativeStop(null, 44), createRelativeStop('KR', 55)],
  },
  { ...createRelativeDates(50, 52), departureTime: '06:40' },
  { ...createRelativeDates(71, 71), departureTime: '00:00' },
  { ...createRelativeDates(165, 172), departureTime: '23:59' },
  createRelativeDates(220, 235),
  createRelativeDates(283, 290),
  createRelativeDates(380, 390),
  createRelativeDates(1500, 1510),
].map(createTestTrip);

let host;
beforeEach(() => {
  host = createWidgetHost();
});

async function readWidgetState(widgetName, size) {
  const { texts, url, rows } = await host.readWidget({ widgetName, size });
  return { text: texts.join(' '), urls: rows.length > 0 ? rows.map((row) => row.url) : [url] };
}

async function expectWidgetsToMatchApp(trips, pinnedTripId = null) {
  for (const localTime of LOCAL_TIMES) {
    jest.setSystemTime(new Date(localTime));
    expect({
      localTime,
      countdown: await readWidgetState('TripCountdown', 'medium'),
      comingUp: await readWidgetState('ComingUp', 'large'),
      lastTrip: await readWidgetState('LastTrip', 'small'),
    }).toEqual({ localTime, ...getReferenceWidgets(trips, pinnedTripId, localTime) });
  }
}

async function readCountdown(dayOffset, time) {
  jest.setSystemTime(new Date(`${addDays(TODAY, dayOffset)}T${time}`));
  return (await host.readWidget()).texts.slice(1).join(' ');
}

/** Publishes `trips` and puts the countdown on the home screen. */
async function placeCountdown(trips) {
  await publishTrips(host, trips);
  await host.readWidget();
}

describe('for 400 days after one publish, at both ends of each day, every widget', () => {
  it.each(TEST_TIME_ZONES)('agrees with the app in %s', async (timeZone) => {
    setTimeZone(timeZone);
    await publishTrips(host, TRIPS);

    await expectWidgetsToMatchApp(TRIPS);
  });

  it.each([
    ['Europe/Berlin', 'Europe/London'],
    ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
    ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ])('agrees with the app after a move from %s to %s', async (origin, destination) => {
    setTimeZone(origin);
    await placeCountdown(TRIPS);

    await host.changeTimeZone(destination);

    await expectWidgetsToMatchApp(TRIPS);
  });

  it('agrees with the app while a trip is pinned and after it ends', async () => {
    const pinnedTripId = TRIPS[7].id;
    await publishTrips(host, TRIPS, { pinnedTripId });

    await expectWidgetsToMatchApp(TRIPS, pinnedTripId);
  });

  it('agrees with the app for 100 overlapping trips with stops', async () => {
    const trips = generateTripsWithStops(100, { today: TODAY, pastYearCount: 1 });
    await publishTrips(host, trips);

    await expectWidgetsToMatchApp(trips);
  });
});

describe('with the app closed, the countdown', () => {
  const DEPARTING_TRIP = createTestTrip({ ...createRelativeDates(2, 11), departureTime: '06:40' });

  it('goes from 100 to 96 in four days', async () => {
    await placeCountdown([createTestTrip(createRelativeDates(100))]);

    expect(await readCountdown(4, '09:00:00')).toBe('96 days to go');
  });

  it('changes at the first midnight after a reboot', async () => {
    await placeCountdown([createTestTrip(createRelativeDates(100))]);

    await host.rebootDevice();

    expect(await readCountdown(1, '00:00:00')).toBe('99 days to go');
  });

  it('departs at the end of an hour that the clocks skip', async () => {
    setTimeZone('Europe/London');
    await placeCountdown([
      { ...DEPARTING_TRIP, startDate: '2027-03-28', endDate: '2027-03-29', departureTime: '01:30' },
    ]);

    jest.setSystemTime(new Date('2027-03-28T02:00:00'));

    expect((await host.readWidget()).texts).toContain('Day 1/2');
  });

  describe.each(['Europe/Berlin', 'Asia/Tokyo', 'America/Los_Angeles'])(
    'published in Berlin and read in %s',
    (timeZone) => {
      it.each([
        [1, '23:59:59', '1 day to go'],
        [2, '00:00:00', '06:40 Leaving today'],
        [2, '06:39:59', '06:40 Leaving today'],
        [2, '06:40:00', 'Day 1/10'],
        [12, '00:00:00', '18 days to go'],
      ])('on day %i at %s reads "%s"', async (dayOffset, time, expectedText) => {
        setTimeZone('Europe/Berlin');
        await placeCountdown([DEPARTING_TRIP, createTestTrip(createRelativeDates(30))]);

        await host.changeTimeZone(timeZone);

        expect(await readCountdown(dayOffset, time)).toBe(expectedText);
      });
    },
  );

  it('returns to the previous trip after crossing the date line eastwards', async () => {
    setTimeZone('Pacific/Auckland');
    await placeCountdown([createTestTrip(createRelativeDates(-6, 0))]);

    await host.changeTimeZone('Pacific/Honolulu');

    expect((await host.readWidget()).texts).toContain('Day 7/7');
  });
});
