import { range } from 'es-toolkit';

import { addDays } from '@/lib/dates/calendarDate';
import { findFeaturedTrip, findPinnedTrip } from '@/lib/trips/featuredTrip';
import { formatTripStatus } from '@/lib/trips/tripText';
import { setTimeZone, TEST_TIME_ZONES } from '@/tests/support/timeZone';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

// The publish happens on TODAY or, east of UTC+4, on the day after.
const DATES = range(2, 402).map((dayOffset) => addDays(TODAY, dayOffset));

/** Trips across clock changes, nested, adjacent, of one day, and past the last iOS entry. */
const TRIPS = [
  [7, 16],
  [40, 70],
  [50, 52],
  [71, 71],
  [165, 172],
  [220, 235],
  [283, 290],
  [380, 390],
].map((dayOffsets) => createTestTrip(createRelativeDates(...dayOffsets)));

/** Returns what the app itself shows on each date. */
function listExpectedStates(trips, pinnedTripId = null) {
  return DATES.map((date) => {
    const trip = findPinnedTrip(trips, pinnedTripId, date) ?? findFeaturedTrip(trips, date);
    if (!trip) return { date, text: 'Add a trip', url: 'daybound:///new-trip' };
    const text = formatTripStatus(trip, date).replace(' of ', '/');
    return { date, text, url: `daybound:///trip/${trip.id}` };
  });
}

async function readState(host, date, localTime) {
  jest.setSystemTime(new Date(`${date}T${localTime}`));
  const { texts, url } = await host.readWidget();
  return { date, text: texts.filter((text) => /\w/.test(text)).join(' '), url };
}

async function listWidgetStates(host, localTime) {
  const states = [];
  for (const date of DATES) states.push(await readState(host, date, localTime));
  return states;
}

let host;
beforeEach(() => {
  host = createWidgetHost();
});

describe('400 days after one publish', () => {
  describe.each(['00:00:00', '23:59:59'])('at %s', (localTime) => {
    it.each(TEST_TIME_ZONES)('agrees with the app in %s', async (timeZone) => {
      setTimeZone(timeZone);
      await publishTrips(host, TRIPS);

      expect(await listWidgetStates(host, localTime)).toEqual(listExpectedStates(TRIPS));
    });
  });

  it.each([
    ['Europe/Berlin', 'Asia/Tokyo'],
    ['Europe/Berlin', 'America/Los_Angeles'],
    ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
    ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ])(
    'agrees with the app by the end of each day after a move from %s to %s',
    async (origin, destination) => {
      setTimeZone(origin);
      await publishTrips(host, TRIPS);

      setTimeZone(destination);

      expect(await listWidgetStates(host, '23:59:59')).toEqual(listExpectedStates(TRIPS));
    },
  );

  it('shows a pinned trip until it ends, then follows the hero', async () => {
    const pinnedTripId = TRIPS[2].id;
    await publishTrips(host, TRIPS, { pinnedTripId });

    expect(await listWidgetStates(host, '12:00:00')).toEqual(
      listExpectedStates(TRIPS, pinnedTripId),
    );
  });

  it('agrees with the app for a trip every week', async () => {
    const trips = range(0, 420, 7).map((dayOffset) =>
      createTestTrip(createRelativeDates(dayOffset, dayOffset + 2)),
    );
    await publishTrips(host, trips);

    expect(await listWidgetStates(host, '12:00:00')).toEqual(listExpectedStates(trips));
  });
});

describe('with the app closed', () => {
  it('counts from 100 down to 96 in four days', async () => {
    await publishTrips(host, [createTestTrip(createRelativeDates(100))]);

    const { text } = await readState(host, addDays(TODAY, 4), '09:00:00');

    expect(text).toBe('96 days to go');
  });

  it.each([
    [0, '23:59:59', '1 day to go'],
    [1, '00:00:00', 'Day 1/7'],
    [7, '23:59:59', 'Day 7/7'],
    [8, '00:00:00', '22 days to go'],
  ])('on day %i at %s reads "%s"', async (dayOffset, localTime, expectedText) => {
    await publishTrips(host, [
      createTestTrip(createRelativeDates(1, 7)),
      createTestTrip(createRelativeDates(30)),
    ]);

    const { text } = await readState(host, addDays(TODAY, dayOffset), localTime);

    expect(text).toBe(expectedText);
  });

  it.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    'shows the trip day by 03:00 after a flight to %s',
    async (destination) => {
      setTimeZone('Europe/Berlin');
      await publishTrips(host, [createTestTrip(createRelativeDates(1, 7))]);

      setTimeZone(destination);
      const { text } = await readState(host, addDays(TODAY, 3), '03:00:00');

      expect(text).toBe('Day 3/7');
    },
  );

  it('returns to the previous trip after crossing the date line eastwards', async () => {
    setTimeZone('Pacific/Auckland');
    await publishTrips(host, [createTestTrip(createRelativeDates(-6, 0))]);

    setTimeZone('Pacific/Honolulu');

    expect((await host.readWidget()).texts).toContain('Day 7/7');
  });
});
