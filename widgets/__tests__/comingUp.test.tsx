import { range } from 'es-toolkit';

import { COLORS } from '@/lib/theme/colors';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

const TRIP = createTestTrip({ title: 'Sakura', emoji: '🌸', ...createRelativeDates(13, 22) });
const NINE_TRIPS = range(1, 10).map((dayOffset) => createTestTrip(createRelativeDates(dayOffset)));

let host;
beforeEach(() => {
  host = createWidgetHost();
});

function readList(options) {
  return host.readWidget({ widgetName: 'ComingUp', size: 'medium', ...options });
}

describe('the Coming up widget', () => {
  it.each([
    ['an upcoming trip', {}, ['🇯🇵 2 – 11 Apr', '13', 'days']],
    ['a trip tomorrow', createRelativeDates(1), ['🇯🇵 21 Mar', '1', 'day']],
    ['an ongoing trip', createRelativeDates(-2, 4), ['🇯🇵 18 – 24 Mar', 'Day 3/7']],
    [
      'a trip that leaves later today',
      { ...createRelativeDates(0, 4), departureTime: '21:15' },
      ['🇯🇵 Leaving today', '21:15'],
    ],
  ])('shows the emoji, title, flag and count of %s', async (_, fields, expectedTexts) => {
    await publishTrips(host, [{ ...TRIP, ...fields }]);

    expect((await readList()).texts).toEqual(['🌸', 'Sakura', ...expectedTexts]);
  });

  it.each([
    ['medium', 3],
    ['large', 7],
  ])('when %s, links each of %i rows to its trip', async (size, rowCount) => {
    await publishTrips(host, NINE_TRIPS);

    const { rows } = await readList({ size });

    expect(rows.map(({ url }) => url)).toEqual(
      NINE_TRIPS.slice(0, rowCount).map(({ id }) => `daybound:///trip/${id}`),
    );
  });

  it('links to Trips outside its rows', async () => {
    await publishTrips(host, [TRIP]);

    expect((await readList()).url).toBe('daybound:///');
  });

  it('announces each row', async () => {
    await publishTrips(host, [TRIP]);

    const [row] = (await readList()).rows;

    expect(row.accessibilityLabel).toBe('Sakura, 2 to 11 Apr, 13 days to go');
  });

  it('keeps date order when a later trip is pinned', async () => {
    await publishTrips(host, NINE_TRIPS, { pinnedTripId: NINE_TRIPS[2].id });

    expect((await readList()).rows[0].url).toContain(NINE_TRIPS[0].id);
  });

  it.each(['light', 'dark'])('draws on the %s card colour', async (colorScheme) => {
    await publishTrips(host, [TRIP]);

    expect((await readList({ colorScheme })).backgroundColors).toEqual([COLORS[colorScheme].card]);
  });

  it.each(['light', 'dark'])('draws text in the %s label colour', async (colorScheme) => {
    await publishTrips(host, [TRIP]);

    expect((await readList({ colorScheme })).textColors).toContain(COLORS[colorScheme].label);
  });

  it('reads "Add a trip" when every trip is completed', async () => {
    await publishTrips(host, [createTestTrip(createRelativeDates(-9, -1))]);

    expect((await readList()).texts).toEqual(['Add a trip']);
  });
});
